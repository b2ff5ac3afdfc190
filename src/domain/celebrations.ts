import { type ActionResult, acceptAction } from './action'
import type { GameState } from './game-state'

export function dismissCelebration(
  state: GameState,
  { plantId }: { plantId: string },
): ActionResult {
  const celebrations = state.celebrations.filter((celebration) => celebration.plantId !== plantId)
  return acceptAction({ ...state, celebrations })
}
