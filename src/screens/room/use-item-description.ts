import { useTranslation } from 'react-i18next'
import { getMood } from '@/domain/mood'
import { useGame } from '@/store/game-context'
import type { RoomItem } from './room-item'

/** The species, stage and mood of `item` for screen readers, if it is a plant. */
export function useItemDescription(item: RoomItem | null): string | undefined {
  const { t } = useTranslation(['common', 'species'])
  const plant = useGame((game) => (item?.kind === 'plant' ? game.plants.get(item.id) : undefined))
  return (
    plant &&
    t('spriteDescription', {
      species: t(`species:${plant.speciesId}.name`),
      stage: t(`stages.${plant.stage}`),
      mood: t(`moods.${getMood(plant)}`),
    })
  )
}
