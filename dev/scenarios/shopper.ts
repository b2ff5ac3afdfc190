import { createTestState } from '@test/factories'
import type { GameState } from '@/domain/game-state'
import { createEstablishedPlant } from './established-plant'

/** Can afford some items but not all, has no lamp, and keeps a toxic plant on the floor. */
export function createShopper(now: number): GameState {
  const plants = [
    createEstablishedPlant({ id: 'pilea', speciesId: 'pilea', name: 'Penny' }, now),
    createEstablishedPlant({ id: 'pothos', speciesId: 'pothos', name: 'Goldie' }, now),
  ]
  return createTestState(
    {
      plants,
      coins: 45,
      ownedItemIds: ['blue-glaze', 'dog'],
      room: { plantSlots: { 'sill-1': 'pilea', 'floor-2': 'pothos' } },
    },
    now,
  )
}
