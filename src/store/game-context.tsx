import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react'
import { useStore } from 'zustand'
import type { GameState } from '@/domain/game-state'
import { useServices } from '@/services/services-context'
import {
  type Absence,
  type Dispatch,
  type GameStore,
  TICK_INTERVAL_MS,
  type WriteFailure,
} from './game-store'

const GameStoreContext = createContext<GameStore | null>(null)

interface GameStoreProviderProps {
  store: GameStore
  children: ReactNode
}

/** Provides `store`, and ticks it on resume and every 60 seconds in the foreground. */
export function GameStoreProvider({ store, children }: GameStoreProviderProps): ReactElement {
  const { appLifecycle } = useServices()

  useEffect(() => {
    let interval = setInterval(store.tick, TICK_INTERVAL_MS)
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      clearInterval(interval)
      if (isForeground) {
        store.tick()
        interval = setInterval(store.tick, TICK_INTERVAL_MS)
      } else {
        store.saveClock()
      }
    })
    return () => {
      clearInterval(interval)
      unsubscribe()
    }
  }, [appLifecycle, store])

  return <GameStoreContext value={store}>{children}</GameStoreContext>
}

export function useGameStore(): GameStore {
  const store = useContext(GameStoreContext)
  if (!store) throw new Error('useGameStore requires a GameStoreProvider ancestor')
  return store
}

/** `selector` must return a primitive or part of the state, or be wrapped in `useShallow`. */
export function useGame<Value>(selector: (game: GameState) => Value): Value {
  return useStore(useGameStore(), (snapshot) => selector(snapshot.game))
}

export function useDispatch(): Dispatch {
  return useGameStore().dispatch
}

export function useAbsence(): Absence | null {
  return useStore(useGameStore(), (snapshot) => snapshot.absence)
}

export function useWriteFailure(): WriteFailure | null {
  return useStore(useGameStore(), (snapshot) => snapshot.writeFailure)
}
