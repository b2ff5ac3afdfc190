import { type ActionResult, acceptAction } from './action'
import { checkpointPlants } from './checkpoint'
import type { GameState, Settings } from './game-state'

export function updateSettings(state: GameState, changes: Partial<Settings>): ActionResult {
  const nextState = { ...state, settings: { ...state.settings, ...changes } }
  const hasSeasonChanged = nextState.settings.hemisphere !== state.settings.hemisphere
  return acceptAction(hasSeasonChanged ? checkpointPlants(nextState) : nextState)
}
