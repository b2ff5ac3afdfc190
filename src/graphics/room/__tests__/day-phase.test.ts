import { getDayPhase } from '../day-phase'

test.each([
  [4, 'night'],
  [5, 'dawn'],
  [7, 'dawn'],
  [8, 'day'],
  [17, 'day'],
  [18, 'dusk'],
  [19, 'dusk'],
  [20, 'night'],
])('hour %i is %s', (hour, expectedPhase) => {
  expect(getDayPhase(hour)).toBe(expectedPhase)
})
