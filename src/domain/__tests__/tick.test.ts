import { createTestInfestation, createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { ALL_SPECIES } from '@/content/species'
import { DAY_MS, HOUR_MS } from '../calendar'
import { careForAllPlants } from '../care-actions'
import type { GameState } from '../game-state'
import { endPause, PAUSED_INDEFINITELY, startPause } from '../pause'
import { advanceGame } from '../tick'
import { advanceHours, expectAccepted, getPlant } from './helpers'

const hardyPlant = createTestPlant({
  speciesId: 'snake-plant',
  moisture: 85,
  nutrients: 90,
  dust: 0,
})
const state = createTestState({ plants: [hardyPlant], ownedItemIds: ['humidifier'] })

describe('a long absence', () => {
  test('simulates only its first 14 days', () => {
    const plant = getPlant(advanceHours(state, 60 * 24).state)
    expect(plant.ageHours).toBe(getPlant(advanceHours(state, 14 * 24).state).ageHours)
  })

  test('counts as one day of play', () => {
    expect(advanceHours(state, 10 * 24).state.progress.playDayCount).toBe(2)
  })
})

describe('a clock that is set back', () => {
  test('leaves the plant unchanged once it is restored', () => {
    const behind = advanceGame(state, TEST_NOW - 26 * DAY_MS).state
    expect(getPlant(advanceGame(behind, TEST_NOW).state)).toEqual(hardyPlant)
  })

  test('charges no hour twice', () => {
    const behind = advanceGame(advanceHours(state, 5).state, TEST_NOW).state
    expect(getPlant(advanceGame(behind, TEST_NOW + 6 * HOUR_MS).state).ageHours).toBe(6)
  })

  test('clamps the start of an infestation once the earlier time is accepted', () => {
    const futureTime = new Date(2037, 0, 1).getTime()
    const infestations = [createTestInfestation('mealybug', 1, futureTime)]
    const plants = [createTestPlant({ infestations }, futureTime)]
    const corrected = advanceGame(createTestState({ plants }, futureTime), TEST_NOW).state
    const accepted = advanceGame(corrected, TEST_NOW + DAY_MS).state
    expect(getPlant(accepted).infestations[0]?.startedAt).toBe(TEST_NOW + DAY_MS)
  })

  describe('after a jump to 2037', () => {
    const jumpAndCorrect = (game: GameState) =>
      advanceGame(advanceGame(game, new Date(2037, 0, 1).getTime()).state, TEST_NOW).state
    const corrected = jumpAndCorrect(state)

    test('finds the plant unharmed', () => {
      expect(getPlant(corrected)).toMatchObject({ status: 'active', health: 100, ageHours: 0 })
    })

    test('keeps the end date of a pause', () => {
      const pausedUntil = TEST_NOW + 7 * DAY_MS
      const accepted = advanceGame(
        jumpAndCorrect({ ...state, pausedUntil }),
        TEST_NOW + DAY_MS,
      ).state
      expect(accepted.pausedUntil).toBe(pausedUntil)
    })

    test('is not accepted within 24 hours', () => {
      expect(advanceGame(corrected, TEST_NOW + 23 * HOUR_MS).state.clock.latestDate).toBe(
        '2037-01-01',
      )
    })

    test('gives the quiz its true date after 24 hours', () => {
      expect(advanceGame(corrected, TEST_NOW + DAY_MS).state.clock.latestDate).toBe('2027-04-15')
    })

    test('runs the plants again after 24 hours', () => {
      const accepted = advanceGame(corrected, TEST_NOW + DAY_MS).state
      expect(getPlant(advanceHours(accepted, 2).state).ageHours).toBe(2)
    })
  })
})

describe('a pause', () => {
  const pauseUntil = (until: number) => expectAccepted(startPause(state, { until })).state

  test('changes nothing but the time of the plant', () => {
    const plant = getPlant(advanceHours(pauseUntil(PAUSED_INDEFINITELY), 30 * 24).state)
    expect(plant).toEqual({ ...hardyPlant, lastTickAt: TEST_NOW + 30 * DAY_MS })
  })

  test('ends by itself on its date', () => {
    expect(
      getPlant(advanceHours(pauseUntil(TEST_NOW + 20 * DAY_MS), 20 * 24 + 3).state).ageHours,
    ).toBe(3)
  })

  test('ends when it is turned off', () => {
    const resumed = expectAccepted(
      endPause(advanceHours(pauseUntil(PAUSED_INDEFINITELY), 100).state),
    ).state
    expect(getPlant(advanceHours(resumed, 3).state).ageHours).toBe(3)
  })
})

describe('celebrations', () => {
  const plants = Array.from({ length: 10 }, (_, index) =>
    createTestPlant({ id: `plant-${index}`, stageProgress: 0.99 }),
  )

  test('for growth are limited to three', () => {
    expect(advanceHours(createTestState({ plants }), 1).state.celebrations).toHaveLength(3)
  })

  test('are dropped for plants that died afterwards', () => {
    expect(advanceHours(createTestState({ plants }), 14 * 24).state.celebrations).toEqual([])
  })
})

test('beside a humidifier the easy species survive a year of weekends off', () => {
  const plants = ALL_SPECIES.filter(({ difficulty }) => difficulty === 1).map(({ id }) =>
    createTestPlant({ id, speciesId: id }),
  )
  let game = createTestState({ plants, ownedItemIds: ['humidifier'] })

  for (let visitIndex = 0; visitIndex < 52 * 5; visitIndex++) {
    const isFriday = visitIndex % 5 === 4
    game = advanceHours(expectAccepted(careForAllPlants(game)).state, isFriday ? 72 : 24).state
  }

  expect([...game.plants.values()].filter(({ status }) => status === 'dead')).toEqual([])
})
