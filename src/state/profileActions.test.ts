import { beforeEach, describe, expect, it } from 'vitest'

import { advanceToStageTwo, resumeOn } from '../../tests/support/arrangeAccount'
import { getProgress, readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { TOPICS } from '../syllabus/syllabus'
import { buyPremium } from './premiumActions'
import { completeOnboarding, saveSetting } from './profileActions'
import { completeRevisions } from './revisionActions'
import { selectDailyPlan, selectIntervals } from './selectors'
import { completeTopics, recordPriorStudy } from './topicActions'

let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
})

describe('saving settings', () => {
  it("stores the onboarding answers with the account's name", async () => {
    const answers = { classLevel: '11', examDate: '2028-05-07', dailyGoalMin: 240 } as const

    await completeOnboarding(device.account, answers)

    expect(device.getState().profile).toMatchObject({ ...answers, displayName: 'Aspirant' })
  })

  it('truncates an account name to 120 characters', async () => {
    const { getState } = await startDevice({ accountName: 'a'.repeat(121) })

    expect(getState().profile.displayName).toHaveLength(120)
  })

  it('writes no record for an unchanged default', async () => {
    await saveSetting(device.account, { name: 'reminderTime', value: '20:00' })

    const records = await readRecords(device, 'profile_setting')
    expect(records.map(({ id }) => id)).not.toContain('reminderTime')
  })
})

describe('replanning', () => {
  it('shortens the list to 20 minutes for a 30-minute goal', async () => {
    await recordPriorStudy(device.account, TOPICS)

    await saveSetting(device.account, { name: 'dailyGoalMin', value: 30 })

    expect(selectDailyPlan(device.getState()).remainingMinutes).toBe(20)
  })

  it('offers a scheduled topic as an extra revision when the exam moves before it', async () => {
    await advanceToStageTwo(device, IMPULSE)
    resumeOn(device, '2027-01-24')

    await saveSetting(device.account, { name: 'examDate', value: '2027-02-01' })

    expect(selectDailyPlan(device.getState()).extraRevisions).toMatchObject([
      { reason: { kind: 'final_round' }, progress: { nextReviewOn: '2027-02-16' } },
    ])
  })

  it('resumes extra revisions when a passed exam date is updated', async () => {
    await recordPriorStudy(device.account, [IMPULSE])
    resumeOn(device, '2027-05-03')

    await saveSetting(device.account, { name: 'examDate', value: '2028-05-07' })

    expect(selectDailyPlan(device.getState()).extraRevisions).toHaveLength(1)
  })
})

describe('custom intervals of 2, 5 and 9 days', () => {
  beforeEach(async () => {
    await completeTopics(device.account, [IMPULSE])
    await buyPremium(device.account)
    await saveSetting(device.account, { name: 'intervals', value: [2, 5, 9] })
  })

  it('do not move an existing due date', () => {
    expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2027-01-10')
  })

  it('schedule the next completion', async () => {
    await completeTopics(device.account, [BUFFER_SOLUTIONS])

    expect(getProgress(device, BUFFER_SOLUTIONS)?.nextReviewOn).toBe('2027-01-11')
  })

  it('schedule the next revision of an earlier topic', async () => {
    resumeOn(device, '2027-01-10')

    await completeRevisions(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2027-01-15')
  })

  describe('after premium lapses', () => {
    beforeEach(() => resumeOn(device, '2028-01-10'))

    it('are replaced by 1-7-30 in new schedules', async () => {
      await completeRevisions(device.account, [IMPULSE])

      expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2028-01-17')
    })

    it('stay stored', () => {
      expect(device.getState().profile.intervals).toEqual([2, 5, 9])
    })

    it('apply again after a new purchase', async () => {
      await buyPremium(device.account)

      expect(selectIntervals(device.getState())).toEqual([2, 5, 9])
    })
  })
})
