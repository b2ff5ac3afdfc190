import { HOUR_MS } from '@/domain/calendar'
import { updateSettings } from '@/domain/settings'
import { createTestPlant, createTestState, TEST_NOW } from '../factories'
import { createTestStore } from '../test-store'

test('the store opens on the seeded state', async () => {
  const state = createTestState({ plants: [createTestPlant()], coins: 12 })

  const { store } = await createTestStore({ state })

  expect(store.getState().game).toEqual(state)
})

test('a later launch time catches the seeded state up', async () => {
  const plant = createTestPlant({ speciesId: 'boston-fern', moisture: 80 })

  const { store } = await createTestStore({
    state: createTestState({ plants: [plant] }),
    now: TEST_NOW + 12 * HOUR_MS,
  })

  expect(store.getState().game.plants.get(plant.id)?.moisture).toBeCloseTo(55)
})

test('restart reads what the previous store committed', async () => {
  const { store, restart } = await createTestStore()
  store.dispatch(updateSettings, { language: 'de' })

  const restartedStore = await restart()

  expect(restartedStore.getState().game.settings.language).toBe('de')
})
