import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import type { FakeAlert } from '@test/fakes/notifier'
import type { TestServices } from '@test/test-services'
import { createTestStore } from '@test/test-store'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import { careForAllPlants, careForPlant } from '@/domain/care-actions'
import type { GameState } from '@/domain/game-state'
import { endPause, PAUSED_INDEFINITELY, startPause } from '@/domain/pause'
import type { Plant } from '@/domain/plant'
import { deletePlant, renamePlant } from '@/domain/plant-edits'
import { updateSettings } from '@/domain/settings'
import { createI18n } from '@/i18n/create-i18n'
import type { NotificationPermission } from '@/services/notifier'
import type { GameStore } from '../../game-store'
import { type AlertScheduler, createAlertScheduler } from '../alert-scheduler'

declare function setTimeZone(timeZone: string): void

const THIRSTY_SOON = createTestState({
  plants: [createTestPlant({ moisture: 22 })],
  ownedItemIds: ['humidifier'],
})

interface Harness
  extends Pick<TestServices, 'notifier' | 'clock' | 'keyValueStorage' | 'appLifecycle'> {
  store: GameStore
  scheduler: AlertScheduler
  findAlert(type: FakeAlert['type']): FakeAlert | undefined
  /** Runs the timeout and the update that a store change causes. */
  waitForUpdate(): Promise<void>
  tickAfter(durationMs: number): Promise<void>
  setForeground(isForeground: boolean): Promise<void>
  restart(): Promise<void>
}

async function startScheduler(
  state: GameState = THIRSTY_SOON,
  permission: NotificationPermission = 'granted',
): Promise<Harness> {
  const { store, services, restart } = await createTestStore({ state })
  const { notifier, clock, appLifecycle } = services
  notifier.permission = permission
  const harness: Harness = {
    ...services,
    store,
    scheduler: createAlertScheduler(store, services),
    findAlert: (type) => notifier.getPendingAlerts().find((alert) => alert.type === type),
    waitForUpdate: () => jest.runAllTimersAsync(),
    tickAfter(durationMs) {
      clock.advance(durationMs)
      harness.store.tick()
      return harness.waitForUpdate()
    },
    setForeground(isForeground) {
      appLifecycle.emit(isForeground)
      if (isForeground) harness.store.tick()
      return harness.waitForUpdate()
    },
    async restart() {
      stop()
      harness.store = await restart()
      harness.scheduler = createAlertScheduler(harness.store, services)
      stop = harness.scheduler.start()
      await harness.waitForUpdate()
    },
  }
  let stop = harness.scheduler.start()
  await harness.waitForUpdate()
  return harness
}

/** Snake plants whose needs are spread over a week and more. They need a humidifier to last that long. */
function createStaggeredPlants(plantCount: number): Plant[] {
  return Array.from({ length: plantCount }, (_, index) =>
    createTestPlant({
      id: `plant-${index + 1}`,
      name: `Sprout ${index + 1}`,
      speciesId: 'snake-plant',
      moisture: index % 2 === 0 ? 85 : 20 + (index % 64) * 0.25,
      nutrients: index % 2 === 0 ? 90 : 16 + ((index * 11) % 17),
    }),
  )
}

function createLargeState(plantCount: number): GameState {
  const plants = createStaggeredPlants(plantCount)
  return createTestState({ plants, ownedItemIds: ['humidifier'] })
}

beforeEach(() => {
  jest.useFakeTimers()
})
afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

test('an alert has the plant’s name and voice, and opens that plant', async () => {
  const { findAlert } = await startScheduler()
  expect(findAlert('thirst')).toMatchObject({
    title: 'Fern',
    body: 'I’m thirsty! Pop by with some water?',
    targetPlantId: 'plant-1',
  })
})

test.each(["O'Leaf & Co", '{{count}} $t(x)'])(
  'a merged alert names %s unchanged, and opens the Shelf',
  async (name) => {
    const plants = [1, 2, 3, 4, 5].map((number) =>
      createTestPlant({ id: `plant-${number}`, name, moisture: 22 }),
    )
    const { findAlert } = await startScheduler(createTestState({ plants }))
    expect(findAlert('thirst')).toMatchObject({
      title: `${name} and 4 others are thirsty`,
      targetPlantId: null,
    })
  },
)

test('a fresh install creates the channel, requests permission and then schedules', async () => {
  const { notifier, scheduler } = await startScheduler(THIRSTY_SOON, 'undetermined')
  await scheduler.requestPermission()
  const methods = notifier.calls.map(({ method }) => method).filter((name) => name !== 'cancelAll')
  expect([...new Set(methods)]).toEqual(['setChannelName', 'requestPermission', 'schedule'])
})

test('100 plants never have more than 60 alerts pending, even during an update', async () => {
  const { store, notifier, waitForUpdate, restart } = await startScheduler(createLargeState(100))
  const countBefore = notifier.getPendingAlerts().length
  store.dispatch(careForAllPlants, undefined)
  await waitForUpdate()
  await restart()
  expect(countBefore).toBeGreaterThan(30)
  expect(notifier.peakPendingCount).toBe(Math.max(countBefore, notifier.getPendingAlerts().length))
  expect(notifier.peakPendingCount).toBeLessThanOrEqual(60)
})

test('going to the background finishes a large update without any timer', async () => {
  const { store, notifier, appLifecycle, waitForUpdate } = await startScheduler(
    createLargeState(100),
  )
  notifier.calls.length = 0
  store.dispatch(careForAllPlants, undefined)
  appLifecycle.emit(false)
  for (let index = 0; index < 1000; index++) await Promise.resolve()
  expect(notifier.calls).not.toEqual([])
  notifier.calls.length = 0
  store.tick()
  await waitForUpdate()
  expect(notifier.calls).toEqual([])
})

test('1,000 ticks of 200 plants make a call only to refill after a delivery', async () => {
  const { notifier, tickAfter } = await startScheduler(createLargeState(200))
  let deliveryCount = 0
  for (let tickIndex = 0; tickIndex < 1000; tickIndex++) {
    notifier.calls.length = 0
    await tickAfter(MINUTE_MS)
    const newDeliveryCount = notifier.getDeliveredAlerts().length - deliveryCount
    deliveryCount += newDeliveryCount
    expect(notifier.calls.length).toBeLessThanOrEqual(newDeliveryCount)
  }
  expect(deliveryCount).toBeGreaterThan(0)
  expect(deliveryCount).toBeLessThanOrEqual(6)
})

test('watering reschedules thirst and leaves missYou alone', async () => {
  const { store, notifier, findAlert, waitForUpdate } = await startScheduler()
  const previousTime = Number(findAlert('thirst')?.fireAt)
  notifier.calls.length = 0
  store.dispatch(careForPlant, { plantId: 'plant-1', care: { type: 'water' } })
  await waitForUpdate()
  expect(findAlert('thirst')?.fireAt).toBeGreaterThan(previousTime)
  expect(notifier.calls.map(({ id }) => id)).not.toContain('missYou:plant-1')
})

test('going to the background moves missYou to 48 hours later', async () => {
  const { findAlert, tickAfter, setForeground } = await startScheduler()
  await tickAfter(30 * MINUTE_MS)
  await setForeground(false)
  expect(findAlert('missYou')?.fireAt).toBe(TEST_NOW + 30 * MINUTE_MS + 2 * DAY_MS)
})

test('a failed update is retried on the next tick', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { store, notifier, findAlert, waitForUpdate, tickAfter } = await startScheduler()
  notifier.isFailing = true
  store.dispatch(renamePlant, { plantId: 'plant-1', name: 'Ivy' })
  await waitForUpdate()
  expect(warn).toHaveBeenCalledTimes(1)
  notifier.isFailing = false
  await tickAfter(MINUTE_MS)
  expect(findAlert('thirst')?.title).toBe('Ivy')
})

test('overlapping updates send each alert once', async () => {
  const { store, scheduler, notifier } = await startScheduler()
  notifier.calls.length = 0
  store.dispatch(renamePlant, { plantId: 'plant-1', name: 'Ivy' })
  await Promise.all([scheduler.flush(), scheduler.flush()])
  expect(notifier.calls).toHaveLength(notifier.getPendingAlerts().length)
})

test('a language change renames the channel and translates the alerts', async () => {
  const { store, notifier, findAlert, waitForUpdate } = await startScheduler()
  notifier.calls.length = 0
  store.dispatch(updateSettings, { language: 'de' })
  await waitForUpdate()
  const { t } = createI18n('de')
  expect(notifier.calls[0]).toEqual({ method: 'setChannelName' })
  expect(notifier.channelName).toBe(t('channelName', { ns: 'alerts' }))
  expect(findAlert('thirst')?.body).toBe(t('cheerful.alert.thirst', { ns: 'voice' }))
})

test('deleting a plant cancels its alerts', async () => {
  const { store, notifier, waitForUpdate } = await startScheduler()
  store.dispatch(deletePlant, { plantId: 'plant-1' })
  await waitForUpdate()
  expect(notifier.getPendingAlerts()).toMatchObject([{ title: 'Your shelf misses you' }])
})

test('a replaced save is forecast again, even with the same plant ids', async () => {
  const { store, findAlert, waitForUpdate } = await startScheduler()
  const state = createTestState({ plants: [createTestPlant({ moisture: 10 })] })
  store.replaceSave({ state, journal: [] })
  await waitForUpdate()
  expect(findAlert('thirst')).toBeUndefined()
})

test('a pause cancels every alert, and its end restores them', async () => {
  const { store, notifier, waitForUpdate } = await startScheduler()
  const alerts = notifier.getPendingAlerts()
  store.dispatch(startPause, { until: PAUSED_INDEFINITELY })
  await waitForUpdate()
  expect(notifier.getPendingAlerts()).toEqual([])
  store.dispatch(endPause, undefined)
  await waitForUpdate()
  expect(notifier.getPendingAlerts()).toEqual(alerts)
})

test('a restart removes alerts that are not in the plan', async () => {
  const { notifier, restart } = await startScheduler()
  const alerts = notifier.getPendingAlerts()
  const content = { title: 'Ivy', body: '', targetPlantId: null }
  await notifier.schedule('plant-9', 'bugs', TEST_NOW + HOUR_MS, content)
  await restart()
  expect(notifier.getPendingAlerts()).toEqual(alerts)
})

test('the 6-hour limit holds for an alert that was delivered while the app was closed', async () => {
  const state = createTestState({ plants: [createTestPlant({ health: 30, moisture: 0 })] })
  const { clock, findAlert, restart } = await startScheduler(state)
  const deliveredAt = Number(findAlert('health')?.fireAt)
  clock.advance(HOUR_MS)
  await restart()
  await restart()
  expect(findAlert('health')?.fireAt).toBe(deliveredAt + 6 * HOUR_MS)
})

test('the log drops deliveries after two days', async () => {
  const { keyValueStorage, clock, restart } = await startScheduler()
  clock.advance(20 * DAY_MS)
  await restart()
  expect(JSON.parse(keyValueStorage.items.get('alert-log') ?? '')).toMatchObject([
    { kind: 'missYou' },
  ])
})

test('a corrupt log does not prevent scheduling', async () => {
  const { keyValueStorage, notifier, findAlert, restart } = await startScheduler()
  keyValueStorage.items.set('alert-log', '[{"kind":')
  await notifier.cancelAll()
  await restart()
  expect(findAlert('thirst')).toBeDefined()
})

test('a device clock that is 26 days behind leaves the alerts unchanged', async () => {
  const { notifier, tickAfter, setForeground } = await startScheduler()
  notifier.calls.length = 0
  await tickAfter(-26 * DAY_MS)
  await setForeground(false)
  expect(notifier.calls).toEqual([])
})

test('alerts follow the game clock once it accepts an earlier time', async () => {
  const { clock, findAlert, tickAfter } = await startScheduler()
  const leadMs = Number(findAlert('thirst')?.fireAt) - TEST_NOW
  await tickAfter(-26 * DAY_MS)
  await tickAfter(DAY_MS)
  expect(findAlert('thirst')?.fireAt).toBe(clock.getTime() + leadMs)
})

test('quiet hours follow a time zone that changed in the background', async () => {
  const { findAlert, setForeground } = await startScheduler()
  await setForeground(false)
  setTimeZone('Asia/Tokyo')
  try {
    await setForeground(true)
    expect(findAlert('thirst')?.fireAt).toBe(Date.parse('2027-04-15T08:00+09:00'))
  } finally {
    setTimeZone('UTC')
  }
})
