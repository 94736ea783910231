import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'

import { createUpcomingTestSchema } from '../../src/examPlan/upcomingTestForm'
import {
  createMockTestSchema,
  createMockTestValues,
  toMockTestInput,
} from '../../src/mockTests/mockTestForm'
import { taskSchema, toTaskInput, toTaskValues } from '../../src/planner/taskForm'
import { saveMockTest, saveUpcomingTest } from '../../src/state/mockTestActions'
import { saveSetting } from '../../src/state/profileActions'
import {
  completeRevisions,
  rescheduleBacklog,
  resetRevisionCycle,
  snoozeRevision,
} from '../../src/state/revisionActions'
import { saveTimer, startTimer } from '../../src/state/studyActions'
import {
  acceptSuggestion,
  deleteTask,
  dismissSuggestion,
  setTaskDone,
} from '../../src/state/taskActions'
import { clearTopic, recordPriorStudy } from '../../src/state/topicActions'
import { CHAPTERS, SUBJECT_IDS, TOPICS } from '../../src/syllabus/syllabus'
import {
  addPhotoFromGallery,
  addStudySession,
  addTask,
  completeTopicsOn,
  writeNote,
} from '../support/arrangeAccount'
import { readAllRecords } from '../support/deviceState'
import { IMPULSE } from '../support/topics'
import { createDeviceFactory, startSharedServer } from './sharedServer'

const server = await startSharedServer()
const TODAY = '2027-01-09'
const CHAPTER_IDS = CHAPTERS.map((chapter) => chapter.id)
const LONGEST_TITLE_TOPIC = TOPICS.toSorted((a, b) => b.title.length - a.title.length)[0]

/** Asserts that `runActions` writes a record of `type`, and that a new phone restores it all. */
async function expectRoundTrip(type, runActions, accountName = randomUUID()) {
  const addDevice = createDeviceFactory({ server, accountName })
  const device = await addDevice()

  await runActions(device)
  await device.syncNow()

  const records = await readAllRecords(device)
  expect(records).toContainEqual(expect.objectContaining({ type }))
  expect(await readAllRecords(await addDevice())).toEqual(records)
}

it.each([
  ['classLevel', 'repeat'],
  ['dailyGoalMin', 30],
  ['dailyGoalMin', 960],
  ['dailyRevisionLimitMin', 20],
  ['dailyRevisionLimitMin', 960],
  ['dayStartTime', '06:00'],
  ['intervals', [365]],
  ['intervals', [1, 2, 3, 4, 5, 6, 7, 365]],
  ['reminderTime', '00:00'],
  ['reminderTime', '23:59'],
  ['theme', 'dark'],
])('syncs the setting %s at %j', (name, value) =>
  expectRoundTrip('profile_setting', ({ account }) => saveSetting(account, { name, value })),
)

it('syncs the profile of a Google account with a name of 200 characters', () =>
  expectRoundTrip('profile_setting', () => {}, 'n'.repeat(200)))

it('syncs every topic of the syllabus as prior study', () =>
  expectRoundTrip('topic_event', ({ account }) => recordPriorStudy(account, TOPICS)))

it.each([
  ['Done', 'revision_log', (account) => completeRevisions(account, [TOPICS[0]])],
  ['Forgot', 'revision_log', (account) => resetRevisionCycle(account, TOPICS[0])],
  ['Snooze', 'revision_log', (account) => snoozeRevision(account, TOPICS[0])],
  ['Catch up', 'revision_log', rescheduleBacklog],
  ['Untick', 'topic_event', (account) => clearTopic(account, TOPICS[0])],
])('syncs %s', (_name, type, runAction) =>
  expectRoundTrip(type, async (device) => {
    await completeTopicsOn(device, '2027-01-01', TOPICS.slice(0, 54))
    await runAction(device.account)
  }),
)

it.each([
  ['that is empty', ''],
  ['of 2,000 Hindi characters', 'क'.repeat(2000)],
  ['with U+0000 and SQL-like text', "\u0000'); DROP TABLE sync_records; --"],
  ['with a lone surrogate', 'DNA \uD83E'],
])('syncs a note %s', (_name, text) =>
  expectRoundTrip('topic_note', async (device) => {
    await writeNote(device, 'Earlier text')
    await writeNote(device, text)
  }),
)

it.each([
  ['the minimum values', { title: 'a', dueOn: null, estimate: '1' }],
  [
    '120 Hindi characters',
    { title: 'क'.repeat(120), dueTime: '23:59', estimate: '600', topicId: IMPULSE.id },
  ],
  ['60 emoji', { title: '🧬'.repeat(60), dueTime: '00:00', priority: 'low' }],
  ['a pasted NUL and an unpaired surrogate', { title: 'Ray\u0000optics\uD83D' }],
])('syncs a task with %s', (_name, values) => {
  const input = toTaskInput(
    taskSchema.validateSync({ ...toTaskValues(undefined, TODAY), ...values }),
  )
  return expectRoundTrip('task', (device) => addTask(device, input))
})

it('syncs a task that is completed and then deleted', () =>
  expectRoundTrip('task_status', async (device) => {
    const id = await addTask(device)
    await setTaskDone(device.account, id, true)
    await deleteTask(device.account, id)
  }))

it.each(['overdue_revision', 'weakest_subject', 'next_topic'])(
  'syncs responses to the suggestion %s',
  (kind) =>
    expectRoundTrip('suggestion_response', async ({ account }) => {
      await acceptSuggestion(account, { kind, topic: LONGEST_TITLE_TOPIC })
      await dismissSuggestion(account, { kind, topic: IMPULSE })
    }),
)

it.each([1, 600])('syncs a study session of %d minutes', (minutes) =>
  expectRoundTrip('study_session', (device) => addStudySession(device, TODAY, minutes)),
)

it.each([1, 1.5, 3000])(
  'syncs a timer that starts just before midnight and runs %d minutes',
  (minutes) =>
    expectRoundTrip('study_minutes', async ({ account, services: { clock } }) => {
      clock.setTime(TODAY, '23:59')
      clock.advanceMinutes(0.75)
      await startTimer(account, IMPULSE.id)
      clock.advanceMinutes(minutes)
      await saveTimer(account)
    }),
)

it.each([
  ['minimum', '0', { name: 'a', score: '0', maxScore: '1', percentile: '0' }],
  [
    'maximum',
    '500',
    {
      name: 'क'.repeat(80),
      score: '2000',
      maxScore: '2000',
      percentile: '100',
      weakChapterIds: CHAPTER_IDS,
    },
  ],
  ['7-decimal', '', { name: 'a', score: '715', percentile: '99.9999547' }],
])('syncs a mock test with %s values', (_name, count, fields) => {
  const values = { ...createMockTestValues(TODAY, []), ...fields }
  for (const subjectId of SUBJECT_IDS) {
    values.answerCounts[subjectId] = { correct: count, incorrect: count, unattempted: count }
  }
  const input = toMockTestInput(createMockTestSchema(TODAY).validateSync(values))
  return expectRoundTrip('mock_test', ({ account }) => saveMockTest(account, randomUUID(), input))
})

it('syncs an upcoming test with the longest name and every chapter', () => {
  const values = { name: 'क'.repeat(80), scheduledOn: TODAY, chapterIds: CHAPTER_IDS }
  const details = createUpcomingTestSchema(TODAY).validateSync(values)
  return expectRoundTrip('upcoming_test', ({ account }) =>
    saveUpcomingTest(account, randomUUID(), details),
  )
})

it('syncs the record of a photo', () =>
  expectRoundTrip('topic_photo', async (device) => {
    await addPhotoFromGallery(device)
    await device.account.jobs.photos.runNow()
  }))
