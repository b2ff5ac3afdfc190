import { useShallow } from 'zustand/react/shallow'
import { getItemsOfKind, type ItemKind, type ItemOfKind } from '@/content/items'
import { isItemOwned } from '@/domain/inventory'
import { useGame } from '@/store/game-context'

/** The player's items of `kind`, in catalogue order. */
export function useOwnedItems<Kind extends ItemKind>(kind: Kind): ItemOfKind<Kind>[] {
  return useGame(
    useShallow((game) => getItemsOfKind(kind).filter((item) => isItemOwned(game, item.id))),
  )
}
