import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
} from '@testing-library/react-native'
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native'

import type { TestServices } from './testServices'

// Longer than the exit animation of a sheet.
const ANIMATION_WAIT_MS = 300

type Name = string | RegExp

export function getButton(name: Name) {
  return screen.getByRole('button', { name })
}

export function getCheckbox(name: Name) {
  return screen.getByRole('checkbox', { name })
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name })
}

/** What the screen reader has been asked to speak in this test. */
export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()
}

export async function pressButton(name: Name) {
  await pressControl('button', name)
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: Name) {
  await userEvent.press(screen.getByRole(role, { name }))
  await advanceTimers(ANIMATION_WAIT_MS)
}

/** Both taps arrive before the screen has rendered the result of the first. */
export async function doubleTapButton(name: Name) {
  const { onClick } = getButton(name).props
  await act(() => {
    onClick({})
    onClick({})
  })
  await advanceTimers(ANIMATION_WAIT_MS)
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
}

/** Opens the picker of the field with `label` and picks a local date and time. */
export async function pickDateTime(label: string, dateTime: string) {
  await pressButton(new RegExp(`^${label},`))
  await fireEvent(screen.getByLabelText(`${label} picker`), 'change', new Date(dateTime))
}

/** Android sends Back to an open modal, and otherwise to the app. */
export async function pressSystemBack() {
  const modal = screen.container.queryAll(({ type }) => type === 'Modal').at(-1)
  if (modal) await fireEvent(modal, 'requestClose')
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await advanceTimers(ANIMATION_WAIT_MS)
}

export async function triggerAccessibilityAction(buttonName: Name, actionName: string) {
  await userEvent.accessibilityAction(getButton(buttonName), actionName)
  await advanceTimers(ANIMATION_WAIT_MS)
}

export async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(
    (element) => element.props.refreshControl && !isHiddenFromAccessibility(element),
  )
  await userEvent.pullToRefresh(scrollView)
  await advanceTimers(ANIMATION_WAIT_MS)
}

/** Runs something that happens outside the screens, and lets them show the result. */
export async function runAndSettle(callback: () => unknown) {
  await act(async () => callback())
  await advanceTimers(ANIMATION_WAIT_MS)
}

export async function setOnline({ network }: TestServices, isOnline: boolean) {
  await runAndSettle(() => network.setOnline(isOnline))
}

/** Returns to the app at a later time. */
export async function resumeApp(services: TestServices, date: string, time?: string) {
  services.clock.setTime(date, time)
  await runAndSettle(() => services.lifecycle.emit(true))
}

export async function advanceTimers(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}
