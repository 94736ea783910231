import { beforeEach, describe, expect, it } from 'vitest'

import { advanceToStageTwo, resumeOn, undoLastAction } from '../../tests/support/arrangeAccount'
import { getProgress, readRecords } from '../../tests/support/deviceState'
import type { TestDevice } from '../../tests/support/testDevice'
import { IMPULSE } from '../../tests/support/topics'
import { startDevice } from '../../tests/support/vitestDevice'
import { getChapter, TOPICS } from '../syllabus/syllabus'
import { selectCompletedTopics, selectDailyPlan, selectTotalXp } from './selectors'
import { clearTopic, completeTopics, recordPriorStudy, setTopicCompleted } from './topicActions'

const CHAPTER_TOPICS = getChapter(IMPULSE.chapterId).topics

let device: TestDevice

beforeEach(async () => {
  device = await startDevice()
})

describe('completing a topic', () => {
  it('on 10 January at 05:00 makes it due on 11 January', async () => {
    resumeOn(device, '2027-01-10', '05:00')

    await completeTopics(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)).toMatchObject({
      status: 'completed',
      nextReviewOn: '2027-01-11',
    })
  })

  it('names the topic, its XP and its due date in the snackbar', async () => {
    await completeTopics(device.account, [IMPULSE])

    expect(device.getState().snackbar).toMatchObject({
      title: 'Impulse',
      detail: 'Completed · +10 XP · revise\u00A0tomorrow',
    })
  })

  it('writes one event on a double tap', async () => {
    await Promise.all([1, 2].map(() => completeTopics(device.account, [IMPULSE])))

    expect(await readRecords(device, 'topic_event')).toHaveLength(1)
  })

  it('awards 10 XP once when completed and cleared ten times', async () => {
    for (let count = 0; count < 10; count += 1) {
      await setTopicCompleted(device.account, IMPULSE, true)
      await setTopicCompleted(device.account, IMPULSE, false)
    }

    expect(selectTotalXp(device.getState())).toBe(10)
  })

  it('reverses the XP on Undo', async () => {
    await completeTopics(device.account, [IMPULSE])

    await undoLastAction(device)

    expect(selectTotalXp(device.getState())).toBe(0)
  })
})

describe('completing a chapter with one topic at stage 2', () => {
  beforeEach(async () => {
    await advanceToStageTwo(device, IMPULSE)
    await completeTopics(device.account, CHAPTER_TOPICS)
  })

  it('completes all ten topics', () => {
    expect(selectCompletedTopics(device.getState())).toHaveLength(10)
  })

  it('reports the nine new topics', () => {
    expect(device.getState().snackbar).toMatchObject({
      title: '9 topics',
      detail: 'Completed · +90 XP · revise\u00A0tomorrow',
    })
  })

  it('keeps the existing schedule', () => {
    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 2, nextReviewOn: '2027-02-16' })
  })

  it('reverts only the new topics on Undo', async () => {
    await undoLastAction(device)

    expect(selectCompletedTopics(device.getState())).toMatchObject([{ topic: IMPULSE }])
  })
})

describe('clearing a stage 2 topic that is due on 16 February', () => {
  beforeEach(async () => {
    await advanceToStageTwo(device, IMPULSE)
    await clearTopic(device.account, IMPULSE)
  })

  it('clears the schedule', () => {
    expect(getProgress(device, IMPULSE)).toMatchObject({
      status: 'not_started',
      nextReviewOn: null,
    })
  })

  it('keeps the XP', () => {
    expect(selectTotalXp(device.getState())).toBe(20)
  })

  it('keeps the revision logs', async () => {
    expect(await readRecords(device, 'revision_log')).toHaveLength(2)
  })

  it('restores the schedule on Undo', async () => {
    await undoLastAction(device)

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 2, nextReviewOn: '2027-02-16' })
  })

  it('leaves the XP unchanged on Undo', async () => {
    await undoLastAction(device)

    expect(selectTotalXp(device.getState())).toBe(20)
  })

  it('can be undone after a second tap', async () => {
    await clearTopic(device.account, IMPULSE)

    await undoLastAction(device)

    expect(getProgress(device, IMPULSE)?.status).toBe('completed')
  })

  it('starts at stage 0 when completed again', async () => {
    await completeTopics(device.account, [IMPULSE])

    expect(getProgress(device, IMPULSE)).toMatchObject({ stage: 0, nextReviewOn: '2027-01-18' })
  })
})

describe('recording prior study', () => {
  it('fills the limit with extra revisions and makes nothing due', async () => {
    await recordPriorStudy(device.account, TOPICS)

    expect(selectDailyPlan(device.getState())).toMatchObject({
      dueRevisions: [],
      remainingMinutes: 180,
    })
  })

  it('keeps the schedule of a completed topic', async () => {
    await completeTopics(device.account, [IMPULSE])

    await recordPriorStudy(device.account, CHAPTER_TOPICS)

    expect(getProgress(device, IMPULSE)?.nextReviewOn).toBe('2027-01-10')
  })

  it('reverts the whole syllabus on Undo', async () => {
    await recordPriorStudy(device.account, TOPICS)

    await undoLastAction(device)

    expect(selectCompletedTopics(device.getState())).toEqual([])
  })
})
