import { beforeAll, describe, expect, it } from 'vitest'

import { measureWorstCase } from './examPlan/metrics'
import type { Metrics } from './examPlan/metrics'
import { STUDENTS } from './examPlan/students'

describe.each(STUDENTS)('$description', (student) => {
  let metrics: Metrics

  beforeAll(() => {
    metrics = measureWorstCase(student, 'exam_plan')
  }, 120_000)

  it('completes the syllabus at the required pace', () => {
    expect(metrics.incompleteTopicCount).toBe(0)
  })

  it('never revises for longer than the limit on one day', () => {
    expect(metrics.maxDailyMinutes).toBeLessThanOrEqual(180)
  })

  it('reviews every completed topic in the final round', () => {
    expect(metrics.unreviewedTopicCount).toBe(0)
  })

  it('leaves no topic unreviewed for over 100 days', () => {
    expect(metrics.maxGapDays).toBeLessThanOrEqual(100)
  })
})
