import { beforeEach, describe, expect, it } from 'vitest'

import { startHeadlessApp } from '../../dev/headlessApp'
import { deleteAccount } from '../../src/state/authActions'
import { selectMinutesToday, selectTasks } from '../../src/state/selectors'
import { completeTopics } from '../../src/state/topicActions'
import { addStudySession, addTask } from '../support/arrangeAccount'
import { getPhase, getProgress } from '../support/deviceState'
import { IMPULSE } from '../support/topics'
import { reconnectDevice } from '../support/vitestDevice'
import { createDeviceFactory, startSharedServer, waitUntil } from './sharedServer'

const server = await startSharedServer()

let first, second

beforeEach(async () => {
  const addDevice = createDeviceFactory({ server })
  first = await addDevice()
  second = await addDevice()
  first.services.network.setOnline(false)
  await addTask(first, { title: 'Solve 40 questions' })
  await addStudySession(first, '2027-01-09', 30)
  await completeTopics(first.account, [IMPULSE])
})

describe('a task, 30 minutes and a topic recorded in flight mode', () => {
  const expectedSummary = {
    taskTitles: ['Solve 40 questions'],
    minutes: 30,
    nextReviewOn: '2027-01-10',
  }

  function getSummary(device) {
    return {
      taskTitles: selectTasks(device.getState()).map((task) => task.title),
      minutes: selectMinutesToday(device.getState()),
      nextReviewOn: getProgress(device)?.nextReviewOn,
    }
  }

  it('show at once, with a pending badge of 3', () => {
    expect(getSummary(first)).toEqual(expectedSummary)
    expect(first.getState().pendingActionCount).toBe(3)
  })

  it('leave the badge when the network returns', async () => {
    first.services.network.setOnline(true)

    await waitUntil(() => expect(first.getState().pendingActionCount).toBe(0))
  })

  it('reach a second device over the WebSocket', async () => {
    first.services.network.setOnline(true)

    await waitUntil(() => expect(getSummary(second)).toEqual(expectedSummary))
  })

  it('do not reach another account', async () => {
    await reconnectDevice(first)

    const otherDevice = await createDeviceFactory({ server })()

    expect(getSummary(otherDevice)).toEqual({ taskTitles: [], minutes: 0 })
  })
})

describe('Delete my data', () => {
  const deletedPhase = { name: 'signed_out', reason: 'account_deleted' }

  beforeEach(async () => {
    await reconnectDevice(first)
    await deleteAccount(first.app, first.account)
  })

  it('signs the student out', () => {
    expect(getPhase(first.app)).toEqual(deletedPhase)
  })

  it('gives an empty app at the next sign-in', async () => {
    const { account } = await startHeadlessApp(first.services)
    await account.close()

    const { profile, progressByTopicId, studyMinutesByDate, tasksById } = account.store.getState()
    expect(profile.examDate).toBeNull()
    expect([...progressByTopicId, ...studyMinutesByDate, ...tasksById]).toEqual([])
  })

  it('deletes the database of a second device over the WebSocket', async () => {
    await waitUntil(() => expect(getPhase(second.app)).toEqual(deletedPhase))

    expect(second.services.databaseFiles.filesByName.size).toBe(0)
  })
})
