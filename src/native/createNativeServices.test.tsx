import { Linking, Platform } from 'react-native'

import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { createNativeServices } from './createNativeServices'
import { IosDateTimePicker } from './IosDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))
jest.mock('expo-image-manipulator', () => ({}))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('expo-sqlite', () => ({}))

const services = createNativeServices('https://api.example.test/')

it('removes a trailing slash from apiUrl', () => {
  expect(services.apiUrl).toBe('https://api.example.test')
})

it('reads the version from the app configuration', () => {
  expect(services.appVersion).toBe('1.2.3')
})

it('opens the system settings', async () => {
  await services.openSystemSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

it('uses the date and time picker of the platform', () => {
  expect(services.DateTimePicker).toBe(
    Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
  )
})
