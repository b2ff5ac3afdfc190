import { SOIL_Y } from '../geometry'
import { getSwayOffset, getTick, isBlinkTick, SWAY_BANDS } from '../plant-motion'

const TICKS = Array.from({ length: 100 }, (_, tick) => tick)

test('a clock at 0 gives the rest pose with open eyes at any phase', () => {
  const tick = getTick(0, 36)
  expect(isBlinkTick(tick)).toBe(false)
  expect(SWAY_BANDS.filter((band) => getSwayOffset(tick, band.y) !== 0)).toEqual([])
})

test('the top of the foliage sways by one whole pixel each way', () => {
  expect(new Set(TICKS.map((tick) => getSwayOffset(tick, 0)))).toEqual(new Set([-1, 0, 1]))
})

test('stems do not move at the soil', () => {
  expect(TICKS.filter((tick) => getSwayOffset(tick, SOIL_Y) !== 0)).toEqual([])
})

test('adjacent bands are never more than one pixel apart', () => {
  const gaps = TICKS.flatMap((tick) =>
    SWAY_BANDS.map(({ y }) => Math.abs(getSwayOffset(tick, y) - getSwayOffset(tick, y - 1))),
  )
  expect(Math.max(...gaps)).toBe(1)
})
