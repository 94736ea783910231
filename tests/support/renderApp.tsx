import { render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import initSqlJs from 'sql.js'

import { App } from '../../App'
import { DateTimePickerContext } from '../../src/ui/fields/dateTimePickerContext'
import { advanceTimers } from './interactions'
import { createDeviceFromServices } from './testDevice'
import type { TestDevice } from './testDevice'
import { createTestServices } from './testServices'
import type { TestServiceOptions, TestServices } from './testServices'

export interface RenderOptions extends TestServiceOptions {
  /** Records what the student did before this launch. */
  arrange?(device: TestDevice): unknown
}

export async function renderApp(services: TestServices) {
  // SQLite loads in real time, which fake timers cannot advance.
  await initSqlJs()
  await render(<App services={{ ...services, DateTimePicker: FakeDateTimePicker }} />)
  // Reminders are first reconciled half a second after launch.
  await advanceTimers(500)
  return services
}

/** Launches the app on Home, for a signed-in and onboarded student. */
export async function renderSignedInApp({ arrange, ...options }: RenderOptions = {}) {
  const services = createTestServices(options)
  const device = await createDeviceFromServices(services)
  await arrange?.(device)
  await device.close()

  await renderApp(services)
  await screen.findByRole('tab', { name: 'Home' })
  return services
}

/** Closes the app and launches it again on the same phone. */
export async function restartApp(services: TestServices) {
  await screen.unmount()
  await renderApp(services)
}

/** Renders one presentational component, without an account or navigation. */
export async function renderComponent(element: ReactElement) {
  await render(
    <DateTimePickerContext value={{ DateTimePicker: FakeDateTimePicker }}>
      {element}
    </DateTimePickerContext>,
  )
}

function FakeDateTimePicker({ label }) {
  return <View accessible aria-label={`${label} picker`} />
}
