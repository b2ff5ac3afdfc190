import { useTranslation } from 'react-i18next'
import { useGame } from '@/store/game-context'
import type { RoomItem } from './room-item'

/** The name of `item`; empty for null and for a plant that no longer exists. */
export function useItemName(item: RoomItem | null): string {
  const { t } = useTranslation('items')
  const plantName = useGame((game) =>
    item?.kind === 'plant' ? game.plants.get(item.id)?.name : undefined,
  )
  return item?.kind === 'decor' ? t(`${item.id}.name`) : (plantName ?? '')
}
