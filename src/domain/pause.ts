import { type ActionResult, acceptAction, refuseAction } from './action'
import { getStartOfDate, type LocalDate } from './calendar'
import { checkpointPlants } from './checkpoint'
import type { GameState } from './game-state'

/** The `pausedUntil` of a pause that lasts until it is turned off: the year 9000. */
export const PAUSED_INDEFINITELY = Date.UTC(9000, 0, 1)

const PAUSE_END_HOUR = 12

/** The `pausedUntil` of a pause that lasts until `date`: local noon. */
export function getPauseEndTime(date: LocalDate): number {
  return new Date(getStartOfDate(date)).setHours(PAUSE_END_HOUR)
}

export function isPaused({
  pausedUntil,
  clock,
}: Pick<GameState, 'pausedUntil' | 'clock'>): boolean {
  return pausedUntil !== null && pausedUntil > clock.now
}

/** The `pausedUntil` of the pause in progress, or null. An ended pause keeps its `pausedUntil`. */
export function getActivePauseEnd(state: GameState): number | null {
  return isPaused(state) ? state.pausedUntil : null
}

export function startPause(state: GameState, { until }: { until: number }): ActionResult {
  if (until <= state.clock.now) return refuseAction('notAvailable')
  return acceptAction({ ...checkpointPlants(state), pausedUntil: until })
}

/** Keeps the end time, so that plants last saved during the pause skip it on the next launch. */
export function endPause(state: GameState): ActionResult {
  if (!isPaused(state)) return refuseAction('alreadyDone')
  return acceptAction({ ...state, pausedUntil: state.clock.now })
}
