import { beforeEach, describe, expect, it } from 'vitest'

import { getDueDate } from '../../src/progress/topicProgress'
import { saveSetting } from '../../src/state/profileActions'
import { completeRevisions } from '../../src/state/revisionActions'
import { selectMinutesToday } from '../../src/state/selectors'
import { saveStudySession } from '../../src/state/studyActions'
import { saveTask, setTaskDone } from '../../src/state/taskActions'
import { completeTopics, recordPriorStudy } from '../../src/state/topicActions'
import { getChapter, TOPICS } from '../../src/syllabus/syllabus'
import { addStudySession, addTask, undoLastAction, writeNote } from '../support/arrangeAccount'
import { getProgress, getXp, readNote, readRecords } from '../support/deviceState'
import { BUFFER_SOLUTIONS, IMPULSE } from '../support/topics'
import { reconnectDevice, syncDevices } from '../support/vitestDevice'
import { createDeviceFactory, startSharedServer } from './sharedServer'

const server = await startSharedServer()

let first, second

beforeEach(async () => {
  const addDevice = createDeviceFactory({ server, time: '09:00' })
  first = await addDevice()
  second = await addDevice()
})

async function syncAndDisconnect() {
  await syncDevices(first, second)
  for (const { services } of [first, second]) services.network.setOnline(false)
}

function expectOnBoth(read, expected) {
  return expect(Promise.all([read(first), read(second)])).resolves.toMatchObject([
    expected,
    expected,
  ])
}

it('pulls an edit that was made before the previous pull and pushed after it', async () => {
  await syncAndDisconnect()
  await writeNote(first, 'Edited at 09:00')
  second.services.clock.setTime('2027-01-09', '10:00')
  await reconnectDevice(second)

  first.services.clock.setTime('2027-01-09', '11:00')
  await reconnectDevice(first)
  await second.syncNow()

  expect((await readNote(second)).text).toBe('Edited at 09:00')
})

it('keeps one study session, with the later of two edits', async () => {
  await addStudySession(first, '2027-01-09', 60)
  await syncAndDisconnect()
  const [{ id, data }] = await readRecords(first, 'study_session')

  await saveStudySession(first.account, { ...data, id, minutes: 30 })
  second.services.clock.advanceMinutes(5)
  await saveStudySession(second.account, { ...data, id, minutes: 45 })
  await syncDevices(second, first)

  await expectOnBoth((device) => readRecords(device, 'study_session'), [{ data: { minutes: 45 } }])
  await expectOnBoth((device) => selectMinutesToday(device.getState()), 45)
})

it('joins the notes of two offline phones', async () => {
  await syncAndDisconnect()

  await writeNote(first, 'J = F × t')
  second.services.clock.advanceMinutes(5)
  await writeNote(second, 'Area under the graph')
  await syncDevices(first, second)

  await expectOnBoth(readNote, { text: 'J = F × t\n\nArea under the graph' })
})

it('keeps changes to two different settings', async () => {
  await syncAndDisconnect()

  await saveSetting(first.account, { name: 'examDate', value: '2027-06-06' })
  await saveSetting(second.account, { name: 'theme', value: 'dark' })
  await syncDevices(first, second)

  await expectOnBoth((device) => device.getState().profile, {
    examDate: '2027-06-06',
    theme: 'dark',
  })
})

it('keeps a task done when another phone edits it', async () => {
  const id = await addTask(first)
  await syncAndDisconnect()
  const [{ data }] = await readRecords(second, 'task')

  await setTaskDone(first.account, id, true)
  await saveTask(second.account, id, { ...data, title: 'Edited' })
  await syncDevices(first, second)

  await expectOnBoth((device) => device.getState().tasksById.get(id), {
    title: 'Edited',
    status: 'done',
  })
})

it('makes a topic due today that was completed with the clock three years ahead', async () => {
  first.services.clock.setTime('2030-01-09')
  await completeTopics(first.account, [IMPULSE])

  first.services.clock.setTime('2027-01-09')
  await syncDevices(first, second)

  await expectOnBoth((device) => getDueDate(getProgress(device), '2027-01-09'), '2027-01-09')
})

describe('with 100 XP and a topic due', () => {
  beforeEach(async () => {
    await completeTopics(first.account, [IMPULSE, ...TOPICS.slice(-9)])
    await syncAndDisconnect()
    for (const { services } of [first, second]) services.clock.setTime('2027-01-10')
  })

  it("keeps a revision, and another phone's note and completion", async () => {
    await completeRevisions(first.account, [IMPULSE])
    await writeNote(second, 'J = F × t')
    await completeTopics(second.account, [BUFFER_SOLUTIONS])

    await syncDevices(first, second)

    await expectOnBoth(getProgress, { stage: 1 })
    await expectOnBoth(readNote, { text: 'J = F × t' })
    await expectOnBoth(getXp, 115)
  })

  it('keeps a revision when another phone undoes its own', async () => {
    await completeRevisions(second.account, [IMPULSE])
    await completeRevisions(first.account, [IMPULSE])
    await undoLastAction(first)

    await syncDevices(second, first)

    await expectOnBoth(getProgress, { stage: 1 })
    await expectOnBoth(getXp, 105)
  })

  it('counts the same revision on two phones once', async () => {
    await completeRevisions(first.account, [IMPULSE])
    await completeRevisions(second.account, [IMPULSE])

    await syncDevices(first, second)

    await expectOnBoth(getProgress, { stage: 1 })
    await expectOnBoth(getXp, 105)
  })
})

it('keeps stage 2 when an offline phone records the chapter as prior study', async () => {
  await syncAndDisconnect()
  await completeTopics(first.account, [IMPULSE])
  for (const date of ['2027-01-10', '2027-01-17']) {
    first.services.clock.setTime(date)
    await completeRevisions(first.account, [IMPULSE])
  }

  second.services.clock.setTime('2027-01-18')
  await recordPriorStudy(second.account, getChapter(IMPULSE.chapterId).topics)
  await syncDevices(first, second)

  await expectOnBoth(getProgress, { stage: 2, nextReviewOn: '2027-02-16' })
})
