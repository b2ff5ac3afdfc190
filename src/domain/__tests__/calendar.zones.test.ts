import {
  addDays,
  getDefaultHemisphere,
  getLocalDate,
  getNextMidnight,
  getNextSeasonStart,
  getNightDate,
  getSeason,
} from '../calendar'

const getTime = (localDateTime: string) => new Date(localDateTime).getTime()

test.each(['2027-03-14T00:00', '2027-03-14T23:59'])('%s is on its local date', (dateTime) => {
  expect(getLocalDate(getTime(dateTime))).toBe('2027-03-14')
})

test.each([
  ['2026-11-01T00:30', '2026-11-02T00:00'],
  ['2027-03-14T00:00', '2027-03-15T00:00'],
  ['2027-12-31T23:59', '2028-01-01T00:00'],
])('the midnight after %s is %s', (dateTime, expected) => {
  expect(getNextMidnight(getTime(dateTime))).toBe(getTime(expected))
})

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})

test.each([
  ['2027-01-01T19:59', null],
  ['2027-01-01T20:00', '2027-01-01'],
  ['2027-01-01T04:59', '2026-12-31'],
  ['2027-01-01T05:00', null],
])('the night date of %s is %s', (dateTime, expected) => {
  expect(getNightDate(getTime(dateTime))).toBe(expected)
})

test.each([
  ['2027-02-28T23:59', 'winter', 'summer'],
  ['2027-03-01T00:00', 'spring', 'autumn'],
  ['2027-06-01T00:00', 'summer', 'winter'],
  ['2027-11-30T23:59', 'autumn', 'spring'],
  ['2027-12-01T00:00', 'winter', 'summer'],
])('%s is %s in the north and %s in the south', (dateTime, north, south) => {
  const time = getTime(dateTime)
  expect([getSeason(time, 'north'), getSeason(time, 'south')]).toEqual([north, south])
})

test.each([
  ['2026-12-01T00:00', '2027-03-01T00:00'],
  ['2027-02-28T23:59', '2027-03-01T00:00'],
  ['2027-10-31T12:00', '2027-12-01T00:00'],
])('the season after %s starts at %s', (dateTime, expected) => {
  expect(getNextSeasonStart(getTime(dateTime))).toBe(getTime(expected))
})

test.each([
  ['AU', 'south'],
  ['BR', 'south'],
  ['GB', 'north'],
  [null, 'north'],
])('the region %s defaults to the %s', (regionCode, expected) => {
  expect(getDefaultHemisphere(regionCode)).toBe(expected)
})
