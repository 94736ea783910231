import { expect, it } from 'vitest'

import { undoLastAction } from '../../tests/support/arrangeAccount'
import { readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { getAdherence, listRevisionOutcomes } from '../analytics/adherence'
import { CURRENT_WEEK, getPeriodRange } from '../analytics/period'
import { completeRevisions, resetRevisionCycle, snoozeRevision } from './revisionActions'
import { selectDailyPlan, selectToday } from './selectors'
import { completeTopics, recordPriorStudy } from './topicActions'

async function startWithRevisionDue() {
  const device = await startDevice({ date: '2027-01-08' })
  await completeTopics(device.account, [IMPULSE])
  device.services.clock.setTime('2027-01-09')
  return device
}

async function readAdherence(device: TestDevice) {
  const today = selectToday(device.getState())
  const { dueRevisions } = selectDailyPlan(device.getState())
  const logs = (await readRecords(device, 'revision_log')).map(({ data }) => data)
  const range = getPeriodRange(CURRENT_WEEK, today)
  return getAdherence(listRevisionOutcomes({ logs, dueRevisions, range, today }))
}

it.each([
  ['Done', ({ account }: TestDevice) => completeRevisions(account, [IMPULSE])],
  ['Forgot', ({ account }: TestDevice) => resetRevisionCycle(account, IMPULSE)],
])('counts Snooze, then %s on the next day, as 1 of 2', async (_, reviseTopic) => {
  const device = await startWithRevisionDue()
  await snoozeRevision(device.account, IMPULSE)
  device.services.clock.setTime('2027-01-10')

  await reviseTopic(device)

  expect(await readAdherence(device)).toEqual({ onTimeCount: 1, dueCount: 2 })
})

it('does not count a revision that was undone', async () => {
  const device = await startWithRevisionDue()
  await completeRevisions(device.account, [IMPULSE])

  await undoLastAction(device)

  expect(await readAdherence(device)).toEqual({ onTimeCount: 0, dueCount: 0 })
})

it('does not count a revision without a due date', async () => {
  const device = await startDevice()
  await recordPriorStudy(device.account, [DNA_REPLICATION])

  await completeRevisions(device.account, [DNA_REPLICATION])

  expect(await readAdherence(device)).toEqual({ onTimeCount: 0, dueCount: 0 })
})
