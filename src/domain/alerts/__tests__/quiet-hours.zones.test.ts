import { DEFAULT_QUIET_HOURS } from '../../game-state'
import { deferPastQuietHours, stepQuietHours } from '../quiet-hours'

test.each([
  ['starts', 2, 13],
  ['ends', 10, 6],
])('quiet hours end at 08:00 local time on the night US daylight saving %s', (_, month, day) => {
  expect(deferPastQuietHours(new Date(2027, month, day, 23).getTime(), DEFAULT_QUIET_HOURS)).toBe(
    new Date(2027, month, day + 1, 8).getTime(),
  )
})

test('the hour before quiet hours that start after midnight is quiet', () => {
  const quietHours = { quietStart: '00:30', quietEnd: '06:00' }
  expect(deferPastQuietHours(new Date(2027, 3, 14, 23, 45).getTime(), quietHours)).toBe(
    new Date(2027, 3, 15, 6).getTime(),
  )
})

test('daytime quiet hours leave the night open', () => {
  const time = new Date(2027, 3, 14, 23).getTime()
  expect(deferPastQuietHours(time, { quietStart: '09:00', quietEnd: '17:00' })).toBe(time)
})

test('a step wraps at midnight', () => {
  const quietHours = stepQuietHours({ quietStart: '00:00', quietEnd: '08:00' }, 'quietStart', -1)
  expect(quietHours).toEqual({ quietStart: '23:30', quietEnd: '08:00' })
})

test('a step skips the other boundary', () => {
  const quietHours = stepQuietHours({ quietStart: '07:30', quietEnd: '08:00' }, 'quietStart', 1)
  expect(quietHours.quietStart).toBe('08:30')
})
