import { describe, expect, it } from 'vitest'

import {
  applyRevisions,
  createDueTopic,
  createEventRecords,
  createImportedTopic,
  createPlanInput,
} from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { buildTopicProgress } from '../progress/topicProgress'
import { TOPICS } from '../syllabus/syllabus'
import { buildDailyPlan } from './dailyPlan'

// 10, 10 and 15 minutes.
const DUE_TOPICS = [
  createDueTopic(IMPULSE, '2027-01-07'),
  createDueTopic(BUFFER_SOLUTIONS, '2027-01-09'),
  createDueTopic(DNA_REPLICATION, '2027-01-09'),
]

describe('buildDailyPlan', () => {
  it('is empty when nothing is completed', () => {
    const plan = buildDailyPlan(createPlanInput())

    expect(plan).toMatchObject({ remainingCount: 0, remainingMinutes: 0, hasBacklog: false })
  })

  it('totals due and overdue revisions', () => {
    const plan = buildDailyPlan(createPlanInput({ completedTopics: DUE_TOPICS }))

    expect(plan).toMatchObject({ remainingCount: 3, remainingMinutes: 35, overdueCount: 1 })
  })

  it.each([
    [35, false],
    [34, true],
  ])('with 35 minutes due and a limit of %i has a backlog: %s', (limitMinutes, expected) => {
    const input = createPlanInput({ completedTopics: DUE_TOPICS, limitMinutes })

    expect(buildDailyPlan(input).hasBacklog).toBe(expected)
  })

  it('counts the minutes revised today towards a backlog', () => {
    const input = createPlanInput({ completedTopics: DUE_TOPICS, limitMinutes: 30 })

    expect(buildDailyPlan(applyRevisions(input, [{ topic: IMPULSE }])).hasBacklog).toBe(true)
  })

  it('has no backlog once everything due is done, even over the limit', () => {
    const input = createPlanInput({ completedTopics: DUE_TOPICS, limitMinutes: 20 })

    expect(buildDailyPlan(applyRevisions(input, DUE_TOPICS)).hasBacklog).toBe(false)
  })

  it('lists every due revision, even over the limit', () => {
    const input = createPlanInput({ completedTopics: DUE_TOPICS, limitMinutes: 20 })

    expect(buildDailyPlan(input).dueRevisions).toHaveLength(3)
  })

  it('lists due revisions after the exam has passed', () => {
    const input = createPlanInput({ completedTopics: DUE_TOPICS, examDate: '2027-01-01' })

    expect(buildDailyPlan(input).dueRevisions).toHaveLength(3)
  })

  it('stays empty after the whole list is done', () => {
    const input = createPlanInput({ completedTopics: TOPICS.map(createImportedTopic) })

    const plan = buildDailyPlan(applyRevisions(input, buildDailyPlan(input).extraRevisions))

    expect(plan).toMatchObject({ remainingCount: 0, revisedMinutes: 180 })
  })

  it('counts a topic once when another device revised it today and it is still due', () => {
    const progress = buildTopicProgress([
      ...createEventRecords(IMPULSE, [
        ['import', '2027-01-01'],
        ['reset', '2027-01-08'],
      ]),
      ...createEventRecords(
        IMPULSE,
        [
          ['import', '2027-01-01'],
          ['revise', '2027-01-09'],
        ],
        { idPrefix: 'b' },
      ),
    ])!

    const plan = buildDailyPlan(
      createPlanInput({ completedTopics: [{ topic: IMPULSE, progress }] }),
    )

    expect(plan).toMatchObject({ remainingMinutes: 10, revisedMinutes: 0 })
  })
})
