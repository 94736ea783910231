import { noop } from 'es-toolkit'
import { setImmediate } from 'node:timers/promises'
import { onTestFinished, vi } from 'vitest'

import { createAppInstance } from '../../src/state/app'
import { closeApp, restoreSignIn } from '../../src/state/authActions'
import { createDeviceFromServices } from './testDevice'
import type { TestDevice } from './testDevice'
import { createTestServices } from './testServices'
import type { TestServiceOptions, TestServices } from './testServices'

// Unlike `createDevice`, each `start*` function closes its app at the end of the Vitest test.

export async function startDeviceFromServices(services: TestServices) {
  const device = await createDeviceFromServices(services)
  onTestFinished(device.close)
  return device
}

export function startDevice(options?: TestServiceOptions) {
  return startDeviceFromServices(createTestServices(options))
}

export async function restartDevice(device: TestDevice) {
  await device.close()
  return startDeviceFromServices(device.services)
}

/** Starts the app, and neither signs in nor waits for a sync. */
export async function startAppWithoutSignIn(services: TestServices) {
  const app = createAppInstance(services)
  onTestFinished(() => closeApp(app))
  await restoreSignIn(app)
  return app
}

/** Lets all work finish that needs no timer. The in-memory server and sql.js need none. */
export function flushPromises() {
  return setImmediate()
}

export async function reconnectDevice(device: TestDevice) {
  device.services.network.setOnline(true)
  await device.syncNow()
}

/** Afterwards each device has the changes of all the others. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await reconnectDevice(device)
  for (const device of devices) await device.syncNow()
}

export function muteConsole(method: 'error' | 'warn') {
  const spy = vi.spyOn(console, method).mockImplementation(noop)
  onTestFinished(() => spy.mockRestore())
  return spy
}
