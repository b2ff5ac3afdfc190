import type { i18n as I18n } from 'i18next'
import { useTranslation } from 'react-i18next'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar'

export interface Formatters {
  /** "1,250" */
  formatNumber(value: number): string
  /** "Jan 10" */
  formatDate(timestampMs: number): string
  /** "January 10, 2027" */
  formatLongDate(timestampMs: number): string
  /** "Thursday" */
  formatWeekday(timestampMs: number): string
  /** "T" */
  formatNarrowWeekday(timestampMs: number): string
  /** "8:05 PM" */
  formatTime(timestampMs: number): string
  /** "10:00 PM" for the `hh:mm` value "22:00". */
  formatTimeOfDay(timeOfDay: string): string
  /** "2 days", in the largest unit that fits. */
  formatDuration(durationMs: number): string
  /** "in about 2 days". It is one phrase because the preposition inflects the unit. */
  formatTimeUntil(durationMs: number): string
}

function roundDuration(durationMs: number): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS))
  if (minuteCount < 60) return { unit: 'minutes', count: minuteCount }
  const hourCount = Math.round(durationMs / HOUR_MS)
  if (hourCount < 24) return { unit: 'hours', count: hourCount }
  return { unit: 'days', count: Math.round(durationMs / DAY_MS) }
}

/**
 * A DateTimeFormat keeps the time zone that it was created in. The cached ones therefore use UTC,
 * and each call shifts `timestampMs` by the device's present offset.
 */
function formatLocalTime(format: Intl.DateTimeFormat, timestampMs: number): string {
  return format.format(timestampMs - new Date(timestampMs).getTimezoneOffset() * MINUTE_MS)
}

function createFormatters(language: string, t: I18n['t']): Formatters {
  const createDateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' })
  const numberFormat = new Intl.NumberFormat(language)
  const dateFormat = createDateFormat({ day: 'numeric', month: 'short' })
  const longDateFormat = createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' })
  const weekdayFormat = createDateFormat({ weekday: 'long' })
  const narrowWeekdayFormat = createDateFormat({ weekday: 'narrow' })
  const timeFormat = createDateFormat({ hour: 'numeric', minute: '2-digit' })

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (timestampMs) => formatLocalTime(dateFormat, timestampMs),
    formatLongDate: (timestampMs) => formatLocalTime(longDateFormat, timestampMs),
    formatWeekday: (timestampMs) => formatLocalTime(weekdayFormat, timestampMs),
    formatNarrowWeekday: (timestampMs) => formatLocalTime(narrowWeekdayFormat, timestampMs),
    formatTime: (timestampMs) => formatLocalTime(timeFormat, timestampMs),
    formatTimeOfDay: (timeOfDay) => timeFormat.format(Date.parse(`2000-01-01T${timeOfDay}:00Z`)),
    formatDuration: (durationMs) => {
      const { unit, count } = roundDuration(durationMs)
      return t(`duration.${unit}`, { count })
    },
    formatTimeUntil: (durationMs) => {
      const { unit, count } = roundDuration(durationMs)
      return t(`timeUntil.${unit}`, { count })
    },
  }
}

/** Intl objects are slow to create on Hermes, so each language shares one set. */
const formattersByLanguage = new Map<string, Formatters>()

export function getFormatters({ language, t }: I18n): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language, t)
  formattersByLanguage.set(language, formatters)
  return formatters
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n)
}
