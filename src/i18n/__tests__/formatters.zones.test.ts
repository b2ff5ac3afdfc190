import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import { createI18n } from '../create-i18n'
import { getFormatters } from '../formatters'

const english = getFormatters(createI18n('en'))
const german = getFormatters(createI18n('de'))

test.each([0, 23])('hour %i has the local date and weekday', (hour) => {
  const timestampMs = new Date(2027, 3, 15, hour, 30).getTime()
  expect(english.formatDate(timestampMs)).toBe('Apr 15')
  expect(german.formatLongDate(timestampMs)).toBe('15. April 2027')
  expect(german.formatWeekday(timestampMs)).toBe('Donnerstag')
})

test.each([0, 6])('a time in month index %i uses the offset of that month', (monthIndex) => {
  expect(german.formatTime(new Date(2027, monthIndex, 15, 20, 5).getTime())).toBe('20:05')
})

test('a time of day follows the language and ignores the time zone', () => {
  expect(english.formatTimeOfDay('22:00')).toMatch(/^10:00\sPM$/)
  expect(german.formatTimeOfDay('22:00')).toBe('22:00')
})

test('digit grouping follows the language', () => {
  expect([english.formatNumber(12500), german.formatNumber(12500)]).toEqual(['12,500', '12.500'])
})

test.each([
  [0, '1 minute'],
  [59 * MINUTE_MS, '59 minutes'],
  [59.6 * MINUTE_MS, '1 hour'],
  [23 * HOUR_MS, '23 hours'],
  [23.6 * HOUR_MS, '1 day'],
  [2.4 * DAY_MS, '2 days'],
])('%i ms rounds to %s', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected)
  expect(english.formatTimeUntil(durationMs)).toBe(`in about ${expected}`)
})
