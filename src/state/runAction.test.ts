import { beforeEach, describe, expect, it } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { getProgress, getXp, readRecords } from '../../tests/support/deviceState'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { muteConsole, restartDevice, startDevice } from '../../tests/support/vitestDevice'
import { selectTimer } from './selectors'
import { startTimer, stopTimer } from './studyActions'
import { completeTopics } from './topicActions'

let device

beforeEach(async () => {
  device = await startDevice()
  device.services.network.setOnline(false)
})

it('lets the second of two concurrent actions see the first', async () => {
  await Promise.all([
    completeTopics(device.account, [IMPULSE]),
    completeTopics(device.account, [IMPULSE]),
  ])

  expect(await readRecords(device, 'topic_event')).toHaveLength(1)
})

it('finishes an action that is in progress when the app closes', async () => {
  void completeTopics(device.account, [IMPULSE])

  const restartedDevice = await restartDevice(device)

  expect(getProgress(restartedDevice).status).toBe('completed')
})

describe('a failed write', () => {
  beforeEach(async () => {
    muteConsole('error')
    await startTimer(device.account, IMPULSE.id)
    device.services.databaseFiles.isDiskFull = true
  })

  it('resolves to false', async () => {
    expect(await completeTopics(device.account, [IMPULSE])).toBe(false)
  })

  it('tells the student', async () => {
    await completeTopics(device.account, [IMPULSE])

    expect(device.getState().snackbar.title).toBe('That could not be saved')
  })

  it('shows the change as neither saved nor pending', async () => {
    await completeTopics(device.account, [IMPULSE])

    expect(getProgress(device)).toBeUndefined()
    expect(device.getState().pendingActionCount).toBe(0)
  })

  it('keeps the timer running, so that Stop can be repeated', async () => {
    device.services.clock.advanceMinutes(45)
    await stopTimer(device.account)

    device.services.databaseFiles.isDiskFull = false
    await stopTimer(device.account)

    expect(device.getState().studyMinutesByDate.get('2027-01-09')).toBe(45)
  })
})

describe('Undo', () => {
  beforeEach(async () => {
    await startTimer(device.account, IMPULSE.id)
    device.services.clock.advanceMinutes(45)
  })

  it('reverses the XP of the action', async () => {
    await completeTopics(device.account, [IMPULSE])

    await undoLastAction(device)

    expect(getXp(device)).toBe(0)
  })

  it('keeps a timer that was started after Stop', async () => {
    await stopTimer(device.account)
    await startTimer(device.account, BUFFER_SOLUTIONS.id)

    await undoLastAction(device)

    expect(selectTimer(device.getState()).topicId).toBe(BUFFER_SOLUTIONS.id)
  })
})
