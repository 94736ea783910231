import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'
import type { NotificationPermissionsStatus } from 'expo-notifications'
import { Platform } from 'react-native'

import type { Clock, Unsubscribe } from '../services/device'
import type { NotificationPermission, Notifier, Reminder } from '../services/notifier'
import type { Timestamp } from '../time/localDate'

const CHANNEL_ID = 'reminders'
// iOS rounds a trigger down to whole seconds and rejects one that is not in the future.
const MIN_DELAY_MS = 1000

export function createNativeNotifier(clock: Clock): Notifier {
  let shouldRestoreAlarms = Platform.OS === 'android'

  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  async function schedule(id: string, at: Timestamp, title: string, body: string): Promise<void> {
    if (at - clock.now() <= MIN_DELAY_MS) {
      await cancelScheduledNotificationAsync(id)
      return
    }
    await createChannel()
    await scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger back as an interval, so `at` is stored with the content.
      content: { title, body, data: { at } },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    })
  }

  async function listScheduled(): Promise<Reminder[]> {
    // A force stop cancels Android's alarms, but expo-notifications still lists them as pending.
    if (shouldRestoreAlarms) {
      const notifications = (await readPendingNotifications()).filter(({ at }) => at > clock.now())
      await Promise.all(
        notifications.map(({ id, at, title, body }) => schedule(id, at, title, body)),
      )
      shouldRestoreAlarms = false
    }
    return readPendingNotifications()
  }

  return {
    schedule,
    cancel: (id) => cancelScheduledNotificationAsync(id),
    listScheduled,
    permission: async () => toPermission(await getPermissionsAsync()),
    requestPermission,
    subscribeToTaps,
  }
}

/** Idempotent. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Study reminders',
    description: 'Revisions that are due and tasks that are coming up',
    importance: AndroidImportance.HIGH,
  })
}

async function readPendingNotifications(): Promise<Reminder[]> {
  const requests = await getAllScheduledNotificationsAsync()
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    at: Number(content.data?.at),
    title: content.title ?? '',
    body: content.body ?? '',
  }))
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannel()
  return toPermission(await requestPermissionsAsync())
}

function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.granted) return 'granted'
  // `status` is `denied` on a new Android install, before any prompt.
  return response.canAskAgain ? 'undetermined' : 'denied'
}

function subscribeToTaps(listener: (id: string) => void): Unsubscribe {
  // The native module stores every tap, the launching one included, before it emits an event.
  // Reading and clearing that value reports each tap once.
  function reportStoredTap(): void {
    const response = getLastNotificationResponse()
    if (!response) return
    clearLastNotificationResponse()
    listener(response.notification.request.identifier)
  }

  const subscription = addNotificationResponseReceivedListener(reportStoredTap)
  reportStoredTap()
  return () => subscription.remove()
}
