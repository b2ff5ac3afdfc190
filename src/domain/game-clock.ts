import { DAY_MS, getLocalDate, type LocalDate } from './calendar'

const TOLERATED_LAG_MS = 2 * DAY_MS
const LAG_ACCEPTANCE_DELAY_MS = DAY_MS

/** Game time. It holds still while the device clock is behind the latest time seen. */
export interface GameClock {
  /** The latest time seen. */
  now: number
  /** The latest local date seen. Travelling west does not move it back. */
  latestDate: LocalDate
  /** The device time since which the device clock has been more than 2 days behind `now`. */
  behindSince: number | null
}

export function createGameClock(deviceTime: number): GameClock {
  return { now: deviceTime, latestDate: getLocalDate(deviceTime), behindSince: null }
}

/**
 * Moves `clock` to `deviceTime`. The result's `now` is earlier than `clock.now` only after the
 * device clock has stayed more than 2 days behind for 24 hours, which makes it the true time.
 */
export function advanceGameClock(clock: GameClock, deviceTime: number): GameClock {
  if (deviceTime >= clock.now) {
    const date = getLocalDate(deviceTime)
    const isNewDate = date > clock.latestDate
    return { now: deviceTime, latestDate: isNewDate ? date : clock.latestDate, behindSince: null }
  }
  if (clock.now - deviceTime <= TOLERATED_LAG_MS) return { ...clock, behindSince: null }

  const behindSince = Math.min(clock.behindSince ?? deviceTime, deviceTime)
  if (deviceTime - behindSince >= LAG_ACCEPTANCE_DELAY_MS) return createGameClock(deviceTime)
  return { ...clock, behindSince }
}

/** The device time at which a lagging device clock becomes the true time, if it will. */
export function getLagAcceptanceTime({ now, behindSince }: GameClock): number | null {
  if (behindSince === null) return null
  const acceptanceTime = behindSince + LAG_ACCEPTANCE_DELAY_MS
  return now - acceptanceTime > TOLERATED_LAG_MS ? acceptanceTime : null
}
