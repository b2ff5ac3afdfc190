import type { ReactNode } from 'react'
import { getAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import type { RoomItem } from '../room-item'

/** Decor is drawn on a smaller frame than plants are. */
const DECOR_SIZE_RATIO = 0.75

export function ItemPicture({ item, size }: { item: RoomItem; size: number }): ReactNode {
  const plant = useGame((game) => (item.kind === 'plant' ? game.plants.get(item.id) : undefined))
  if (item.kind === 'decor') return <PixelIcon name={item.id} size={size * DECOR_SIZE_RATIO} />
  return plant && <PlantSprite appearance={getAppearance(plant)} size={size} />
}
