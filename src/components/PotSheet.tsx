import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getItemsOfKind } from '@/content/items'
import { getAppearance } from '@/domain/appearance'
import { choosePot } from '@/domain/plant-edits'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { ItemSheet } from './ItemSheet'
import { ItemTile } from './ItemTile'
import { useOwnedItems } from './use-owned-items'

interface PotSheetProps {
  /** Null closes the sheet. */
  plantId: string | null
  onClose(): void
}

/** Shows a plant in each owned pot, and saves the one chosen. */
export function PotSheet({ plantId, onClose }: PotSheetProps): ReactElement {
  const { t } = useTranslation(['room', 'items'])
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const plant = useGame((game) => (plantId === null ? undefined : game.plants.get(plantId)))
  const pots = useOwnedItems('pot')

  return (
    <ItemSheet
      isVisible={plant !== undefined}
      onClose={onClose}
      title={t('potSheet.title', { name: plant?.name ?? '' })}
      subtitle={t('potSheet.subtitle')}
      kind="pot"
      hasShopLink={pots.length < getItemsOfKind('pot').length}
    >
      {plant &&
        pots.map(({ id: potId }) => (
          <ItemTile
            key={potId}
            label={t(`items:${potId}.name`)}
            isSelected={potId === plant.potId}
            onPress={() =>
              dispatch(choosePot, { plantId: plant.id, potId }, () => {
                playFeedback('repot')
                onClose()
              })
            }
          >
            <PlantSprite appearance={{ ...getAppearance(plant), potId }} size={96} />
          </ItemTile>
        ))}
    </ItemSheet>
  )
}
