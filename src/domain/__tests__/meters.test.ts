import { createTestPlant, createTestState } from '@test/factories'
import { advanceHours, getPlant, simulatePlant, WINTER } from './helpers'

const createFern = (now?: number) =>
  createTestPlant(
    { speciesId: 'boston-fern', moisture: 100, humidity: 100, nutrients: 100, dust: 0 },
    now,
  )

test('moisture falls by 100 / waterEvery an hour', () => {
  expect(simulatePlant(createFern(), 24).moisture).toBeCloseTo(50)
})

test('winter slows water loss to 0.7', () => {
  expect(simulatePlant(createFern(WINTER), 24).moisture).toBeCloseTo(65)
})

test('a span across the end of winter uses each season for its part', () => {
  const fern = createFern(new Date(2027, 1, 28, 12).getTime())
  expect(simulatePlant(fern, 24).moisture).toBeCloseTo(100 - 17.5 - 25)
})

test('the southern hemisphere has no winter in January', () => {
  const state = createTestState(
    { plants: [createFern(WINTER)], settings: { hemisphere: 'south' } },
    WINTER,
  )
  expect(getPlant(advanceHours(state, 24).state).moisture).toBeCloseTo(50)
})

test('humidity falls 2 an hour', () => {
  expect(simulatePlant(createFern(), 40, { hasHumidifier: false }).humidity).toBeCloseTo(20)
})

test('the humidifier holds humidity at 40', () => {
  expect(simulatePlant(createFern(), 40).humidity).toBe(40)
})

test('nutrients fall by 100 / feedEvery a day', () => {
  expect(simulatePlant(createFern(), 24).nutrients).toBeCloseTo(100 - 100 / 21)
})

test('dust rises 1 every 3 hours', () => {
  expect(simulatePlant(createFern(), 24).dust).toBeCloseTo(8)
})

test('meters move within an hour while health waits for its end', () => {
  const plant = simulatePlant(createTestPlant({ health: 50, dust: 0 }), 0.75)
  expect(plant).toMatchObject({ dust: 0.25, health: 50 })
})

test.each([
  ['shelf', undefined, false, 40],
  ['window', undefined, false, 80],
  ['window', WINTER, false, 55],
  ['lamp', undefined, true, 90],
  ['lamp', undefined, false, 40],
] as const)(
  'the %s placement at time %s with lampOn %s gives light %d',
  (placement, now, lampOn, light) => {
    const state = createTestState(
      { plants: [createTestPlant({ placement }, now)], room: { lampOn } },
      now,
    )
    expect(getPlant(advanceHours(state, 1).state).light).toBe(light)
  },
)
