import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createFakeRandom } from '@test/fakes/random'
import { createTestStore } from '@test/test-store'
import { DAY_MS, HOUR_MS } from '../calendar'
import { careForAllPlants } from '../care-actions'
import { getComfortBands, isInBand } from '../comfort'
import { type GameState, setPlants } from '../game-state'
import type { Plant } from '../plant'
import { acceptRescue, declineRescue, findActiveRescue, getRescueOffer } from '../rescue'
import { advanceHours, expectAccepted, getPlant } from './helpers'

const SEEDS = Array.from({ length: 60 }, (_, index) => `seed-${index}`)

function createOfferState(seed = 'test-seed'): GameState {
  return createTestState({ progress: { playDayCount: 3, seed } })
}

function acceptOffer(offerState: GameState): { state: GameState; plant: Plant } {
  const { state } = expectAccepted(acceptRescue(offerState, { name: 'Twig' }, createFakeRandom()))
  return { state, plant: getPlant(state, findActiveRescue(state)?.id) }
}

function createHealedState(overrides: Partial<Plant> = {}): GameState {
  const plant = createTestPlant({ isRescue: true, health: 100, moisture: 80, ...overrides })
  return createTestState({ plants: [plant], ownedItemIds: ['humidifier'] })
}

describe('offer', () => {
  test('the first offer is on the third day of play, however far apart the days are', () => {
    for (const seed of SEEDS) {
      const firstDay = createTestState({ progress: { seed } })
      const secondDay = advanceHours(firstDay, 5 * 24).state
      const thirdDay = advanceHours(secondDay, 2 * 24).state
      const hasOffers = [firstDay, secondDay, thirdDay].map((day) => getRescueOffer(day) !== null)
      expect(hasOffers).toEqual([false, false, true])
    }
  })

  test('about one later day in four has an offer', () => {
    const dayCount = 2000
    const offers = Array.from({ length: dayCount }, (_, index) =>
      getRescueOffer(createTestState({ progress: { playDayCount: 9 } }, TEST_NOW + index * DAY_MS)),
    )
    expect(offers.filter(Boolean).length / dayCount).toBeCloseTo(0.25, 1)
  })

  test('offers do not depend on how often the app opens', () => {
    let dailyState = createOfferState()
    let hourlyState = dailyState
    for (let day = 0; day < 30; day++) {
      dailyState = advanceHours(dailyState, 24).state
      for (let hour = 0; hour < 24; hour++) hourlyState = advanceHours(hourlyState, 1).state
      expect(getRescueOffer(hourlyState)).toEqual(getRescueOffer(dailyState))
    }
  })

  test('there is none while a rescue is active', () => {
    const { state } = acceptOffer(createOfferState())
    const progress = { ...state.progress, lastRescueDecisionDate: null }
    expect(getRescueOffer({ ...state, progress })).toBeNull()
  })

  test('a declined offer cannot be accepted', () => {
    const { state } = expectAccepted(declineRescue(createOfferState()))
    const result = acceptRescue(state, { name: 'Twig' }, createFakeRandom())
    expect(result).toEqual({ ok: false, reason: 'notAvailable' })
  })

  test('the plant has health of at most 30 and stands in its light band', () => {
    for (const seed of SEEDS) {
      const { plant } = acceptOffer(createOfferState(seed))
      expect(plant.health).toBeLessThanOrEqual(30)
      expect(isInBand(plant.light, getComfortBands(plant.speciesId).light)).toBe(true)
    }
  })

  test('decay starts only once the offer is accepted', () => {
    const morning = createOfferState()
    const { state, plant } = acceptOffer(advanceHours(morning, 10).state)
    expect(plant).toMatchObject({ health: getRescueOffer(morning)?.health, ageHours: 0 })
    expect(getPlant(advanceHours(state, 10).state, plant.id).health).toBeLessThan(plant.health)
  })
})

describe('healing', () => {
  test('the suggested care, once a day, heals every offer within two weeks', () => {
    for (const seed of SEEDS) {
      const accepted = acceptOffer(createOfferState(seed))
      let { state } = accepted
      for (let day = 0; day < 14; day++) {
        const result = careForAllPlants(state)
        state = advanceHours(result.ok ? result.state : state, 24).state
      }
      expect([seed, getPlant(state, accepted.plant.id).status]).toEqual([seed, 'departed'])
    }
  })

  test('the plant leaves at the 72nd consecutive healed hour', () => {
    const { state } = advanceHours(createHealedState(), 71)
    expect(getPlant(state)).toMatchObject({ status: 'active', rescueHealedDays: 2 })
    expect(getPlant(advanceHours(state, 1).state).status).toBe('departed')
  })

  test('an hour below 80 health resets the count', () => {
    const { state } = advanceHours(createHealedState(), 50)
    const weakState = setPlants(state, [{ ...getPlant(state), health: 70 }])
    const plant = getPlant(advanceHours(weakState, 1).state)
    expect(plant).toMatchObject({ healedHours: 0, rescueHealedDays: 0 })
  })

  test('the 50 coins are paid once, across restarts too', async () => {
    const state = createHealedState({ healedHours: 71, rescueHealedDays: 2 })
    const { services, restart } = await createTestStore({ state })
    for (const durationMs of [HOUR_MS, 0, 5 * DAY_MS]) {
      services.clock.advance(durationMs)
      const store = await restart()
      store.tick()
      expect(store.getState().game.coins).toBe(50)
    }
  })
})
