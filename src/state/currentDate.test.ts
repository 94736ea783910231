import { beforeEach, describe, expect, it, vi } from 'vitest'

import { addStudySession, resumeOn } from '../../tests/support/arrangeAccount'
import { getProgress } from '../../tests/support/deviceState'
import { installFakeTimeouts } from '../../tests/support/fakeTimeouts'
import type { TestDevice } from '../../tests/support/testDevice'
import { IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { listDates } from '../time/localDate'
import { saveSetting } from './profileActions'
import { completeRevisions, snoozeRevision } from './revisionActions'
import { runAction } from './runAction'
import { selectDailyPlan, selectStreak, selectToday } from './selectors'
import { completeTopics } from './topicActions'

let device: TestDevice

beforeEach(installFakeTimeouts)

beforeEach(async () => {
  device = await startDevice()
})

/** Lets time pass while the app stays in the foreground. */
function advanceMinutes(minutes: number) {
  device.services.clock.advanceMinutes(minutes)
  return vi.advanceTimersByTimeAsync(minutes * 60_000)
}

describe('the date changing without a restart', () => {
  it('makes a revision due at midnight', async () => {
    resumeOn(device, '2027-01-09', '23:59')
    await completeTopics(device.account, [IMPULSE])

    await advanceMinutes(1)

    expect(selectDailyPlan(device.getState()).remainingCount).toBe(1)
  })

  it('is not reverted by an action that began on the previous date', async () => {
    await runAction(device.account, () => {
      resumeOn(device, '2027-01-10', '08:00')
      return {}
    })

    expect(selectToday(device.getState())).toBe('2027-01-10')
  })

  it('happens again on the following night', async () => {
    resumeOn(device, '2027-01-09', '23:59')
    await advanceMinutes(1)

    await advanceMinutes(24 * 60)

    expect(selectToday(device.getState())).toBe('2027-01-11')
  })

  it.each([
    ['2027-01-09', 5],
    ['2027-01-10', 0],
  ])(
    'after 15 minutes daily on 4–8 January gives on %s a streak of %i',
    async (today, expectedStreak) => {
      for (const date of listDates({ startDate: '2027-01-04', endDate: '2027-01-08' })) {
        await addStudySession(device, date, 15)
      }

      resumeOn(device, today)

      expect(selectStreak(device.getState())).toBe(expectedStreak)
    },
  )
})

describe('a day start of 04:00, on 10 January at 01:00', () => {
  beforeEach(async () => {
    resumeOn(device, '2027-01-10', '01:00')
    await saveSetting(device.account, { name: 'dayStartTime', value: '04:00' })
  })

  it('counts a completion for 9 January', async () => {
    await completeTopics(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)).toMatchObject({
      completedOn: '2027-01-09',
      nextReviewOn: '2027-01-10',
    })
  })

  it('sets the first reminder for 10 January at 20:00', async () => {
    await completeTopics(device.account, [IMPULSE])

    await advanceMinutes(1)

    const [reminder] = await device.services.notifier.listScheduled()
    expect(reminder.at).toBe(Date.parse('2027-01-10T20:00+05:30'))
  })

  it.each([
    [179, '2027-01-09'],
    [180, '2027-01-10'],
  ])('after %i minutes makes today %s', async (minutes, expectedDate) => {
    await advanceMinutes(minutes)

    expect(selectToday(device.getState())).toBe(expectedDate)
  })
})

describe('a topic completed with the clock three years ahead, after the correction', () => {
  beforeEach(async () => {
    resumeOn(device, '2030-01-09')
    await completeTopics(device.account, [IMPULSE])
    resumeOn(device, '2027-01-09')
  })

  it('is due today', () => {
    expect(selectDailyPlan(device.getState()).dueRevisions).toMatchObject([{ dueOn: '2027-01-09' }])
  })

  it('is due in 7 days once revised', async () => {
    await completeRevisions(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2027-01-16')
  })

  it('leaves the list once snoozed', async () => {
    await snoozeRevision(device.account, IMPULSE)

    expect(selectDailyPlan(device.getState()).remainingCount).toBe(0)
  })
})
