import { getItem, type ItemId } from '@/content/items'
import type { GameState } from './game-state'

export function isItemOwned(state: Pick<GameState, 'ownedItems'>, itemId: ItemId): boolean {
  return getItem(itemId).priceCoins === 0 || state.ownedItems.some((item) => item.itemId === itemId)
}
