import { useSpriteDescription } from '@/components/use-sprite-description'
import { getAppearance } from '@/domain/appearance'
import { useGame } from '@/store/game-context'
import type { RoomItem } from './room-item'

/** The species, stage and mood of `item` for screen readers, if it is a plant. */
export function useItemDescription(item: RoomItem | null): string | undefined {
  const describeSprite = useSpriteDescription()
  const plant = useGame((game) => (item?.kind === 'plant' ? game.plants.get(item.id) : undefined))
  return plant && describeSprite(getAppearance(plant))
}
