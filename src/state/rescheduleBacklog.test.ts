import { countBy } from 'es-toolkit'
import { beforeEach, expect, it } from 'vitest'

import { resumeOn, undoLastAction } from '../../tests/support/arrangeAccount'
import { readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { startDevice } from '../../tests/support/vitestDevice'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/revisionMinutes'
import { TOPICS } from '../syllabus/syllabus'
import { saveSetting } from './profileActions'
import { completeRevisions, rescheduleBacklog } from './revisionActions'
import { selectCompletedTopics, selectDailyPlan } from './selectors'
import { completeTopics } from './topicActions'

let device: TestDevice

function countByStage(items: CompletedTopic[]) {
  return countBy(items, ({ progress }) => progress.stage)
}

function countByDueDate() {
  return countBy(selectCompletedTopics(device.getState()), ({ progress }) => progress.nextReviewOn!)
}

// On 20 January, 54 revisions of 10 minutes are due: 46 at stage 1, overdue, and 8 at stage 0.
beforeEach(async () => {
  const topics = TOPICS.filter((topic) => getRevisionMinutes(topic) === 10)
  device = await startDevice()
  await saveSetting(device.account, { name: 'dailyRevisionLimitMin', value: 120 })
  await completeTopics(device.account, topics.slice(0, 46))
  resumeOn(device, '2027-01-10')
  await completeRevisions(device.account, topics.slice(0, 46))
  resumeOn(device, '2027-01-19')
  await completeTopics(device.account, topics.slice(46, 54))
  resumeOn(device, '2027-01-20')
})

it('keeps 12 revisions today, stage 0 first', async () => {
  await rescheduleBacklog(device.account)

  expect(countByStage(selectDailyPlan(device.getState()).dueRevisions)).toEqual({ 0: 8, 1: 4 })
})

it('fills the following dates up to the limit', async () => {
  await rescheduleBacklog(device.account)

  expect(countByDueDate()).toEqual({
    '2027-01-20': 12,
    '2027-01-21': 12,
    '2027-01-22': 12,
    '2027-01-23': 12,
    '2027-01-24': 6,
  })
})

it('changes no stage', async () => {
  await rescheduleBacklog(device.account)

  expect(countByStage(selectCompletedTopics(device.getState()))).toEqual({ 0: 8, 1: 46 })
})

it('logs each move against its previous due date', async () => {
  await rescheduleBacklog(device.account)

  const logs = await readRecords(device, 'revision_log')
  const moveLogs = logs.filter(({ data }) => data.result === 'snoozed')
  expect(countBy(moveLogs, ({ data }) => data.dueOn)).toEqual({ '2027-01-17': 46 })
})

it('restores every due date on Undo', async () => {
  await rescheduleBacklog(device.account)

  await undoLastAction(device)

  expect(countByDueDate()).toEqual({ '2027-01-17': 46, '2027-01-20': 8 })
})

it('writes each move once on a double tap', async () => {
  await Promise.all([rescheduleBacklog(device.account), rescheduleBacklog(device.account)])

  const events = await readRecords(device, 'topic_event')
  expect(events.filter(({ data }) => data.action === 'reschedule')).toHaveLength(46)
})
