import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { Linking } from 'react-native'
import { getAlertId } from '@/domain/alerts/alert'
import type { NotificationPermission, Notifier } from '../notifier'

const CHANNEL_ID = 'plant-alerts'
/** iOS truncates the date to a whole second and rejects an interval that is not positive. */
const MIN_LEAD_MS = 2000

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function parsePermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') return 'granted'
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied'
}

export const deviceNotifier: Notifier = {
  async schedule(plantId, type, fireAt, { title, body, targetPlantId }): Promise<void> {
    if (fireAt < Date.now() + MIN_LEAD_MS) return
    await scheduleNotificationAsync({
      identifier: getAlertId(plantId, type),
      content: { title, body, sound: true, data: targetPlantId === null ? {} : { targetPlantId } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    })
  },

  cancel: (plantId, type) => cancelScheduledNotificationAsync(getAlertId(plantId, type)),
  cancelAll: cancelAllScheduledNotificationsAsync,
  getPermission: async () => parsePermission(await getPermissionsAsync()),
  requestPermission: async () => parsePermission(await requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),

  async setChannelName(name): Promise<void> {
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT })
  },

  subscribeToTaps(listener): () => void {
    function reportTap(response: NotificationResponse): void {
      // The library retains the last response, which the next subscription would report again.
      clearLastNotificationResponse()
      const targetPlantId = response.notification.request.content.data?.targetPlantId
      listener(typeof targetPlantId === 'string' ? targetPlantId : null)
    }
    const subscription = addNotificationResponseReceivedListener(reportTap)
    const launchResponse = getLastNotificationResponse()
    if (launchResponse) reportTap(launchResponse)
    return () => subscription.remove()
  },
}
