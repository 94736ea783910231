import Constants from 'expo-constants'
import { Linking, Platform } from 'react-native'

import type { Clock } from '../services/device'
import type { Services } from '../services/services'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { emptyAdSlot } from './emptyAdSlot'
import { IosDateTimePicker } from './IosDateTimePicker'
import { nativeAppearance } from './nativeAppearance'
import { nativeDatabaseFiles } from './nativeDatabaseFiles'
import { nativeFileExporter } from './nativeFileExporter'
import { createNativeGoogleSignIn } from './nativeGoogleSignIn'
import { nativeLifecycle } from './nativeLifecycle'
import { nativeNetwork } from './nativeNetwork'
import { createNativeNotifier } from './nativeNotifier'
import { nativePhotoPicker } from './nativePhotoPicker'
import { nativeRandom } from './nativeRandom'
import { nativeSecureStorage } from './nativeSecureStorage'
import { unavailableBilling } from './unavailableBilling'

const systemClock: Clock = { now: () => Date.now() }

export function createNativeServices(apiUrl: string): Services {
  const origin = apiUrl.replace(/\/+$/, '')
  return {
    apiUrl: origin,
    appVersion: Constants.expoConfig?.version ?? '',
    adSlot: emptyAdSlot,
    appearance: nativeAppearance,
    billing: unavailableBilling,
    clock: systemClock,
    databaseFiles: nativeDatabaseFiles,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    fileExporter: nativeFileExporter,
    googleSignIn: createNativeGoogleSignIn(origin, nativeNetwork),
    lifecycle: nativeLifecycle,
    network: nativeNetwork,
    notifier: createNativeNotifier(systemClock),
    photoPicker: nativePhotoPicker,
    random: nativeRandom,
    secureStorage: nativeSecureStorage,
    openSystemSettings: () => Linking.openSettings(),
  }
}
