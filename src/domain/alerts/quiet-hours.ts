import { HOUR_MS } from '../calendar'
import type { Settings } from '../game-state'

export type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>

const MINUTES_PER_DAY = 24 * 60
const STEP_MINUTES = 30

/** Android can deliver an alert this late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS

interface QuietPeriod {
  startsAt: number
  endsAt: number
}

export function hasQuietHours({ quietStart, quietEnd }: QuietHours): boolean {
  return quietStart !== quietEnd
}

/** Converts `hh:mm` to minutes since midnight. */
function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3))
}

/** Adds `minuteCount` to the `hh:mm` value `timeOfDay`, wrapping at midnight. */
function shiftTimeOfDay(timeOfDay: string, minuteCount: number): string {
  const minutes = (parseTimeOfDay(timeOfDay) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
}

/** Moves `field` by half an hour. It skips the other boundary, which would disable quiet hours. */
export function stepQuietHours(
  { quietStart, quietEnd }: QuietHours,
  field: keyof QuietHours,
  direction: -1 | 1,
): QuietHours {
  const quietHours = { quietStart, quietEnd }
  do {
    quietHours[field] = shiftTimeOfDay(quietHours[field], direction * STEP_MINUTES)
  } while (!hasQuietHours(quietHours))
  return quietHours
}

function getLocalTime(day: Date, dayOffset: number, timeOfDay: string): Date {
  const minutes = parseTimeOfDay(timeOfDay)
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset, 0, minutes)
}

/** The instant of `time`, or of its repetition when daylight saving time ends. */
function getLastOccurrence(time: Date): number {
  const hourLater = new Date(time.getTime() + HOUR_MS)
  return (hourLater.getHours() === time.getHours() ? hourLater : time).getTime()
}

/** The quiet period that contains `timestampMs`, or null. It includes the hour before its start. */
export function findQuietPeriod(timestampMs: number, quietHours: QuietHours): QuietPeriod | null {
  if (!hasQuietHours(quietHours)) return null
  const { quietStart, quietEnd } = quietHours
  const day = new Date(timestampMs)
  const todayEndsAt = getLastOccurrence(getLocalTime(day, 0, quietEnd))
  const endOffset = todayEndsAt > timestampMs ? 0 : 1
  const startOffset = quietStart < quietEnd ? endOffset : endOffset - 1
  const startsAt = getLocalTime(day, startOffset, quietStart).getTime() - MAX_DELIVERY_DELAY_MS
  if (timestampMs < startsAt) return null
  return { startsAt, endsAt: getLastOccurrence(getLocalTime(day, endOffset, quietEnd)) }
}

export function deferPastQuietHours(timestampMs: number, quietHours: QuietHours): number {
  return findQuietPeriod(timestampMs, quietHours)?.endsAt ?? timestampMs
}
