import { createTestInfestation, createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createTestStore } from '@test/test-store'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import { careForPlant } from '@/domain/care-actions'
import { endPause, PAUSED_INDEFINITELY, startPause } from '@/domain/pause'
import { buyItem } from '@/domain/shop'
import type { GameStore } from '../game-store'

const plant = createTestPlant({ infestations: [createTestInfestation('spiderMite', 1)] })
const state = createTestState({ plants: [plant, createTestPlant({ id: 'plant-2' })], coins: 100 })
const getPlant = (store: GameStore) => store.getState().game.plants.get(plant.id)

describe('a restart', () => {
  test('restores the state exactly', async () => {
    const { store, services, restart } = await createTestStore({ state })
    services.clock.advance(30 * HOUR_MS)
    store.dispatch(careForPlant, { plantId: plant.id, care: { type: 'water' } })
    store.dispatch(buyItem, { itemId: 'candle' })

    expect((await restart()).getState().game).toEqual(store.getState().game)
  })

  test('replays the minutes that no tick wrote', async () => {
    const { store, services, restart } = await createTestStore({ state })
    services.clock.advance(30 * MINUTE_MS)
    store.tick()

    expect(getPlant(await restart())).toEqual(getPlant(store))
  })

  test('does not simulate a pause that has ended', async () => {
    const { store, services, restart } = await createTestStore({ state })
    store.dispatch(startPause, { until: PAUSED_INDEFINITELY })
    services.clock.advance(5 * DAY_MS)
    store.dispatch(endPause, undefined)

    expect(getPlant(await restart())).toMatchObject({ ageHours: 0, moisture: plant.moisture })
  })

  test('opens the save when the stored clock is corrupt', async () => {
    const { services, restart } = await createTestStore({ state })
    await services.keyValueStorage.setItem('game-clock', '{"now":18')

    expect(getPlant(await restart())).toEqual(plant)
  })

  test('runs the plants again after a gap of years', async () => {
    const { services, restart } = await createTestStore({ state, now: TEST_NOW + 3650 * DAY_MS })
    services.clock.advance(HOUR_MS)

    expect(getPlant(await restart())?.ageHours).toBe(1)
  })

  test('keeps the latest date seen when the clock was set back', async () => {
    const { store, services, restart } = await createTestStore({ state })
    services.clock.advance(DAY_MS)
    store.tick()
    services.clock.setTime(TEST_NOW)

    expect((await restart()).getState().game.clock.latestDate).toBe('2027-04-15')
  })
})

describe('a tick', () => {
  test('writes nothing when no hour has completed', async () => {
    const { store, services } = await createTestStore({ state })
    services.clock.advance(59 * MINUTE_MS)

    store.tick()

    expect(services.database.writeStatements).toEqual([])
  })

  test.each([
    [11, null],
    [12, expect.objectContaining({ startedAt: TEST_NOW, isSummaryOpen: true })],
  ])('after %d hours reports the absence %j', async (hourCount, expected) => {
    const { store } = await createTestStore({ state, now: TEST_NOW + hourCount * HOUR_MS })
    expect(store.getState().absence).toEqual(expected)
  })
})

test('an action keeps the identity of the plants that it does not change', async () => {
  const { store } = await createTestStore({ state })
  const otherPlant = store.getState().game.plants.get('plant-2')

  store.dispatch(careForPlant, { plantId: plant.id, care: { type: 'water' } })

  expect(store.getState().game.plants.get('plant-2')).toBe(otherPlant)
})

describe('a write that fails after the debit', () => {
  async function failPurchase() {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    const testStore = await createTestStore({ state })
    const onSuccess = jest.fn()
    testStore.services.database.failWrite(2)
    testStore.store.dispatch(buyItem, { itemId: 'teacup' }, onSuccess)
    return { ...testStore, onSuccess }
  }

  test('leaves memory unchanged', async () => {
    const { store } = await failPurchase()
    expect(store.getState().game).toMatchObject({ coins: 100, ownedItems: [] })
  })

  test('leaves the database unchanged', async () => {
    const { restart } = await failPurchase()
    expect((await restart()).getState().game).toMatchObject({ coins: 100, ownedItems: [] })
  })

  test('completes on Retry', async () => {
    const { store, onSuccess } = await failPurchase()

    store.getState().writeFailure?.retry()

    expect(store.getState()).toMatchObject({ game: { coins: 50 }, writeFailure: null })
    expect(onSuccess).toHaveBeenCalledTimes(1)
  })
})

test('a double tap on Retry applies the action once', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { store, services } = await createTestStore({ state })
  services.database.failWrite()
  store.dispatch(careForPlant, { plantId: plant.id, care: { type: 'water' } })
  const { writeFailure } = store.getState()

  writeFailure?.retry()
  writeFailure?.retry()

  expect(getPlant(store)?.moisture).toBe(80)
})
