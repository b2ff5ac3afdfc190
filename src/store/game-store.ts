import { createStore, type StoreApi } from 'zustand/vanilla'
import type { SaveRepository } from '@/db/save-repository'
import type { Action, ActionResult, Transition } from '@/domain/action'
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import type { GameEvent } from '@/domain/events'
import type { GameState } from '@/domain/game-state'
import type { JournalEntry, Save } from '@/domain/journal'
import { advanceGame } from '@/domain/tick'
import type { Services } from '@/services/services'
import { writeGameClock } from './clock-storage'

export const TICK_INTERVAL_MS = MINUTE_MS
const MIN_ABSENCE_MS = 12 * HOUR_MS

/** The latest gap of 12 hours or more between two ticks, and what happened in it. */
export interface Absence {
  startedAt: number
  endedAt: number
  events: readonly GameEvent[]
  isSummaryOpen: boolean
}

export interface WriteFailure {
  retry(): void
  dismiss(): void
}

export interface GameSnapshot {
  game: GameState
  /** Counts the changes to `game` that are not ticks: actions and replaced saves. */
  editCount: number
  absence: Absence | null
  writeFailure: WriteFailure | null
}

export type DispatchResult = ActionResult | { ok: false; reason: 'writeFailed' }

/**
 * Runs `action`, commits its result and only then publishes it. A failed write publishes a
 * `WriteFailure`. `onSuccess` runs after the commit, also when that comes from its Retry.
 */
export type Dispatch = <Params = undefined>(
  action: Action<Params>,
  params: NoInfer<Params>,
  onSuccess?: (transition: Transition) => void,
) => DispatchResult

export interface GameStore
  extends Pick<StoreApi<GameSnapshot>, 'getState' | 'getInitialState' | 'subscribe'> {
  dispatch: Dispatch
  /** Brings the game to the device time. A failed write publishes a `WriteFailure`. */
  tick(): void
  /** Records the last-opened time. Called when the app leaves the foreground. */
  saveClock(): void
  closeAwaySummary(): void
  /** The entries of one plant, or of every plant without `plantId`, oldest first. */
  readJournal(plantId?: string): JournalEntry[]
  /** Replaces the whole save in one transaction. Throws, and changes nothing, if that fails. */
  replaceSave(save: Save): void
}

type StoreServices = Pick<Services, 'clock' | 'random' | 'keyValueStorage'>

export function createGameStore(
  services: StoreServices,
  repository: SaveRepository,
  initialGame: GameState,
): GameStore {
  const { getState, getInitialState, setState, subscribe } = createStore<GameSnapshot>(() => ({
    game: initialGame,
    editCount: 0,
    absence: null,
    writeFailure: null,
  }))
  let lastTickDeviceTime = Number.NEGATIVE_INFINITY

  function reportWriteFailure(error: unknown, retry: () => void): void {
    console.warn(error)
    const dismiss = (): void => setState({ writeFailure: null })
    const writeFailure: WriteFailure = {
      dismiss,
      retry(): void {
        // A double tap must not repeat the action.
        if (getState().writeFailure !== writeFailure) return
        dismiss()
        retry()
      },
    }
    setState({ writeFailure })
  }

  function saveClock(): void {
    writeGameClock(services.keyValueStorage, getState().game.clock)
  }

  function commitTick(deviceTime: number): void {
    const { game: previous, absence } = getState()
    const result = advanceGame(previous, deviceTime)
    const hasWritten = repository.commitTick(previous, result)
    lastTickDeviceTime = deviceTime

    const { state: game, events } = result
    const startedAt = previous.clock.now
    const endedAt = game.clock.now
    const isAbsence = endedAt - startedAt >= MIN_ABSENCE_MS
    setState({
      game,
      absence: isAbsence ? { startedAt, endedAt, events, isSummaryOpen: true } : absence,
    })
    if (hasWritten || isAbsence || game.clock.behindSince !== previous.clock.behindSince)
      saveClock()
  }

  function tick(): void {
    try {
      commitTick(services.clock.getTime())
    } catch (error) {
      if (!getState().writeFailure) reportWriteFailure(error, tick)
    }
  }

  /** The game at the device time. Its plants are at most one tick interval behind. */
  function getCurrentGame(): GameState {
    const deviceTime = services.clock.getTime()
    if (Math.abs(deviceTime - lastTickDeviceTime) >= TICK_INTERVAL_MS) commitTick(deviceTime)
    const { game } = getState()
    return deviceTime > game.clock.now
      ? { ...game, clock: { ...game.clock, now: deviceTime } }
      : game
  }

  const dispatch: Dispatch = (action, params, onSuccess) => {
    let result: ActionResult
    try {
      const game = getCurrentGame()
      result = action(game, params, services.random)
      if (!result.ok) return result
      repository.commitAction(game, result)
    } catch (error) {
      reportWriteFailure(error, () => dispatch(action, params, onSuccess))
      return { ok: false, reason: 'writeFailed' }
    }
    setState({ game: result.state, editCount: getState().editCount + 1 })
    onSuccess?.(result)
    return result
  }

  return {
    getState,
    getInitialState,
    subscribe,
    dispatch,
    tick,
    saveClock,
    readJournal: repository.readJournal,

    closeAwaySummary(): void {
      setState(({ absence }) => ({ absence: absence && { ...absence, isSummaryOpen: false } }))
    },

    replaceSave(save: Save): void {
      repository.replaceSave(save)
      lastTickDeviceTime = Number.NEGATIVE_INFINITY
      setState({ game: save.state, editCount: getState().editCount + 1, absence: null })
      saveClock()
    },
  }
}
