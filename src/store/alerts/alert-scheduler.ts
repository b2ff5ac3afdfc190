import type { i18n as I18n } from 'i18next'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { getSpeakerId, type PlannedAlert } from '@/domain/alerts/alert'
import { planAlerts, updatePlanCache } from '@/domain/alerts/plan-alerts'
import { createPlanCache, invalidateEditedPlants } from '@/domain/alerts/plan-cache'
import { DAY_MS } from '@/domain/calendar'
import { createI18n } from '@/i18n/create-i18n'
import type { NotificationPermission } from '@/services/notifier'
import type { Services } from '@/services/services'
import type { GameSnapshot, GameStore } from '../game-store'
import { createAlertContent } from './alert-content'
import { type AlertRequest, type DeviceAlerts, openDeviceAlerts } from './device-alerts'

/** A session this long counts as opening the app again, so that `missYou` never fires in it. */
const MAX_SESSION_MS = DAY_MS
/** The number of forecasts that fits in a frame. */
const PLANTS_PER_SLICE = 10

type SchedulerServices = Pick<Services, 'notifier' | 'keyValueStorage' | 'clock' | 'appLifecycle'>

export interface AlertScheduler {
  /** Null until the device has answered. */
  permissionStore: StoreApi<NotificationPermission | null>
  /** Follows the store and the app's lifecycle. Returns the function that stops it. */
  start(): () => void
  /** Updates the device now. It never rejects: the next tick retries whatever failed. */
  flush(): Promise<void>
  /** Shows the system prompt, and then updates the device. It never rejects. */
  requestPermission(): Promise<void>
}

export function createAlertScheduler(
  store: GameStore,
  services: SchedulerServices,
): AlertScheduler {
  const { notifier, clock, appLifecycle } = services
  const permissionStore = createStore<NotificationPermission | null>(() => null)
  let isStarted = false
  let isPermissionStale = true
  let cache = createPlanCache()
  let deviceAlerts: DeviceAlerts | undefined
  let text: { i18n: I18n; requests: WeakMap<PlannedAlert, AlertRequest> } | undefined
  let lastOpenedAt = getNow()
  let lastUpdate = Promise.resolve()
  let updateTimeout: ReturnType<typeof setTimeout> | undefined

  /** While the device clock is behind, the game resumes only when that clock reaches game time. */
  function getNow(): number {
    return Math.max(clock.getTime(), store.getState().game.clock.now)
  }

  /** Loads the player's language and names the Android channel in it. */
  async function prepareText(): Promise<NonNullable<typeof text>> {
    const { language } = store.getState().game.settings
    if (text?.i18n.language === language) return text
    const i18n = createI18n(language)
    await notifier.setChannelName(i18n.t('channelName', { ns: 'alerts' }))
    text = { i18n, requests: new WeakMap() }
    return text
  }

  /** With more than `maxPlantCount` plants to plan, it continues after a timeout. */
  async function updateDevice(maxPlantCount: number): Promise<void> {
    if (isPermissionStale) {
      permissionStore.setState(await notifier.getPermission())
      isPermissionStale = false
    }
    deviceAlerts ??= await openDeviceAlerts(services)
    const { i18n, requests } = await prepareText()

    const { game } = store.getState()
    const now = getNow()
    if (now < lastOpenedAt || now - lastOpenedAt >= MAX_SESSION_MS) lastOpenedAt = now
    for (const { plantIds } of deviceAlerts.collectDeliveries(now)) {
      for (const plantId of plantIds) cache.stalePlantIds.add(plantId)
    }
    const context = { now, lastOpenedAt, deliveredAlerts: deviceAlerts.getDeliveredAlerts() }
    const isGranted = permissionStore.getState() === 'granted'
    if (isGranted && !updatePlanCache(game, context, cache, maxPlantCount)) return scheduleUpdate()
    const alerts = isGranted ? planAlerts(game, context, cache) : []

    await deviceAlerts.applyRequests(
      alerts.map((alert) => {
        const request = requests.get(alert) ?? {
          alert,
          content: createAlertContent(alert, game.plants.get(getSpeakerId(alert) ?? ''), i18n),
        }
        requests.set(alert, request)
        return request
      }),
    )
  }

  function enqueueUpdate(maxPlantCount: number): Promise<void> {
    cancelScheduledUpdate()
    lastUpdate = lastUpdate.then(() => updateDevice(maxPlantCount)).catch(console.warn)
    return lastUpdate
  }

  function flush(): Promise<void> {
    return enqueueUpdate(Number.POSITIVE_INFINITY)
  }

  /** The timeout lets the screen answer taps before and between slices of planning. */
  function scheduleUpdate(): void {
    if (isStarted) updateTimeout ??= setTimeout(() => enqueueUpdate(PLANTS_PER_SLICE), 0)
  }

  function cancelScheduledUpdate(): void {
    clearTimeout(updateTimeout)
    updateTimeout = undefined
  }

  function handleStoreChange(snapshot: GameSnapshot, previous: GameSnapshot): void {
    if (snapshot.game === previous.game) return
    if (snapshot.game.clock.now < previous.game.clock.now) cache = createPlanCache()
    if (snapshot.editCount !== previous.editCount) {
      invalidateEditedPlants(cache, previous.game, snapshot.game)
    }
    scheduleUpdate()
  }

  /** Timers do not run in the background, so leaving finishes the whole update at once. */
  function handleLifecycleChange(isForeground: boolean): void {
    lastOpenedAt = getNow()
    isPermissionStale ||= isForeground
    if (isForeground) enqueueUpdate(PLANTS_PER_SLICE)
    else flush()
  }

  return {
    permissionStore,
    flush,

    start(): () => void {
      cache = createPlanCache()
      const unsubscribeFromStore = store.subscribe(handleStoreChange)
      const unsubscribeFromLifecycle = appLifecycle.subscribe(handleLifecycleChange)
      isStarted = true
      enqueueUpdate(PLANTS_PER_SLICE)
      return () => {
        isStarted = false
        cancelScheduledUpdate()
        unsubscribeFromStore()
        unsubscribeFromLifecycle()
      }
    },

    async requestPermission(): Promise<void> {
      await prepareText()
        .then(() => notifier.requestPermission())
        .then((permission) => permissionStore.setState(permission), console.warn)
      await enqueueUpdate(PLANTS_PER_SLICE)
    },
  }
}
