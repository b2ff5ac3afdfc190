export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** A calendar date as `yyyy-mm-dd`. Dates compare chronologically as strings. */
export type LocalDate = `${number}-${number}-${number}`

export const HEMISPHERES = ['north', 'south'] as const
export type Hemisphere = (typeof HEMISPHERES)[number]
export type Season = 'winter' | 'spring' | 'summer' | 'autumn'

export const NIGHT_START_HOUR = 20
export const NIGHT_END_HOUR = 5

const SEASONS: readonly Season[] = ['winter', 'spring', 'summer', 'autumn']

/** ISO 3166 regions whose population lives mostly south of the equator. */
const SOUTHERN_REGIONS = new Set(
  `AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM LS MG MU MW MZ NA NC NF NR
   NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW`.split(/\s+/),
)

export function getDefaultHemisphere(regionCode: string | null): Hemisphere {
  return regionCode !== null && SOUTHERN_REGIONS.has(regionCode) ? 'south' : 'north'
}

/** The date of `timestampMs` in the device's time zone. */
export function getLocalDate(timestampMs: number): LocalDate {
  const date = new Date(timestampMs)
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS)
}

/** The first instant of `date` in the device's time zone. */
export function getStartOfDate(date: LocalDate): number {
  const utcDate = new Date(date)
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate()).getTime()
}

export function getNextMidnight(timestampMs: number): number {
  return getStartOfDate(addDays(getLocalDate(timestampMs), 1))
}

/** The date of the evening on which the night of `timestampMs` began, or null by day. */
export function getNightDate(timestampMs: number): LocalDate | null {
  const hour = new Date(timestampMs).getHours()
  if (hour >= NIGHT_START_HOUR) return getLocalDate(timestampMs)
  if (hour < NIGHT_END_HOUR) return addDays(getLocalDate(timestampMs), -1)
  return null
}

/** Seasons are whole months: December to February is winter in the north. */
export function getSeason(timestampMs: number, hemisphere: Hemisphere): Season {
  const northernIndex = Math.floor((new Date(timestampMs).getMonth() + 1) / 3)
  const offset = hemisphere === 'south' ? 2 : 0
  return SEASONS[(northernIndex + offset) % SEASONS.length] as Season
}

/** The first instant of the season after the one that contains `timestampMs`. */
export function getNextSeasonStart(timestampMs: number): number {
  const date = new Date(timestampMs)
  const monthsIntoSeason = (date.getMonth() + 1) % 3
  return new Date(date.getFullYear(), date.getMonth() - monthsIntoSeason + 3, 1).getTime()
}

function formatUtcDate(timestampMs: number): LocalDate {
  return new Date(timestampMs).toISOString().slice(0, 10) as LocalDate
}
