import { expect, it } from 'vitest'

import { getProgress } from '../../tests/support/deviceState'
import { delayNextRequest } from '../../tests/support/networkFaults'
import { createServer } from '../../tests/support/testServices'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { completeTopics } from '../state/topicActions'

it('does not download the records that it has just pushed', async () => {
  const device = await startDevice()

  await completeTopics(device.account, [IMPULSE])
  await device.syncNow()

  expect(device.getState()).toMatchObject({ pendingActionCount: 0, pulledRecordCount: 0 })
})

it('downloads a change that another device pushed just before its own', async () => {
  const server = createServer()
  const first = await startDevice({ server })
  const second = await startDevice({ server })
  const push = delayNextRequest(first.services, 'POST /sync/push')
  await completeTopics(first.account, [IMPULSE])
  await completeTopics(second.account, [BUFFER_SOLUTIONS])
  await second.syncNow()

  push.release()
  await first.syncNow()

  expect(getProgress(first, BUFFER_SOLUTIONS)?.status).toBe('completed')
})
