import type { GameState } from '@/domain/game-state'
import { createOneSeedling } from './one-seedling'

export function createFirstAdoption(now: number): GameState {
  const state = createOneSeedling(now)
  return { ...state, settings: { ...state.settings, isAlertPrimerAnswered: false } }
}
