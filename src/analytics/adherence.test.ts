import { expect, it } from 'vitest'

import { createDueTopic } from '../../tests/support/planBuilders'
import { IMPULSE } from '../../tests/support/topics'
import type { RevisionLog } from '../api/types'
import { getAdherence, listRevisionOutcomes } from './adherence'

const TODAY = '2027-01-09'
const WEEK = { startDate: '2027-01-03', endDate: TODAY }

function createLog(result: RevisionLog['result'], dueOn: string, recordedOn = dueOn): RevisionLog {
  return { topicId: IMPULSE.id, result, dueOn, recordedOn, doneAt: null }
}

function measureWeek(logs: RevisionLog[], openDueDates: string[] = []) {
  const dueRevisions = openDueDates.map((dueOn) => ({ ...createDueTopic(IMPULSE, dueOn), dueOn }))
  return getAdherence(listRevisionOutcomes({ logs, dueRevisions, range: WEEK, today: TODAY }))
}

it.each(['2027-01-03', TODAY])('counts a revision done on its due date %s as on time', (dueOn) => {
  expect(measureWeek([createLog('done', dueOn)])).toEqual({ onTimeCount: 1, dueCount: 1 })
})

it('counts a revision done early as on time on the date it was done', () => {
  expect(measureWeek([createLog('done', '2027-01-20', '2027-01-08')])).toEqual({
    onTimeCount: 1,
    dueCount: 1,
  })
})

it('counts a revision done a day late as not on time', () => {
  expect(measureWeek([createLog('done', '2027-01-05', '2027-01-06')])).toEqual({
    onTimeCount: 0,
    dueCount: 1,
  })
})

it('counts a snooze and a completion on the next day as 1 of 2', () => {
  const logs = [createLog('snoozed', '2027-01-05'), createLog('done', '2027-01-06')]

  expect(measureWeek(logs)).toEqual({ onTimeCount: 1, dueCount: 2 })
})

it('counts two logs for the same topic and due date once', () => {
  const logs = [createLog('done', '2027-01-05'), createLog('snoozed', '2027-01-05')]

  expect(measureWeek(logs)).toEqual({ onTimeCount: 1, dueCount: 1 })
})

it('counts an overdue revision as due and not on time', () => {
  expect(measureWeek([], ['2027-01-08'])).toEqual({ onTimeCount: 0, dueCount: 1 })
})

it('does not count an open revision that is due today', () => {
  expect(measureWeek([], [TODAY]).dueCount).toBe(0)
})

it('does not count a snoozed revision that was due today', () => {
  expect(measureWeek([createLog('snoozed', TODAY)]).dueCount).toBe(0)
})

it('does not count a revision that was due before the range', () => {
  expect(measureWeek([createLog('done', '2027-01-02', '2027-01-04')]).dueCount).toBe(0)
})

it('does not count a log of an unknown topic', () => {
  expect(measureWeek([{ ...createLog('done', TODAY), topicId: 'unknown-topic' }]).dueCount).toBe(0)
})
