import { beforeEach, describe, expect, it } from 'vitest'

import { resumeOn, undoLastAction } from '../../tests/support/arrangeAccount'
import { getProgress, readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { BUFFER_SOLUTIONS, IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { getChapter } from '../syllabus/syllabus'
import { completeRevisions, resetRevisionCycle, snoozeRevision } from './revisionActions'
import { selectTotalXp } from './selectors'
import { completeTopics, recordPriorStudy } from './topicActions'

let device: TestDevice

// IMPULSE is at stage 0 and due today, 10 January.
beforeEach(async () => {
  device = await startDevice()
  await completeTopics(device.account, [IMPULSE])
  resumeOn(device, '2027-01-10')
})

describe.each([
  ['completeRevisions', () => completeRevisions(device.account, [IMPULSE])],
  ['snoozeRevision', () => snoozeRevision(device.account, IMPULSE)],
  ['resetRevisionCycle', () => resetRevisionCycle(device.account, IMPULSE)],
])('%s on a due topic', (_, runRevisionAction) => {
  it('writes one log on a double tap', async () => {
    await Promise.all([runRevisionAction(), runRevisionAction()])

    expect(await readRecords(device, 'revision_log')).toMatchObject([
      { data: { dueOn: '2027-01-10' } },
    ])
  })

  it('restores the progress on Undo', async () => {
    const previousProgress = getProgress(device, IMPULSE)
    await runRevisionAction()

    await undoLastAction(device)

    expect(getProgress(device, IMPULSE)).toEqual(previousProgress)
  })

  it('deletes the log on Undo', async () => {
    await runRevisionAction()

    await undoLastAction(device)

    expect(await readRecords(device, 'revision_log')).toEqual([])
  })
})

describe('completeRevisions', () => {
  it('moves a due topic to stage 1, due in 7 days', async () => {
    await completeRevisions(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 1, nextReviewOn: '2027-01-17' })
  })

  it('names the topic, its XP and its due date in the snackbar', async () => {
    await completeRevisions(device.account, [IMPULSE])

    expect(device.getState().snackbar).toMatchObject({
      title: 'Impulse',
      detail: 'Revised · +5 XP · back\u00A017\u00A0Jan',
    })
  })

  it('says that the last revision masters the topic', async () => {
    for (const date of ['2027-01-10', '2027-01-17', '2027-02-16']) {
      resumeOn(device, date)
      await completeRevisions(device.account, [IMPULSE])
    }

    expect(device.getState().snackbar?.detail).toBe('Mastered · +5 XP')
  })

  it('counts as the next revision before the due date', async () => {
    await completeRevisions(device.account, [IMPULSE])
    resumeOn(device, '2027-01-12')

    await completeRevisions(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 2, nextReviewOn: '2027-02-11' })
  })

  it('records an extra revision without scheduling another', async () => {
    await recordPriorStudy(device.account, [BUFFER_SOLUTIONS])

    await completeRevisions(device.account, [BUFFER_SOLUTIONS])

    expect(getProgress(device, BUFFER_SOLUTIONS)).toMatchObject({
      revisionDates: ['2027-01-10'],
      nextReviewOn: null,
    })
  })

  it("skips a chapter's topics that are not started or were revised today", async () => {
    const { topics } = getChapter(IMPULSE.chapterId)
    await recordPriorStudy(device.account, topics.slice(-2))
    await completeRevisions(device.account, [IMPULSE])

    await completeRevisions(device.account, topics)

    expect(device.getState().snackbar).toMatchObject({
      title: '2 topics',
      detail: 'Revised · +10 XP',
    })
  })
})

describe('snoozeRevision', () => {
  it.each([
    ['2027-01-10', '2027-01-11'],
    ['2027-01-20', '2027-01-21'],
  ])('on %s moves the topic to %s at the same stage', async (today, nextReviewOn) => {
    resumeOn(device, today)

    await snoozeRevision(device.account, IMPULSE)

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 0, nextReviewOn })
  })

  it('awards no XP', async () => {
    await snoozeRevision(device.account, IMPULSE)

    expect(selectTotalXp(device.getState())).toBe(10)
  })

  it('ignores a topic that is no longer due', async () => {
    await completeRevisions(device.account, [IMPULSE])

    await snoozeRevision(device.account, IMPULSE)

    expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2027-01-17')
  })
})

describe('resetRevisionCycle', () => {
  it('returns a stage 1 topic to stage 0, due tomorrow', async () => {
    await completeRevisions(device.account, [IMPULSE])
    resumeOn(device, '2027-01-17')

    await resetRevisionCycle(device.account, IMPULSE)

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 0, nextReviewOn: '2027-01-18' })
  })

  it('starts a schedule for prior study', async () => {
    await recordPriorStudy(device.account, [BUFFER_SOLUTIONS])

    await resetRevisionCycle(device.account, BUFFER_SOLUTIONS)

    expect(getProgress(device, BUFFER_SOLUTIONS)?.nextReviewOn).toBe('2027-01-11')
  })

  it('awards the 5 XP of a revision', async () => {
    await resetRevisionCycle(device.account, IMPULSE)

    expect(selectTotalXp(device.getState())).toBe(15)
  })
})
