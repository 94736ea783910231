import { screen } from '@testing-library/react-native'

import { deleteAccount } from '../../src/state/authActions'
import { allowConsoleMessage } from '../support/consoleGuard'
import {
  getButton,
  getHeading,
  listAnnouncements,
  pressButton,
  resumeApp,
  runAndSettle,
} from '../support/interactions'
import { renderApp, renderSignedInApp } from '../support/renderApp'
import { createDevice } from '../support/testDevice'
import { createServer, createTestServices } from '../support/testServices'
import type { TestServices } from '../support/testServices'

describe('Welcome', () => {
  let services: TestServices

  beforeEach(async () => {
    services = await renderApp(createTestServices())
  })

  it('shows the quote of the day', () => {
    expect(screen.getByText(/The numerical that took twenty minutes today/)).toBeOnTheScreen()
  })

  it('leads a new student to Onboarding', async () => {
    await pressButton('Continue with Google')

    expect(getHeading('Set up your plan')).toBeOnTheScreen()
  })

  it('shows and announces an error when the server is unreachable', async () => {
    services.network.setOnline(false)

    await pressButton('Continue with Google')

    expect(screen.getByRole('alert')).toHaveTextContent(/could not reach Smaran/)
    expect(listAnnouncements()).toContainEqual(expect.stringMatching(/could not reach Smaran/))
  })

  it('shows an error when Google fails', async () => {
    allowConsoleMessage(/code exchange failed/)
    jest
      .spyOn(services.googleSignIn, 'requestCredential')
      .mockRejectedValue(new Error('code exchange failed'))

    await pressButton('Continue with Google')

    expect(screen.getByRole('alert')).toHaveTextContent(/Signing in did not work/)
  })

  it('signs in on Retry once the server is reachable', async () => {
    services.network.setOnline(false)
    await pressButton('Continue with Google')
    services.network.setOnline(true)

    await pressButton('Retry')

    expect(getHeading('Set up your plan')).toBeOnTheScreen()
  })

  it('shows no error when the student cancels', async () => {
    services.googleSignIn.accountName = null

    await pressButton('Continue with Google')

    expect(getButton('Continue with Google')).not.toBeBusy()
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })
})

it('leads a returning student on a new phone to Home', async () => {
  const server = createServer()
  await (await createDevice({ server })).close()
  await renderApp(createTestServices({ server }))

  await pressButton('Continue with Google')

  expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
})

it('opens a stored sign-in on Home while offline', async () => {
  await renderSignedInApp({ arrange: ({ services }) => services.network.setOnline(false) })

  expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
})

it('returns to Welcome with an error and Retry when the refresh is refused', async () => {
  const server = createServer()
  const services = await renderSignedInApp({ server })
  server.expireAccessTokens()
  server.revokeRefreshTokens()

  await resumeApp(services, '2027-01-10')

  expect(screen.getByRole('alert')).toHaveTextContent(/Please sign in again/)
  expect(getButton('Retry')).toBeOnTheScreen()
})

it('returns to Welcome when another phone deletes the account', async () => {
  const server = createServer()
  const { app, account } = await createDevice({ server })
  await renderSignedInApp({ server })

  await runAndSettle(() => deleteAccount(app, account))

  expect(screen.getByRole('alert')).toHaveTextContent(/have been deleted/)
})
