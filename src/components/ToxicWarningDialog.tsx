import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import type { PetId } from '@/content/items'
import { getAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { Button } from './ui/Button'
import { Dialog } from './ui/Dialog'
import { Icon } from './ui/Icon'
import { Text } from './ui/Text'
import { useWindowClass } from './use-window-class'

export interface ToxicWarning {
  petId: PetId
  plantIds: readonly string[]
}

interface ToxicWarningDialogProps {
  /** Null closes the dialog. */
  warning: ToxicWarning | null
  onConfirm(): void
  onCancel(): void
}

/** Asks for consent to a change that an action refused with `toxicPlantInReach`. */
export function ToxicWarningDialog({
  warning,
  onConfirm,
  onCancel,
}: ToxicWarningDialogProps): ReactElement {
  const { t } = useTranslation(['room', 'species'])
  const plants = useGame(
    useShallow((game) => warning?.plantIds.flatMap((id) => game.plants.get(id) ?? []) ?? []),
  )
  const [firstPlant] = plants
  // A short window has no space for both the picture and the second button.
  const { isShort } = useWindowClass()

  return (
    <Dialog
      isVisible={warning !== null}
      onClose={onCancel}
      title={warning ? t(`pet.${warning.petId}.warningTitle`) : ''}
      message={t('toxicWarning.message')}
      picture={
        !isShort &&
        warning &&
        firstPlant && (
          <View aria-hidden className="flex-row items-center gap-2">
            <PlantSprite appearance={getAppearance(firstPlant)} size={64} />
            <Icon name="warning" color="danger" size={28} />
            <PixelIcon name={warning.petId} size={64} />
          </View>
        )
      }
    >
      {plants.map(({ id, name, speciesId }) => (
        <View key={id} accessible className="mb-1 gap-0.5 rounded-md bg-danger-tint px-4 py-3">
          <Text variant="label" weight="bold" color="danger">
            {t('toxicWarning.plant', { name, species: t(`species:${speciesId}.name`) })}
          </Text>
          <Text variant="label">{t(`species:${speciesId}.toxicity`)}</Text>
        </View>
      ))}
      <Button label={t('toxicWarning.cancel')} onPress={onCancel} />
      <Button label={t('toxicWarning.confirm')} variant="ghost" size="small" onPress={onConfirm} />
    </Dialog>
  )
}
