import { beforeEach, describe, expect, it, vi } from 'vitest'

import { getPhase, getXp } from '../../tests/support/deviceState'
import { delayNextResponse, recordRequests } from '../../tests/support/networkFaults'
import { createServer } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import {
  flushPromises,
  muteConsole,
  startAppWithoutSignIn,
  startDevice,
  startDeviceFromServices,
} from '../../tests/support/vitestDevice'
import { signOut } from './authActions'
import { addPhoto } from './photoActions'
import { completeTopics } from './topicActions'

let server, app, account, services

beforeEach(async () => {
  server = createServer()
  ;({ app, account, services } = await startDevice({ server }))
})

it('removes the tokens, also offline', async () => {
  services.network.setOnline(false)

  await signOut(app, account)

  expect(getPhase(await startAppWithoutSignIn(services))).toEqual({
    name: 'signed_out',
    reason: null,
  })
})

it('revokes the refresh token', async () => {
  const { refreshToken } = account.authenticator.getCredentials()
  const requests = recordRequests(services)

  await signOut(app, account)

  expect(requests).toMatchObject([{ route: 'POST /auth/sign-out', body: { refreshToken } }])
})

it('cancels reminders, including those that are being scheduled', async () => {
  await completeTopics(account, [IMPULSE])
  void account.jobs.reminders.runNow()

  await signOut(app, account)
  await flushPromises()

  expect(await services.notifier.listScheduled()).toEqual([])
})

it('deletes exported files', async () => {
  await services.fileExporter.shareCsv('export.csv', 'notes')

  await signOut(app, account)

  expect(services.fileExporter.contentByFileName.size).toBe(0)
})

it('succeeds when reminders cannot be cancelled', async () => {
  muteConsole('error')
  vi.spyOn(services.notifier, 'listScheduled').mockRejectedValue(
    new Error('notifier is unavailable'),
  )

  await signOut(app, account)

  expect(getPhase(app)).toEqual({ name: 'signed_out', reason: null })
})

describe('during a sync', () => {
  let barrier

  beforeEach(async () => {
    barrier = delayNextResponse(services, 'POST /sync/push')
    await completeTopics(account, [IMPULSE])
    await barrier.reached
  })

  it('sends no further request', async () => {
    await signOut(app, account)
    const requests = recordRequests(services)

    barrier.release()
    await flushPromises()

    expect(requests).toEqual([])
  })

  it('logs no error', async () => {
    const logError = muteConsole('error')

    await signOut(app, account)
    barrier.release()
    await flushPromises()

    expect(logError).not.toHaveBeenCalled()
  })
})

it('ends an upload in progress without an error', async () => {
  const logError = muteConsole('error')
  const barrier = delayNextResponse(services, 'PUT /photos')
  await addPhoto(account, IMPULSE.id, 'gallery')
  await barrier.reached

  await signOut(app, account)
  barrier.release()
  await flushPromises()

  expect(logError).not.toHaveBeenCalled()
})

it('is not reversed by a refresh in progress', async () => {
  server.expireAccessTokens()
  const barrier = delayNextResponse(services, 'POST /auth/refresh')
  await completeTopics(account, [IMPULSE])
  await barrier.reached

  await signOut(app, account)
  barrier.release()
  await flushPromises()

  expect(getPhase(await startAppWithoutSignIn(services)).name).toBe('signed_out')
})

it('follows a refused refresh', async () => {
  server.expireAccessTokens()
  server.revokeRefreshTokens()

  await account.jobs.sync.runNow()
  await flushPromises()

  expect(getPhase(app)).toEqual({ name: 'signed_out', reason: 'refresh_refused' })
})

it('keeps the changes behind a refused refresh, and pushes them at the next sign-in', async () => {
  server.expireAccessTokens()
  server.revokeRefreshTokens()
  await completeTopics(account, [IMPULSE])
  await flushPromises()

  await startDeviceFromServices(services)

  expect(getXp(await startDevice({ server }))).toBe(10)
})
