import type { GameState } from '@/domain/game-state'
import { createShowcase } from './showcase'

/** The showcase with its window on the right, after the dog has nibbled the pothos on the floor. */
export function createNibbled(now: number): GameState {
  const state = createShowcase(now)
  const { 'shelf-1': pothosId, ...plantSlots } = state.room.plantSlots
  return {
    ...state,
    ownedItems: [...state.ownedItems, { itemId: 'dog', kind: 'pet', acquiredAt: now }],
    room: {
      ...state.room,
      wallpaperId: 'peach-stripes',
      windowSide: 'right',
      petId: 'dog',
      isPetSad: true,
      plantSlots: {
        ...plantSlots,
        'shelf-1': 'prayer-plant',
        'floor-2': pothosId,
        'floor-3': 'hoya',
      },
    },
  }
}
