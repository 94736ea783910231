import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'

import { allowConsoleMessage } from '../support/consoleGuard'
import { getHeading, pressButton, pressControl } from '../support/interactions'
import { interceptRoute, makeRouteUnreachable } from '../support/networkFaults'
import { renderApp, renderSignedInApp } from '../support/renderApp'
import { createDevice, createDeviceFromServices } from '../support/testDevice'
import { createServer, createTestServices } from '../support/testServices'
import type { TestServices } from '../support/testServices'

describe('restoring on a new phone', () => {
  let services: TestServices

  beforeEach(async () => {
    const server = createServer()
    await (await createDevice({ server })).close()
    services = await renderApp(createTestServices({ server }))
  })

  it('counts the items restored while it waits for the next page', async () => {
    const respond = jest
      .fn(() => new Promise<Response>(noop))
      .mockImplementationOnce(async (forward) => {
        const page = await (await forward()).json()
        return Response.json({ ...page, hasMore: true })
      })
    interceptRoute(services, 'GET /sync/pull', respond)

    await pressButton('Continue with Google')

    expect(screen.getByText('4 items restored so far')).toBeOnTheScreen()
  })

  it('explains a failed download instead of starting Onboarding', async () => {
    makeRouteUnreachable(services, 'GET /sync/pull')

    await pressButton('Continue with Google')

    expect(getHeading('Your backup has not arrived yet')).toBeOnTheScreen()
  })

  it('finishes on Retry', async () => {
    const endInterception = makeRouteUnreachable(services, 'GET /sync/pull')
    await pressButton('Continue with Google')
    endInterception()

    await pressButton('Retry')

    expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
  })
})

describe('a secure store that fails at launch', () => {
  beforeEach(async () => {
    allowConsoleMessage(/keychain is locked/)
    const services = createTestServices()
    await (await createDeviceFromServices(services)).close()
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain is locked'))
    await renderApp(services)
  })

  it('shows an error instead of signing out', () => {
    expect(getHeading('Your data could not be opened')).toBeOnTheScreen()
  })

  it('opens the same account on Retry', async () => {
    await pressButton('Retry')

    expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
  })
})

it('replaces an unreadable database with the backup after a confirmation', async () => {
  allowConsoleMessage(/file is not a database/)
  const services = createTestServices()
  await (await createDeviceFromServices(services)).close()
  for (const file of services.databaseFiles.filesByName.values()) file.key = 'another key'
  await renderApp(services)

  await pressButton('Start again from my backup')
  await pressButton('Start again')

  expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
})

describe('a screen that throws', () => {
  beforeEach(async () => {
    allowConsoleMessage(/ad slot crashed/)
    const { adSlot } = await renderSignedInApp()
    adSlot.loadAd = () => {
      throw new Error('ad slot crashed')
    }
    await pressControl('tab', 'Syllabus')
  })

  it('is replaced by the error screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen()
  })

  it('returns to Home on Retry', async () => {
    await pressButton('Retry')

    expect(getHeading('Hi, Aspirant')).toBeOnTheScreen()
  })
})
