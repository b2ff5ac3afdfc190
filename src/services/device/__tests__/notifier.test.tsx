import * as Notifications from 'expo-notifications'
import { Linking } from 'react-native'
import { HOUR_MS } from '@/domain/calendar'
import { deviceNotifier } from '../notifier'

// The mock has no push token function, so any use of one fails.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

const library = jest.mocked(Notifications)
const CONTENT = { title: 'Fern', body: 'Water, please', targetPlantId: 'plant-1' }

function createResponse(data: object): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse
}

beforeEach(() => {
  jest.clearAllMocks()
  library.getLastNotificationResponse.mockReturnValue(null)
})

test('an alert due in 5 hours has a DATE trigger, the channel and a stable identifier', async () => {
  const fireAt = Date.now() + 5 * HOUR_MS
  await deviceNotifier.schedule('plant-1', 'thirst', fireAt, CONTENT)
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'thirst:plant-1',
    content: {
      title: 'Fern',
      body: 'Water, please',
      sound: true,
      data: { targetPlantId: 'plant-1' },
    },
    trigger: { type: 'date', date: fireAt, channelId: 'plant-alerts' },
  })
})

test.each([-HOUR_MS, 0, 900])('a date %i ms from now is not scheduled', async (offsetMs) => {
  await deviceNotifier.schedule('plant-1', 'thirst', Date.now() + offsetMs, CONTENT)
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('cancel uses the identifier of schedule', async () => {
  await deviceNotifier.cancel('plant-1', 'thirst')
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('thirst:plant-1')
})

test('cancelAll cancels every scheduled notification', async () => {
  await deviceNotifier.cancelAll()
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1)
})

test('the channel gets the given name', async () => {
  await deviceNotifier.setChannelName('Pflanzenpost')
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('plant-alerts', {
    name: 'Pflanzenpost',
    importance: Notifications.AndroidImportance.DEFAULT,
  })
})

test.each([
  ['a grant', 'granted', true, true, 'granted'],
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android 13 with notifications disabled', 'denied', true, true, 'denied'],
])(
  'the permission response for %s is parsed',
  async (_, status, granted, canAskAgain, expected) => {
    const response = { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus
    library.getPermissionsAsync.mockResolvedValue(response)
    library.requestPermissionsAsync.mockResolvedValue(response)
    expect(await deviceNotifier.getPermission()).toBe(expected)
    expect(await deviceNotifier.requestPermission()).toBe(expected)
  },
)

test('openSystemSettings opens the app’s page in the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await deviceNotifier.openSystemSettings()
  expect(openSettings).toHaveBeenCalledTimes(1)
})

test('the tap that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ targetPlantId: 'plant-1' }))
  const listener = jest.fn()
  deviceNotifier.subscribeToTaps(listener)
  expect(listener.mock.calls).toEqual([['plant-1']])
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test('a tap on an alert without a target plant reports null', () => {
  const listener = jest.fn()
  deviceNotifier.subscribeToTaps(listener)
  library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](createResponse({}))
  expect(listener.mock.calls).toEqual([[null]])
})
