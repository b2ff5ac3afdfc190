import { type AlertKind, getAlertId } from '@/domain/alerts/alert'
import type { AlertContent, NotificationPermission, Notifier } from '@/services/notifier'
import type { Clock } from '@/services/services'

export interface FakeAlert extends AlertContent {
  plantId: string | null
  type: AlertKind
  fireAt: number
}

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission
  /** The player's answer to the system prompt. */
  promptAnswer: NotificationPermission
  /** While true, `schedule`, `cancel` and `cancelAll` reject. */
  isFailing: boolean
  channelName: string | null
  /** Each call except `getPermission` and `subscribeToTaps`. Set `length = 0` to reset it. */
  calls: { method: keyof Notifier; id?: string }[]
  peakPendingCount: number
  /** Soonest first. */
  getPendingAlerts(): FakeAlert[]
  /** The alerts whose time the clock has reached, oldest first. */
  getDeliveredAlerts(): FakeAlert[]
  /** Without a subscriber, this is the tap that launches the app. */
  tapAlert(alert: Pick<AlertContent, 'targetPlantId'>): void
}

export function createFakeNotifier(
  clock: Clock,
  permission: NotificationPermission = 'granted',
): FakeNotifier {
  const pendingAlerts = new Map<string, FakeAlert>()
  const deliveredAlerts: FakeAlert[] = []
  let tapListener: ((targetPlantId: string | null) => void) | undefined
  let launchTap: Pick<AlertContent, 'targetPlantId'> | undefined

  function deliverDueAlerts(): void {
    const now = clock.getTime()
    for (const [id, alert] of pendingAlerts) {
      if (alert.fireAt > now) continue
      pendingAlerts.delete(id)
      deliveredAlerts.push(alert)
    }
  }

  function listAlerts(getAlerts: () => Iterable<FakeAlert>): FakeAlert[] {
    deliverDueAlerts()
    return [...getAlerts()].sort((first, second) => first.fireAt - second.fireAt)
  }

  function recordWrite(method: keyof Notifier, id?: string): void {
    deliverDueAlerts()
    notifier.calls.push({ method, id })
    if (notifier.isFailing) throw new Error(`${method} failed because isFailing is true`)
  }

  const notifier: FakeNotifier = {
    permission,
    promptAnswer: 'granted',
    isFailing: false,
    channelName: null,
    calls: [],
    peakPendingCount: 0,
    getPendingAlerts: () => listAlerts(() => pendingAlerts.values()),
    getDeliveredAlerts: () => listAlerts(() => deliveredAlerts),
    getPermission: async () => notifier.permission,

    async schedule(plantId, type, fireAt, content): Promise<void> {
      const id = getAlertId(plantId, type)
      recordWrite('schedule', id)
      if (notifier.permission !== 'granted' || fireAt <= clock.getTime()) return
      pendingAlerts.set(id, { plantId, type, fireAt, ...content })
      notifier.peakPendingCount = Math.max(notifier.peakPendingCount, pendingAlerts.size)
    },

    async cancel(plantId, type): Promise<void> {
      const id = getAlertId(plantId, type)
      recordWrite('cancel', id)
      pendingAlerts.delete(id)
    },

    async cancelAll(): Promise<void> {
      recordWrite('cancelAll')
      pendingAlerts.clear()
    },

    async requestPermission(): Promise<NotificationPermission> {
      notifier.calls.push({ method: 'requestPermission' })
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer
      return notifier.permission
    },

    async openSystemSettings(): Promise<void> {
      notifier.calls.push({ method: 'openSystemSettings' })
    },

    async setChannelName(name): Promise<void> {
      notifier.calls.push({ method: 'setChannelName' })
      notifier.channelName = name
    },

    subscribeToTaps(listener): () => void {
      tapListener = listener
      if (launchTap) listener(launchTap.targetPlantId)
      launchTap = undefined
      return () => {
        tapListener = undefined
      }
    },

    tapAlert(alert): void {
      if (tapListener) tapListener(alert.targetPlantId)
      else launchTap = alert
    },
  }
  return notifier
}
