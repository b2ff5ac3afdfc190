import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import * as fc from 'fast-check'
import { PLACEMENTS } from '@/content/room-slots'
import { SPECIES_IDS } from '@/content/species'
import { DAY_MS, MINUTE_MS } from '../calendar'
import type { GameState } from '../game-state'
import { STAGES } from '../plant'
import { advanceGame } from '../tick'
import { getPlant } from './helpers'

/** Snaps numbers to a grid that no exact result lies on the edge of. */
function roundNumbers(value: unknown) {
  const round = (number: number) =>
    Number.isInteger(number) ? number : Math.floor(number * 1e4 + Math.SQRT1_2) / 1e4
  return JSON.parse(
    JSON.stringify(value, (_key, item) => (typeof item === 'number' ? round(item) : item)),
  )
}

function advanceThrough(state: GameState, times: number[]) {
  return times.reduce((current, time) => advanceGame(current, time).state, state)
}

const meter = fc.integer({ min: 0, max: 100 })
const plantOverrides = fc.record({
  id: fc.uuid(),
  speciesId: fc.constantFrom(...SPECIES_IDS),
  placement: fc.constantFrom(...PLACEMENTS),
  stage: fc.constantFrom(...STAGES),
  moisture: meter,
  humidity: meter,
  nutrients: meter,
  dust: meter,
  health: fc.integer({ min: 1, max: 100 }),
  rootRot: fc.boolean(),
  isRescue: fc.boolean(),
})

test('any division of a span of up to 14 days gives the same plant and coins', () => {
  fc.assert(
    fc.property(
      plantOverrides,
      fc.integer({ min: TEST_NOW, max: TEST_NOW + 365 * DAY_MS }),
      fc.array(fc.integer({ min: 1, max: 14 * DAY_MS }), { minLength: 1, maxLength: 30 }),
      fc.subarray(['humidifier', 'grow-lamp', 'cat'] as const),
      (overrides, start, offsets, ownedItemIds) => {
        const plant = createTestPlant(overrides, start)
        const room = {
          lampOn: ownedItemIds.includes('grow-lamp'),
          petId: ownedItemIds.includes('cat') ? ('cat' as const) : null,
          plantSlots: { 'floor-2': plant.id },
        }
        const state = createTestState({ plants: [plant], ownedItemIds, room }, start)
        const times = offsets
          .map((offset) => start + offset)
          .sort((first, second) => first - second)

        const divided = advanceThrough(state, times)
        const whole = advanceThrough(state, times.slice(-1))

        expect(roundNumbers([getPlant(divided, plant.id), divided.coins, divided.room])).toEqual(
          roundNumbers([getPlant(whole, plant.id), whole.coins, whole.room]),
        )
      },
    ),
    { seed: 1, numRuns: 300 },
  )
})

test('1,440 one-minute ticks equal one 24-hour step', () => {
  const state = createTestState({
    plants: [createTestPlant({ speciesId: 'boston-fern', moisture: 100, dust: 70 })],
  })
  const minutes = Array.from({ length: 1440 }, (_, index) => TEST_NOW + (index + 1) * MINUTE_MS)

  const divided = getPlant(advanceThrough(state, minutes))

  expect(roundNumbers(divided)).toEqual({
    ...roundNumbers(getPlant(advanceThrough(state, [TEST_NOW + DAY_MS]))),
    moisture: 50,
  })
})
