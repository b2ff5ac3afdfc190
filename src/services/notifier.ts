import type { AlertKind } from '@/domain/alerts/alert'

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface AlertContent {
  title: string
  body: string
  /** The plant that a tap opens. Null opens the Shelf. */
  targetPlantId: string | null
}

/** Local notifications. `plantId` and `type` identify one; `plantId` is null if no plant speaks. */
export interface Notifier {
  /** Replaces the pending alert with the same `plantId` and `type`. Ignores a past `fireAt`. */
  schedule(
    plantId: string | null,
    type: AlertKind,
    fireAt: number,
    content: AlertContent,
  ): Promise<void>
  cancel(plantId: string | null, type: AlertKind): Promise<void>
  cancelAll(): Promise<void>
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSystemSettings(): Promise<void>
  /** Creates or renames the Android channel. It must precede `requestPermission` and `schedule`. */
  setChannelName(name: string): Promise<void>
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (targetPlantId: string | null) => void): () => void
}
