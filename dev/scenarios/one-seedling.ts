import { createTestPlant, createTestState } from '@test/factories'
import type { GameState } from '@/domain/game-state'

export function createOneSeedling(now: number): GameState {
  return createTestState(
    {
      plants: [createTestPlant({}, now)],
      room: { plantSlots: { 'shelf-1': 'plant-1' } },
      progress: { collection: { pothos: { highestStage: 0, hasBloomed: false } } },
    },
    now,
  )
}
