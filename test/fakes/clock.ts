import type { Clock } from '@/services/services'

export interface FakeClock extends Clock {
  setTime(timestampMs: number): void
  /** A negative `durationMs` sets the clock back. */
  advance(durationMs: number): void
}

/** A clock that changes only through `setTime` and `advance`. */
export function createFakeClock(initialTime: number): FakeClock {
  let time = initialTime
  return {
    getTime: () => time,
    setTime(timestampMs: number): void {
      time = timestampMs
    },
    advance(durationMs: number): void {
      time += durationMs
    },
  }
}
