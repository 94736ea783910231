import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { App } from '../../App'
import { openDevice } from './testDevice'
import type { TestDevice } from './testDevice'
import { createTestServices } from './testServices'
import type { TestServiceOptions, TestServices } from './testServices'

interface RenderOptions extends TestServiceOptions {
  /** Records what the student did before this launch. */
  arrange?(device: TestDevice): unknown
}

export function renderApp(services: TestServices) {
  return render(<App services={{ ...services, DateTimePicker: FakeDateTimePicker }} />)
}

/** Launches the app on Home, for a signed-in and onboarded student. */
export async function renderSignedInApp({ arrange, ...options }: RenderOptions = {}) {
  const services = createTestServices(options)
  const device = await openDevice(services)
  await arrange?.(device)
  await device.close()

  await renderApp(services)
  await screen.findByRole('tab', { name: 'Home' })
  return services
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name)
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await fireEvent.press(await screen.findByRole(role, { name }))
  await advanceTimers(300)
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Opens the picker of the field with `label` and picks a local date and time. */
export async function pickDateTime(label: string, dateTime: string) {
  await pressButton(new RegExp(`^${label},`))
  await fireEvent(screen.getByLabelText(`${label} picker`), 'change', new Date(dateTime))
}

/** Returns to the app at a later time. */
export async function resumeApp(services: TestServices, date: string, time?: string) {
  services.clock.setTime(date, time)
  await act(() => services.lifecycle.emit(true))
}

export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

function FakeDateTimePicker({ label }) {
  return <View accessible aria-label={`${label} picker`} />
}
