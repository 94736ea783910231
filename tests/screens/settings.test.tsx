import { fireEvent, screen } from '@testing-library/react-native'
import { openBrowserAsync } from 'expo-web-browser'

import { DARK_THEME } from '../../src/theme/themes'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  getButton,
  getHeading,
  pickDateTime,
  pressButton,
  pressControl,
  resumeApp,
  setOnline,
  typeText,
} from '../support/interactions'
import { makeRouteUnreachable } from '../support/networkFaults'
import { renderSignedInApp } from '../support/renderApp'
import type { TestServices } from '../support/testServices'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }))

let services: TestServices

beforeEach(async () => {
  services = await renderSignedInApp()
  await pressButton('Settings')
})

it('applies the dark theme', async () => {
  await pressControl('radio', 'Dark')

  expect(getHeading('Settings')).toHaveStyle({ color: DARK_THEME.colors.text })
})

it('changes the class', async () => {
  await pressButton(/^Class/)
  await pressControl('radio', 'Class 11')

  expect(getButton('Class · Class 11')).toBeOnTheScreen()
})

it('changes the countdown on Home with the exam date', async () => {
  await pressButton(/^Exam date/)
  await pickDateTime('Exam date', '2027-05-09T12:00')
  await pressButton('Save')

  await pressButton('Back')

  expect(getButton(/120 days to go/)).toBeOnTheScreen()
})

it('steps the daily goal, and the default revision limit with it', async () => {
  await pressButton(/^Daily goal/)
  await pressButton('30 minutes more')
  await pressButton('Save')

  expect(getButton('Daily goal · 6 h 30 min')).toBeOnTheScreen()
  expect(getButton('Daily revision limit · 3 h 15 min')).toBeOnTheScreen()
})

describe('a custom revision limit', () => {
  beforeEach(async () => {
    await pressButton(/^Daily revision limit/)
    await pressControl('radio', '1 h')
    await pressButton('Save')
    await pressButton(/^Daily goal/)
    await pressControl('radio', '8 h')
    await pressButton('Save')
  })

  it('does not follow the daily goal', () => {
    expect(getButton('Daily revision limit · 1 h')).toBeOnTheScreen()
  })

  it('can be reset to half the daily goal', async () => {
    await pressButton(/^Daily revision limit/)
    await pressButton('Go back to half my daily goal')

    expect(getButton('Daily revision limit · 4 h')).toBeOnTheScreen()
  })
})

it('keeps 1 am on the previous date when the day starts at 4 am', async () => {
  await pressButton(/^My day starts at/)
  await pressControl('radio', '4:00 am')
  await pressButton('Back')

  await resumeApp(services, '2027-01-10', '01:00')

  expect(getButton(/113 days to go/)).toBeOnTheScreen()
})

it('shows the time of the last sync', () => {
  expect(screen.getByText(/^Last sync: today, 10:00 am$/i)).toBeOnTheScreen()
})

it('offers no Sync now while offline', async () => {
  await setOnline(services, false)

  expect(screen.queryByRole('button', { name: 'Sync now' })).not.toBeOnTheScreen()
})

it('shows the version', () => {
  expect(screen.getByText('Smaran 1.0.0')).toBeOnTheScreen()
})

it('opens the privacy page of the server', async () => {
  await pressButton('Privacy')

  expect(openBrowserAsync).toHaveBeenCalledWith('http://localhost/privacy')
})

it('shows the licence of a package', async () => {
  await pressButton('Licences')

  await fireEvent.press(screen.getAllByRole('button', { name: /MIT/ })[0])

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen()
})

describe('Sign out', () => {
  it('says how many changes are still pending', async () => {
    await setOnline(services, false)
    await pressControl('radio', 'Light')

    await pressButton('Sign out')

    expect(screen.getByText(/1 change not backed up yet/)).toBeOnTheScreen()
  })

  it('returns to Welcome', async () => {
    await pressButton('Sign out')
    await pressButton('Sign out now')

    expect(getButton('Continue with Google')).not.toBeBusy()
  })
})

describe('Delete my data', () => {
  beforeEach(() => pressButton('Delete my data'))

  it('needs the typed confirmation', async () => {
    await typeText('Type DELETE to confirm', 'yes')

    await pressButton('Delete everything')

    expect(screen.getByText('Type the word DELETE to continue.')).toBeOnTheScreen()
  })

  it('explains that it cannot run offline', async () => {
    await setOnline(services, false)

    expect(screen.getByText(/Connect to the internet to delete/)).toBeOnTheScreen()
    expect(getButton('Delete everything')).toBeDisabled()
  })

  it('deletes nothing when the server does not confirm', async () => {
    allowConsoleMessage(/no response from/)
    makeRouteUnreachable(services, 'DELETE /account')
    await typeText('Type DELETE to confirm', 'delete ')

    await pressButton('Delete everything')

    expect(screen.getByText(/everything is still on this phone/)).toBeOnTheScreen()
    expect(services.databaseFiles.filesByName.size).toBe(1)
  })
})
