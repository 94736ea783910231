import { invariant } from 'es-toolkit'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from './App'
import { createNativeServices } from './src/native/createNativeServices'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
invariant(apiUrl, "EXPO_PUBLIC_API_URL must be set to the server's HTTPS origin at build time")

const services = createNativeServices(apiUrl)

registerRootComponent(() => createElement(App, { services }))
