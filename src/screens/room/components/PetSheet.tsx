import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconCircle } from '@/components/ui/IconCircle'
import { ListRow } from '@/components/ui/ListRow'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { OptionRow } from '@/components/ui/OptionRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { useOwnedItems } from '@/components/use-owned-items'
import { useShopLink } from '@/components/use-shop-link'
import { getItemsOfKind, type PetId } from '@/content/items'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'

const PICTURE_SIZE = 48

interface PetSheetProps extends ModalControlProps {
  onSelect(petId: PetId | null): void
}

export function PetSheet({ isVisible, onClose, onSelect }: PetSheetProps): ReactElement {
  const { t } = useTranslation(['room', 'items'])
  const currentId = useGame((game) => game.room.petId)
  const ownedPets = useOwnedItems('pet')
  const { openShop, onClosed } = useShopLink(onClose, { kind: 'pet' })

  function selectPet(petId: PetId | null): void {
    onClose()
    onSelect(petId)
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      title={t('petSheet.title')}
      subtitle={t('petSheet.subtitle')}
    >
      <RowGroup>
        {getItemsOfKind('pet').map((pet) => {
          const content = {
            title: t(`items:${pet.id}.name`),
            leading: <PixelIcon name={pet.id} size={PICTURE_SIZE} />,
          }
          return ownedPets.includes(pet) ? (
            <OptionRow
              key={pet.id}
              {...content}
              subtitle={t(`pet.${pet.id}.reach`)}
              isSelected={pet.id === currentId}
              onPress={() => selectPet(pet.id)}
            />
          ) : (
            <ListRow
              key={pet.id}
              {...content}
              subtitle={t('petSheet.notOwned')}
              onPress={openShop}
            />
          )
        })}
        <OptionRow
          title={t('petSheet.none')}
          leading={<IconCircle name="eco" size={PICTURE_SIZE} />}
          isSelected={currentId === null}
          onPress={() => selectPet(null)}
        />
      </RowGroup>
    </Sheet>
  )
}
