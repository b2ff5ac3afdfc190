import { NIGHT_END_HOUR, NIGHT_START_HOUR } from '@/domain/calendar'

export const DAY_PHASES = ['dawn', 'day', 'dusk', 'night'] as const
export type DayPhase = (typeof DAY_PHASES)[number]

const DAY_START_HOUR = 8
const DUSK_START_HOUR = 18

/** `hour` is the local hour, 0 to 23. The night phase equals the Night Garden's visiting hours. */
export function getDayPhase(hour: number): DayPhase {
  if (hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR) return 'night'
  if (hour < DAY_START_HOUR) return 'dawn'
  return hour < DUSK_START_HOUR ? 'day' : 'dusk'
}
