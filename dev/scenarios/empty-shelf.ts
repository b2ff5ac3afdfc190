import { createTestState } from '@test/factories'
import type { GameState } from '@/domain/game-state'

export function createEmptyShelf(now: number): GameState {
  return createTestState({}, now)
}
