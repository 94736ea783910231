import { beforeEach, describe, expect, it, vi } from 'vitest'

import { getPhase } from '../../tests/support/deviceState'
import {
  delayNextRequest,
  failNextRequest,
  recordRequests,
} from '../../tests/support/networkFaults'
import { createTestServices } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import {
  muteConsole,
  startAppWithoutSignIn,
  startDeviceFromServices,
} from '../../tests/support/vitestDevice'
import { createAppInstance } from './app'
import { closeApp, restoreSignIn, retryStartup, signIn } from './authActions'
import { selectTotalXp } from './selectors'
import { completeTopics } from './topicActions'

let services

beforeEach(() => {
  services = createTestServices()
})

describe('signing in', () => {
  async function attemptSignIn() {
    const app = await startAppWithoutSignIn(services)
    await signIn(app)
    return getPhase(app)
  }

  it('shows no error when the student cancels', async () => {
    services.googleSignIn.accountName = null

    expect(await attemptSignIn()).toEqual({ name: 'signed_out', reason: null })
  })

  it('reports an unreachable server', async () => {
    services.network.setOnline(false)

    expect(await attemptSignIn()).toEqual({ name: 'signed_out', reason: 'server_unreachable' })
  })

  it('reports a refused ID token', async () => {
    failNextRequest(services, 'POST /auth/google', 401)

    expect(await attemptSignIn()).toEqual({ name: 'signed_out', reason: 'sign_in_failed' })
  })

  it('opens no database when the app has closed meanwhile', async () => {
    const app = await startAppWithoutSignIn(services)

    await Promise.all([signIn(app), closeApp(app)])

    expect(services.databaseFiles.filesByName.size).toBe(0)
  })

  it('sends one request for a double tap', async () => {
    const app = await startAppWithoutSignIn(services)
    const requests = recordRequests(services, 'POST /auth/google')

    await Promise.all([signIn(app), signIn(app)])

    expect(requests).toHaveLength(1)
  })
})

describe('a stored sign-in', () => {
  let accountId

  beforeEach(async () => {
    const device = await startDeviceFromServices(services)
    accountId = device.account.authenticator.getCredentials().accountId
    await completeTopics(device.account, [IMPULSE])
    await device.syncNow()
    await device.close()
  })

  function getAccountXp(app) {
    return selectTotalXp(getPhase(app).account.store.getState())
  }

  function getConnectionCount() {
    return services.databaseFiles.filesByName.get(`${accountId}.db`).connectionCount
  }

  it('opens offline without a request', async () => {
    services.network.setOnline(false)
    const requests = recordRequests(services)

    const app = await startAppWithoutSignIn(services)

    expect(getAccountXp(app)).toBe(10)
    expect(requests).toEqual([])
  })

  it('opens while the server does not answer', async () => {
    delayNextRequest(services, 'GET /sync/pull')

    expect(getAccountXp(await startAppWithoutSignIn(services))).toBe(10)
  })

  it('restores from the server when the database key is absent', async () => {
    services.secureStorage.items.delete(`databaseKey.${accountId}`)

    const { app } = await startDeviceFromServices(services)

    expect(getAccountXp(app)).toBe(10)
  })

  it('leaves no connection open when the app closes while it is opening', async () => {
    const app = createAppInstance(services)

    await Promise.all([restoreSignIn(app), closeApp(app)])

    expect(getConnectionCount()).toBe(0)
  })

  describe.each([
    ['secureStorage', 'getItem'],
    ['databaseFiles', 'open'],
    ['random', 'createUuid'],
    ['notifier', 'subscribeToTaps'],
  ])('when %s.%s fails', (serviceName, methodName) => {
    let app

    beforeEach(async () => {
      muteConsole('error')
      services.network.setOnline(false)
      vi.spyOn(services[serviceName], methodName).mockImplementationOnce(() => {
        throw new Error(`${serviceName} is unavailable`)
      })
      app = await startAppWithoutSignIn(services)
    })

    it('reports the failure', () => {
      expect(getPhase(app)).toEqual({ name: 'storage_failed' })
    })

    it('leaves no connection open', () => {
      expect(getConnectionCount()).toBe(0)
    })

    it('opens with its data on Retry', async () => {
      await retryStartup(app)

      expect(getAccountXp(app)).toBe(10)
    })
  })
})
