import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createNativeNotifier } from './nativeNotifier'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const NOW = Date.parse('2027-01-09T10:00:00+05:30')
const EVENING = Date.parse('2027-01-09T20:00:00+05:30')
const expo = jest.mocked(Notifications)
let notifier

beforeEach(() => {
  jest.resetAllMocks()
  const requestById = new Map()
  expo.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestById.set(request.identifier, request),
  )
  expo.cancelScheduledNotificationAsync.mockImplementation(async (id) => requestById.delete(id))
  expo.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requestById.values()])
  expo.clearLastNotificationResponse.mockImplementation(() =>
    expo.getLastNotificationResponse.mockReturnValue(null),
  )
  notifier = createNativeNotifier({ now: () => NOW })
})

describe('scheduling', () => {
  beforeEach(() => notifier.schedule('daily', EVENING, 'Time to revise', '8 revisions are due'))

  it('lists exactly what was scheduled', async () => {
    expect(await notifier.listScheduled()).toEqual([
      { id: 'daily', at: EVENING, title: 'Time to revise', body: '8 revisions are due' },
    ])
  })

  it('uses a date trigger on the reminders channel', () => {
    const [request] = expo.scheduleNotificationAsync.mock.lastCall

    expect(request.trigger).toEqual({ type: 'date', date: EVENING, channelId: 'reminders' })
  })

  it('cancels by id', async () => {
    await notifier.cancel('daily')

    expect(await notifier.listScheduled()).toEqual([])
  })

  it('drops a notification whose time is not in the future', async () => {
    await notifier.schedule('daily', NOW, 'Time to revise', '8 revisions are due')

    expect(await notifier.listScheduled()).toEqual([])
  })

  it('shows a banner while the app is in the foreground', async () => {
    const [handler] = expo.setNotificationHandler.mock.lastCall

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true })
  })

  if (Platform.OS === 'android') {
    it('creates the reminders channel', () => {
      expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', expect.anything())
    })

    it('restores the alarms of pending notifications once per launch', async () => {
      expo.scheduleNotificationAsync.mockClear()
      const relaunchedNotifier = createNativeNotifier({ now: () => NOW })

      await relaunchedNotifier.listScheduled()
      await relaunchedNotifier.listScheduled()

      expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
    })
  }
})

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    expo.getPermissionsAsync.mockResolvedValue(response)

    expect(await notifier.permission()).toBe(expectedPermission)
  })

  it('returns the answer to the prompt', async () => {
    expo.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true })

    expect(await notifier.requestPermission()).toBe('granted')
  })
})

describe('taps', () => {
  const listener = jest.fn()

  function storeTap(identifier) {
    expo.getLastNotificationResponse.mockReturnValue({ notification: { request: { identifier } } })
  }

  function emitTapEvent() {
    const [eventListener] = expo.addNotificationResponseReceivedListener.mock.lastCall
    eventListener()
  }

  it('reports the tap that launched the app', () => {
    storeTap('daily')

    notifier.subscribeToTaps(listener)

    expect(listener.mock.calls).toEqual([['daily']])
  })

  it('reports a tap while the app runs', () => {
    notifier.subscribeToTaps(listener)

    storeTap('task')
    emitTapEvent()

    expect(listener.mock.calls).toEqual([['task']])
  })

  it('reports the launching tap once when its event arrives late', () => {
    storeTap('daily')
    notifier.subscribeToTaps(listener)

    emitTapEvent()

    expect(listener).toHaveBeenCalledTimes(1)
  })
})
