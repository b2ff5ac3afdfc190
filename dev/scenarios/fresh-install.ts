import { createGameState, type GameState } from '@/domain/game-state'

export function createFreshInstall(now: number): GameState {
  return createGameState({ now, seed: 'fresh-install', language: 'en', hemisphere: 'north' })
}
