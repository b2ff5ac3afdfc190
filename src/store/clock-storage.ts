import * as v from 'valibot'
import type { LocalDate } from '@/domain/calendar'
import type { GameClock } from '@/domain/game-clock'
import type { KeyValueStorage } from '@/services/services'

const CLOCK_KEY = 'game-clock'

const clockSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    now: v.number(),
    latestDate: v.pipe(
      v.string(),
      v.isoDate(),
      v.transform((date) => date as LocalDate),
    ),
    behindSince: v.nullable(v.number()),
  }),
)

/** The last-opened time and the latest date seen, or null if they are missing or invalid. */
export async function readGameClock(storage: KeyValueStorage): Promise<GameClock | null> {
  const result = v.safeParse(clockSchema, await storage.getItem(CLOCK_KEY))
  return result.success ? result.output : null
}

/** A failure loses no progress: plants carry their own times, and the next tick writes again. */
export function writeGameClock(storage: KeyValueStorage, clock: GameClock): void {
  storage.setItem(CLOCK_KEY, JSON.stringify(clock)).catch(console.warn)
}
