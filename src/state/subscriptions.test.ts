import { beforeEach, expect, it, vi } from 'vitest'

import { getXp } from '../../tests/support/deviceState'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import { failNextRequest, recordRequests } from '../../tests/support/networkFaults'
import { createServer } from '../../tests/support/testServices'
import { IMPULSE } from '../../tests/support/topics'
import { flushPromises, startDevice } from '../../tests/support/vitestDevice'
import { completeTopics } from './topicActions'

let server, device

beforeEach(installFakeTimeouts)
beforeEach(async () => {
  server = createServer()
  device = await startDevice({ server })
})

async function completeTopicOnOtherDevice() {
  const { account } = await startDevice({ server })
  await completeTopics(account, [IMPULSE])
  await flushPromises()
}

it('sends no request for an action that is made offline', async () => {
  device.services.network.setOnline(false)
  const requests = recordRequests(device.services)

  await completeTopics(device.account, [IMPULSE])
  await vi.advanceTimersByTimeAsync(60_000)

  expect(requests).toEqual([])
})

it('pushes when the network returns', async () => {
  device.services.network.setOnline(false)
  await completeTopics(device.account, [IMPULSE])

  device.services.network.setOnline(true)
  await flushPromises()

  expect(device.getState().pendingActionCount).toBe(0)
})

it('skips the backoff when the app returns to the foreground', async () => {
  failNextRequest(device.services, 'POST /sync/push', 503)
  await completeTopics(device.account, [IMPULSE])
  await flushPromises()

  device.services.lifecycle.emit(true)
  await flushPromises()

  expect(device.getState().pendingActionCount).toBe(0)
})

it('receives live updates in the foreground', async () => {
  await completeTopicOnOtherDevice()

  expect(getXp(device)).toBe(10)
})

it('receives no live updates in the background', async () => {
  device.services.lifecycle.emit(false)

  await completeTopicOnOtherDevice()

  expect(getXp(device)).toBe(0)
})

it('pulls what it missed when the app returns to the foreground', async () => {
  device.services.lifecycle.emit(false)
  await completeTopicOnOtherDevice()

  device.services.lifecycle.emit(true)
  await flushPromises()

  expect(getXp(device)).toBe(10)
})
