import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'

import { signOut } from '../../src/state/authActions'
import { completeTopics } from '../../src/state/topicActions'
import { getPhase, getXp } from '../support/deviceState'
import { dropNextResponse, recordRequests } from '../support/networkFaults'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../support/topics'
import { restartDevice, startDeviceFromServices } from '../support/vitestDevice'
import { sendJson } from './contractClient'
import { createDeviceFactory, startSharedServer, waitUntil } from './sharedServer'

const server = await startSharedServer({ ACCESS_TOKEN_LIFETIME_SECONDS: '4' })

let addDevice, device

beforeEach(async () => {
  addDevice = createDeviceFactory({ server })
  device = await addDevice()
})

async function completeTopicsOffline(topics) {
  device.services.network.setOnline(false)
  for (const topic of topics) await completeTopics(device.account, [topic])
}

function waitForTokenExpiry() {
  const { accessToken } = device.account.authenticator.getCredentials()
  return waitUntil(async () => {
    const { status } = await sendJson(server, 'GET /sync/pull?since=0', undefined, accessToken)
    expect(status).toBe(401)
  })
}

describe('after the access token expires', () => {
  it('stays signed in when the refresh response is lost, and clears the badge on the retry', async () => {
    await completeTopicsOffline([IMPULSE, BUFFER_SOLUTIONS, DNA_REPLICATION])
    await waitForTokenExpiry()
    dropNextResponse(device.services, 'POST /auth/refresh')

    device.services.network.setOnline(true)

    await waitUntil(() => expect(device.getState().pendingActionCount).toBe(0))
    expect(getPhase(device.app).name).toBe('signed_in')
  })

  it('syncs at the next start', async () => {
    await device.close()
    await waitForTokenExpiry()

    const restartedDevice = await restartDevice(device)

    expect(restartedDevice.getState().hasSyncFailed).toBe(false)
  })

  it('reconnects live updates', async () => {
    await waitForTokenExpiry()
    const otherDevice = await addDevice()
    await device.syncNow()

    await completeTopics(otherDevice.account, [IMPULSE])

    await waitUntil(() => expect(getXp(device)).toBe(10))
  })
})

describe('when a second account signs in after a sign-out with 2 pending changes', () => {
  let firstAccountName, secondAccountDevice, pushes

  beforeEach(async () => {
    const { app, account, services } = device
    firstAccountName = services.googleSignIn.accountName
    await completeTopicsOffline([IMPULSE, BUFFER_SOLUTIONS])
    await signOut(app, account)

    services.network.setOnline(true)
    services.googleSignIn.accountName = randomUUID()
    pushes = recordRequests(services, 'POST /sync/push')
    secondAccountDevice = await startDeviceFromServices(services)
  })

  it('shows none of them', () => {
    expect(getXp(secondAccountDevice)).toBe(0)
  })

  it('pushes none of them', () => {
    const pushedTypes = pushes.flatMap(({ body }) => body.records.map((record) => record.type))

    expect(new Set(pushedTypes)).toEqual(new Set(['profile_setting']))
  })

  it('syncs them when the first account returns', async () => {
    await signOut(secondAccountDevice.app, secondAccountDevice.account)
    device.services.googleSignIn.accountName = firstAccountName

    await startDeviceFromServices(device.services)

    expect(getXp(await addDevice())).toBe(20)
  })
})
