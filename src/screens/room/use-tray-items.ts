import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useOwnedItems } from '@/components/use-owned-items'
import type { GameState } from '@/domain/game-state'
import { useGame } from '@/store/game-context'
import type { RoomItem } from './room-item'

function getUnplacedPlantIds({ plants, room }: GameState): string[] {
  const placedIds = new Set(Object.values(room.plantSlots))
  const plantIds: string[] = []
  plants.forEach(({ id, status }) => {
    if (status !== 'departed' && !placedIds.has(id)) plantIds.push(id)
  })
  return plantIds
}

/** The plants, then the decor, that have no slot. */
export function useTrayItems(): readonly RoomItem[] {
  const plantIds = useGame(useShallow(getUnplacedPlantIds))
  const ownedDecor = useOwnedItems('decor')
  const decorSlots = useGame((game) => game.room.decorSlots)
  return useMemo(
    () => [
      ...plantIds.map((id): RoomItem => ({ kind: 'plant', id })),
      ...ownedDecor
        .filter(({ id }) => !Object.values(decorSlots).includes(id))
        .map(({ id }): RoomItem => ({ kind: 'decor', id })),
    ],
    [plantIds, ownedDecor, decorSlots],
  )
}
