import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Item } from '@/content/items'
import { getSpecies, STARTER_SPECIES_ID } from '@/content/species'
import { getAppearance } from '@/domain/appearance'
import { LAST_STAGE, type Plant } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { useItemText } from '../use-item-text'
import { PlantPreview } from './PlantPreview'
import { RoomPreview } from './RoomPreview'

interface ItemPreviewProps {
  item: Item
  /** The plant on which a pot is previewed. Defaults to a sample seedling. */
  plant: Plant | undefined
}

export function ItemPreview({ item, plant }: ItemPreviewProps): ReactElement {
  const { t } = useTranslation('shop')
  const { name } = useItemText(item)

  if (item.kind === 'pot') {
    const appearance = plant ? getAppearance(plant) : getSpeciesAppearance(STARTER_SPECIES_ID, 0)
    return (
      <PlantPreview
        appearance={{ ...appearance, potId: item.id }}
        placement={plant?.placement ?? 'window'}
        label={t('preview.potLabel', {
          plant: plant?.name ?? t('preview.samplePlant'),
          item: name,
        })}
      />
    )
  }
  if (item.kind === 'species') {
    return (
      <PlantPreview
        appearance={getSpeciesAppearance(item.id, LAST_STAGE, getSpecies(item.id).canBloom)}
        placement="window"
        label={t('preview.speciesLabel', { item: name })}
      />
    )
  }
  return <RoomPreview item={item} label={t('preview.roomLabel', { item: name })} />
}
