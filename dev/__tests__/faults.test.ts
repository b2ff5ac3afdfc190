import { createTestState } from '@test/factories'
import { createTestStore } from '@test/test-store'
import { updateSettings } from '@/domain/settings'
import { openGameStore } from '@/store/open-game-store'
import { createFaultInjector, type FaultInjector } from '../faults'

async function createInjector(): Promise<FaultInjector> {
  const { services } = await createTestStore({ state: createTestState() })
  return createFaultInjector(services)
}

test('the open fault rejects until it is cleared', async () => {
  const { services, setFault } = await createInjector()
  setFault('open')
  await expect(openGameStore(services)).rejects.toThrow("fault is 'open'")
  setFault(null)
  await expect(openGameStore(services)).resolves.toHaveProperty('dispatch')
})

test('the write fault fails an action, and Retry commits it once the fault is cleared', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { services, setFault } = await createInjector()
  const store = await openGameStore(services)
  setFault('write')
  expect(store.dispatch(updateSettings, { language: 'de' })).toEqual({
    ok: false,
    reason: 'writeFailed',
  })
  setFault(null)
  store.getState().writeFailure?.retry()
  expect(store.getState().game.settings.language).toBe('de')
})

test('the render fault throws when speciesPhotos is read', async () => {
  const { services, setFault } = await createInjector()
  setFault('render')
  expect(() => services.speciesPhotos).toThrow("fault is 'render'")
})
