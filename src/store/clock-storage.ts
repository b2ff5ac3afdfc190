import type { GameClock } from '@/domain/game-clock'
import type { KeyValueStorage } from '@/services/services'

const CLOCK_KEY = 'game-clock'

/** The last-opened time and the latest date seen, or null if they were never stored. */
export async function readGameClock(storage: KeyValueStorage): Promise<GameClock | null> {
  return JSON.parse((await storage.getItem(CLOCK_KEY)) ?? 'null')
}

/** A failure loses no progress: plants carry their own times, and the next tick writes again. */
export function writeGameClock(storage: KeyValueStorage, clock: GameClock): void {
  storage.setItem(CLOCK_KEY, JSON.stringify(clock)).catch(console.warn)
}
