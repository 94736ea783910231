import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { createElement, Fragment } from 'react'
import { Platform } from 'react-native'

import { App } from '../App'
import { createNativeServices } from '../src/native/createNativeServices'
import type { Services } from '../src/services/services'
import { AccountChooser } from './AccountChooser'
import { createBrowserServices } from './browser/createBrowserServices'
import { createDevSignIn } from './devSignIn'
import { createFakeAdSlot } from './fakes/fakeAdSlot'
import { createFakeBilling } from './fakes/fakeBilling'
import { createMovableClock } from './movableClock'

const serverHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${serverHost}:4000`

const platformServices =
  Platform.OS === 'web' ? createBrowserServices(apiUrl) : createNativeServices(apiUrl)
const services: Services = {
  ...platformServices,
  ...createMovableClock(platformServices.lifecycle),
  adSlot: createFakeAdSlot(),
  billing: createFakeBilling(platformServices),
  googleSignIn: createDevSignIn(platformServices),
}

// For the JavaScript console, as in `smaran.clock.advanceDays(1)`.
Object.assign(globalThis, { smaran: services })

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(AccountChooser)),
)
