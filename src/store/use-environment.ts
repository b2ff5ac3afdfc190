import { useMemo } from 'react'
import { getSeason } from '@/domain/calendar'
import { createEnvironment, type Environment } from '@/domain/environment'
import { useGame, useGameStore } from './game-context'

/** The plants' environment. It keeps its identity across ticks and care actions. */
export function useEnvironment(): Environment {
  const store = useGameStore()
  const room = useGame((game) => game.room)
  const ownedItems = useGame((game) => game.ownedItems)
  const pausedUntil = useGame((game) => game.pausedUntil)
  const season = useGame((game) => getSeason(game.clock.now, game.settings.hemisphere))

  // biome-ignore lint/correctness/useExhaustiveDependencies: `season` stands for the clock and hemisphere.
  return useMemo(
    () => createEnvironment({ ...store.getState().game, room, ownedItems, pausedUntil }),
    [store, room, ownedItems, pausedUntil, season],
  )
}
