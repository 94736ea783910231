import { beforeEach, expect, it, vi } from 'vitest'

import { getPhase, getXp } from '../../tests/support/deviceState'
import {
  delayNextRequest,
  dropNextResponse,
  failNextRequest,
} from '../../tests/support/networkFaults'
import { createServer } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import {
  flushPromises,
  muteConsole,
  reconnectDevice,
  restartDevice,
  startDevice,
  startDeviceFromServices,
} from '../../tests/support/vitestDevice'
import { deleteAccount, retryStartup, signIn, signOut } from './authActions'
import { completeTopics } from './topicActions'

const DELETED_PHASE = { name: 'signed_out', reason: 'account_deleted' }

let server, device, accountId

beforeEach(async () => {
  server = createServer()
  device = await startDevice({ server })
  accountId = device.account.authenticator.getCredentials().accountId
  await completeTopics(device.account, [IMPULSE])
  await device.syncNow()
})

function hasDatabase({ services }) {
  return services.databaseFiles.filesByName.has(`${accountId}.db`)
}

function requestDeletion() {
  return deleteAccount(device.app, device.account)
}

it('signs the student out', async () => {
  await requestDeletion()

  expect(getPhase(device.app)).toEqual(DELETED_PHASE)
})

it('deletes the database', async () => {
  await requestDeletion()

  expect(hasDatabase(device)).toBe(false)
})

it('deletes the key and the tokens', async () => {
  await requestDeletion()

  expect([...device.services.secureStorage.items.keys()]).toEqual([])
})

it('cancels reminders', async () => {
  await device.account.jobs.reminders.runNow()

  await requestDeletion()

  expect(await device.services.notifier.listScheduled()).toEqual([])
})

it('deletes exported files', async () => {
  await device.services.fileExporter.shareCsv('export.csv', 'notes')

  await requestDeletion()

  expect(device.services.fileExporter.contentByFileName.size).toBe(0)
})

it('deletes nothing offline', async () => {
  device.services.network.setOnline(false)

  await expect(requestDeletion()).rejects.toMatchObject({ name: 'NetworkError' })

  expect(getXp(await restartDevice(device))).toBe(10)
})

it.each([410, 500])('deletes nothing after a %d that names no account', async (status) => {
  failNextRequest(device.services, 'DELETE /account', status)

  await expect(requestDeletion()).rejects.toMatchObject({ status })

  expect(hasDatabase(device)).toBe(true)
})

it('succeeds when it is repeated after a lost response', async () => {
  // In the background, no socket reports the deletion first.
  device.services.lifecycle.emit(false)
  dropNextResponse(device.services, 'DELETE /account')
  await expect(requestDeletion()).rejects.toThrow()

  await requestDeletion()

  expect(hasDatabase(device)).toBe(false)
})

it('finishes an interrupted deletion at the next start', async () => {
  muteConsole('error')
  vi.spyOn(device.services.databaseFiles, 'delete').mockRejectedValueOnce(new Error('I/O error'))
  await requestDeletion()

  await retryStartup(device.app)
  await flushPromises()

  expect(getPhase(device.app)).toEqual(DELETED_PHASE)
  expect(hasDatabase(device)).toBe(false)
})

it('deletes only its own account when another has signed in during the request', async () => {
  const barrier = delayNextRequest(device.services, 'DELETE /account')
  const deletion = requestDeletion()
  await signOut(device.app, device.account)
  device.services.googleSignIn.accountName = 'Second account'
  await signIn(device.app)

  barrier.release()
  await deletion

  expect(getPhase(device.app).name).toBe('signed_in')
  expect(hasDatabase(device)).toBe(false)
})

it('deletes the database of another phone that is online', async () => {
  const otherDevice = await startDevice({ server })

  await requestDeletion()
  await flushPromises()

  expect(hasDatabase(otherDevice)).toBe(false)
})

it('deletes the database of another phone that reconnects with an expired access token', async () => {
  const otherDevice = await startDevice({ server })
  otherDevice.services.network.setOnline(false)
  await requestDeletion()
  server.expireAccessTokens()

  await reconnectDevice(otherDevice)
  await flushPromises()

  expect(hasDatabase(otherDevice)).toBe(false)
})

it('deletes the database of a signed-out phone when any account signs in on it', async () => {
  const otherDevice = await startDevice({ server })
  await signOut(otherDevice.app, otherDevice.account)
  await requestDeletion()

  otherDevice.services.googleSignIn.accountName = 'Second account'
  await startDeviceFromServices(otherDevice.services)

  expect(hasDatabase(otherDevice)).toBe(false)
})

it('is not triggered by a server that does not know the account', async () => {
  device.services.network.fetch = createServer().fetch

  await device.syncNow()
  await flushPromises()

  expect(getPhase(device.app).reason).toBe('refresh_refused')
  expect(hasDatabase(device)).toBe(true)
})
