import { createTestInfestation, createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import * as fc from 'fast-check'
import { SPECIES_IDS } from '@/content/species'
import type { Care } from '../care'
import { careForAllPlants, careForPlant, undoCare } from '../care-actions'
import { getCareSuggestions, wouldOvershoot } from '../care-suggestions'
import { createEnvironment } from '../environment'
import type { GameState } from '../game-state'
import type { Plant } from '../plant'
import { advanceHours, expectAccepted, getPlant, WINTER } from './helpers'

const createState = (overrides: Partial<Plant>) =>
  createTestState({ plants: [createTestPlant(overrides)] })
const applyCare = (state: GameState, care: Care) =>
  expectAccepted(careForPlant(state, { plantId: 'plant-1', care })).state
const getSuggestedTypes = (state: GameState) =>
  getCareSuggestions(getPlant(state), createEnvironment(state)).map(({ care }) => care.type)

describe('careForPlant', () => {
  test.each([
    ['water', { moisture: 50 }, { moisture: 90 }],
    ['water', { moisture: 90 }, { moisture: 100 }],
    ['mist', { humidity: 20 }, { humidity: 50 }],
    ['feed', { nutrients: 90 }, { nutrients: 100, health: 100 }],
    ['feed', { nutrients: 91 }, { nutrients: 100, health: 95 }],
    ['feed', { nutrients: 91, health: 4 }, { status: 'dead', health: 0 }],
    ['wipe', { dust: 80 }, { dust: 0 }],
    ['repot', { moisture: 100, nutrients: 80 }, { moisture: 35, nutrients: 50 }],
  ] as const)('%s turns %j into %j', (type, overrides, expected) => {
    expect(getPlant(applyCare(createState(overrides), { type }))).toMatchObject(expected)
  })

  test.each([
    [3, [1]],
    [2, []],
  ])('treating severity %d leaves %j', (severity, expected) => {
    const state = createState({ infestations: [createTestInfestation('mealybug', severity)] })
    const { infestations } = getPlant(applyCare(state, { type: 'treat', pest: 'mealybug' }))
    expect(infestations.map((infestation) => infestation.severity)).toEqual(expected)
  })

  test('a move changes the light at once', () => {
    expect(getPlant(applyCare(createState({}), { type: 'move', placement: 'window' })).light).toBe(
      80,
    )
  })

  test.each([
    [{}, { type: 'repot' }, 'notAvailable'],
    [{}, { type: 'move', placement: 'lamp' }, 'lampRequired'],
    [{ status: 'dead' }, { type: 'water' }, 'plantNotActive'],
  ] as const)('on %j refuses %j with %s', (overrides, care, reason) => {
    expect(careForPlant(createState(overrides), { plantId: 'plant-1', care })).toEqual({
      ok: false,
      reason,
    })
  })
})

describe('undoCare', () => {
  test.each([
    ['water', { moisture: 80 }],
    ['mist', { humidity: 70 }],
    ['feed', { nutrients: 95, health: 3 }],
  ] as const)('restores the plant and the counters after %s on %j', (careType, overrides) => {
    const state = createState(overrides)
    const undo = { previousPlant: getPlant(state), careType, careTimes: [TEST_NOW] }

    const undone = expectAccepted(undoCare(applyCare(state, { type: careType }), undo)).state

    expect([getPlant(undone), undone.progress.counters]).toEqual([
      getPlant(state),
      state.progress.counters,
    ])
  })
})

describe('suggested care', () => {
  test.each(SPECIES_IDS)('never overshoots on the first taps for a new %s', (speciesId) => {
    const plant = createTestPlant({ speciesId })
    expect(
      (['water', 'mist', 'feed'] as const).filter((type) => wouldOvershoot(plant, type)),
    ).toEqual([])
  })

  test('withholds water during a root rot cure', () => {
    expect(getSuggestedTypes(createState({ rootRot: true, moisture: 10 }))).not.toContain('water')
  })

  test.each([{ rootRot: true, moisture: 60 }, { moisture: 100 }, { nutrients: 100 }])(
    'repots %j',
    (overrides) => {
      expect(getSuggestedTypes(createState(overrides))).toContain('repot')
    },
  )

  test('moves a bright species under the lamp in winter and switches it on', () => {
    const plants = [createTestPlant({ speciesId: 'hoya', light: 55 }, WINTER)]
    const state = createTestState({ plants, ownedItemIds: ['grow-lamp'] }, WINTER)

    const cared = expectAccepted(careForAllPlants(state)).state

    expect([getPlant(cared).light, cared.room.lampOn]).toEqual([90, true])
  })

  test('moves a shade plant away when it switches the lamp on for another', () => {
    const plants = [
      createTestPlant({ placement: 'lamp', light: 40 }, WINTER),
      createTestPlant({ id: 'hoya', speciesId: 'hoya', light: 55 }, WINTER),
    ]
    const state = createTestState({ plants, ownedItemIds: ['grow-lamp'] }, WINTER)

    expect(getPlant(expectAccepted(careForAllPlants(state)).state).placement).toBe('shelf')
  })

  test('repots a plant that a root rot cure has left parched', () => {
    expect(getSuggestedTypes(createState({ rootRot: true, moisture: 10 }))).toContain('repot')
  })

  test('lets a weak monstera recover on daily care beside a humidifier', () => {
    const plants = [createTestPlant({ speciesId: 'monstera', humidity: 40, health: 50 })]
    let state = createTestState({ plants, ownedItemIds: ['humidifier'] })
    for (let day = 0; day < 7; day++)
      state = advanceHours(expectAccepted(careForAllPlants(state)).state, 24).state
    expect(getPlant(state).health).toBeGreaterThan(80)
  })

  test('leaves any plant with nothing to suggest, and neither overwatered nor overfed', () => {
    const meter = fc.double({ min: 0, max: 100, noNaN: true })
    const speciesId = fc.constantFrom(...SPECIES_IDS)
    fc.assert(
      fc.property(
        fc.record({
          speciesId,
          moisture: meter,
          humidity: meter,
          nutrients: meter,
          rootRot: fc.boolean(),
        }),
        (overrides) => {
          const state = expectAccepted(
            careForAllPlants(createState({ ...overrides, dust: 50 })),
          ).state
          const { moisture, nutrients } = getPlant(state)
          expect(getSuggestedTypes(state)).toEqual([])
          expect(moisture).toBeLessThan(85.001)
          expect(nutrients).toBeLessThan(90.001)
        },
      ),
      { seed: 1, numRuns: 500 },
    )
  })
})
