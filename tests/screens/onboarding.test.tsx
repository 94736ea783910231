import { screen } from '@testing-library/react-native'

import { allowConsoleMessage } from '../support/consoleGuard'
import {
  getButton,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions'
import { renderApp } from '../support/renderApp'
import { createTestServices } from '../support/testServices'
import type { TestServices } from '../support/testServices'

let services: TestServices

beforeEach(async () => {
  services = createTestServices()
  services.notifier.currentPermission = 'undetermined'
  await renderApp(services)
  await pressButton('Continue with Google')
})

it('saves the class, the exam date and the daily goal', async () => {
  await pressControl('radio', 'Class 11')
  await pickDateTime('Exam date', '2028-05-14T12:00')
  await typeText('Daily goal', ' 270 ')

  await pressButton('Save and start')

  await pressButton('Settings')
  expect(getButton('Class · Class 11')).toBeOnTheScreen()
  expect(getButton('Exam date · 14 May 2028')).toBeOnTheScreen()
  expect(getButton('Daily goal · 4 h 30 min')).toBeOnTheScreen()
})

it('keeps a picked exam date when the class changes', async () => {
  await pickDateTime('Exam date', '2027-06-06T12:00')

  await pressControl('radio', 'Class 11')

  expect(getButton('Exam date, Sunday 6 June 2027')).toBeOnTheScreen()
})

it('refuses a past exam date', async () => {
  await pickDateTime('Exam date', '2027-01-08T12:00')

  await pressButton('Save and start')

  expect(screen.getByRole('alert', { name: /Pick an exam date after today/ })).toBeOnTheScreen()
})

it.each(['29', '961'])('refuses a goal of %s minutes and keeps what was typed', async (text) => {
  await typeText('Daily goal', text)

  await pressButton('Save and start')

  expect(screen.getByRole('alert', { name: /between 30 and 960 minutes/ })).toBeOnTheScreen()
  expect(screen.getByLabelText('Daily goal')).toHaveDisplayValue(text)
})

it('asks for notification permission only after saving', async () => {
  expect(services.notifier.promptCount).toBe(0)

  await pressButton('Save and start')

  expect(services.notifier.promptCount).toBe(1)
})

it('says so when the answers cannot be saved', async () => {
  allowConsoleMessage(/disk is full/)
  services.databaseFiles.isDiskFull = true

  await pressButton('Save and start')

  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen()
})

it('returns to Welcome on Sign out', async () => {
  await pressButton('Sign out')

  expect(getButton('Continue with Google')).toBeOnTheScreen()
})
