import { getAlertId, getSpeakerId, type PlannedAlert } from '@/domain/alerts/alert'
import { DAY_MS } from '@/domain/calendar'
import type { AlertContent } from '@/services/notifier'
import type { Services } from '@/services/services'
import { readAlertLog, writeAlertLog } from './alert-log'

/** Covers the 6-hour limit, and the current day in any time zone. */
const DELIVERY_RETENTION_MS = 2 * DAY_MS

export interface AlertRequest {
  alert: PlannedAlert
  content: AlertContent
}

/** Tracks what the device holds and has delivered. Its calls must not overlap. */
export interface DeviceAlerts {
  /** Records the alerts due by `now` as delivered, and returns them. */
  collectDeliveries(now: number): PlannedAlert[]
  getDeliveredAlerts(): readonly PlannedAlert[]
  /** Sends the differences from `requests`. After a rejection, the next call sends the rest. */
  applyRequests(requests: readonly AlertRequest[]): Promise<void>
}

function getRequestId({ alert }: AlertRequest): string {
  return getAlertId(getSpeakerId(alert), alert.kind)
}

function isSameNotification(first: AlertRequest, second: AlertRequest): boolean {
  return (
    first.alert.fireAt === second.alert.fireAt &&
    first.content.title === second.content.title &&
    first.content.body === second.content.body
  )
}

export async function openDeviceAlerts({
  notifier,
  keyValueStorage,
  clock,
}: Pick<Services, 'notifier' | 'keyValueStorage' | 'clock'>): Promise<DeviceAlerts> {
  const pendingRequests = new Map<string, AlertRequest>()
  let deliveredAlerts = (await readAlertLog(keyValueStorage)).filter(
    ({ fireAt }) => fireAt <= clock.getTime(),
  )
  let isReconciled = false
  let isLogStale = true

  async function sendDifferences(requests: readonly AlertRequest[]): Promise<void> {
    // A force stop on Android removes the alarms but leaves them in the library's list of pending
    // notifications. That list is therefore unreliable, and each launch replaces the whole set.
    if (!isReconciled) await notifier.cancelAll()
    isReconciled = true

    // Cancelling first keeps the device within the pending cap throughout the update.
    const requestsById = new Map(requests.map((request) => [getRequestId(request), request]))
    for (const [id, { alert }] of pendingRequests) {
      // An alert that came due during this update is left for `collectDeliveries`.
      if (requestsById.has(id) || alert.fireAt <= clock.getTime()) continue
      await notifier.cancel(getSpeakerId(alert), alert.kind)
      pendingRequests.delete(id)
      isLogStale = true
    }

    const errors: unknown[] = []
    for (const [id, request] of requestsById) {
      const { alert, content } = request
      const pendingRequest = pendingRequests.get(id)
      const isUnchanged = pendingRequest && isSameNotification(pendingRequest, request)
      try {
        if (!isUnchanged)
          await notifier.schedule(getSpeakerId(alert), alert.kind, alert.fireAt, content)
        pendingRequests.set(id, request)
        isLogStale ||= !isUnchanged || (alert !== pendingRequest.alert && alert.plantIds.length > 1)
      } catch (error) {
        errors.push(error)
      }
    }
    if (errors.length > 0) throw errors[0]
  }

  async function saveLog(): Promise<void> {
    if (!isLogStale || !isReconciled) return
    const pendingAlerts = [...pendingRequests.values()].map(({ alert }) => alert)
    await writeAlertLog(keyValueStorage, [...deliveredAlerts, ...pendingAlerts])
    isLogStale = false
  }

  return {
    getDeliveredAlerts: () => deliveredAlerts,
    applyRequests: (requests) => sendDifferences(requests).finally(saveLog),

    collectDeliveries(now): PlannedAlert[] {
      const dueAlerts: PlannedAlert[] = []
      for (const [id, { alert }] of pendingRequests) {
        if (alert.fireAt > now) continue
        pendingRequests.delete(id)
        dueAlerts.push(alert)
      }
      // An entry is later than `now` only after the game clock was rewound.
      deliveredAlerts = [...deliveredAlerts, ...dueAlerts].filter(
        ({ fireAt }) => fireAt <= now && now - fireAt < DELIVERY_RETENTION_MS,
      )
      return dueAlerts
    },
  }
}
