import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { useShopLink } from '@/components/use-shop-link'
import { getSpecies, type SpeciesId } from '@/content/species'
import { findUnlockItem } from '@/domain/adoption'
import { LAST_STAGE } from '@/domain/plant'
import { getItemStatus } from '@/domain/shop'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useGame } from '@/store/game-context'

interface LockedSpeciesDialogProps {
  speciesId: SpeciesId
  isVisible: boolean
  onClose(): void
}

export function LockedSpeciesDialog({
  speciesId,
  isVisible,
  onClose,
}: LockedSpeciesDialogProps): ReactElement | null {
  const { t } = useTranslation(['adopt', 'common', 'species'])
  const item = findUnlockItem(speciesId)
  const isLampRequired = useGame(
    (game) => item !== undefined && getItemStatus(game, item.id) === 'lampRequired',
  )
  const { openShop, onClosed } = useShopLink(onClose, item?.id)
  if (!item) return null

  const sentences = [
    t('lock.message', { count: item.priceCoins }),
    ...(isLampRequired ? [t('lock.lampRequired')] : []),
  ]
  return (
    <ConfirmDialog
      isVisible={isVisible}
      picture={
        <PlantSprite
          appearance={getSpeciesAppearance(speciesId, LAST_STAGE, getSpecies(speciesId).canBloom)}
          size={128}
        />
      }
      title={t(`species:${speciesId}.name`)}
      message={sentences.join(' ')}
      confirmLabel={t('lock.openShop')}
      cancelLabel={t('common:buttons.notNow')}
      onConfirm={openShop}
      onCancel={onClose}
      onClosed={onClosed}
    />
  )
}
