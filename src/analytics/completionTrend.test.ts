import { expect, it } from 'vitest'

import { createImportedTopic, replayTopic } from '../../tests/support/planBuilders'
import { BUFFER_SOLUTIONS, DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { buildCompletionTrend } from './completionTrend'

const range = { startDate: '2026-12-31', endDate: '2027-01-02' }
const completedTopics = [
  replayTopic(IMPULSE, ['complete', '2026-12-30']),
  replayTopic(BUFFER_SOLUTIONS, ['complete', '2026-12-31']),
  replayTopic(DNA_REPLICATION, ['complete', '2027-01-02']),
]

it('accumulates completed topics by date', () => {
  const { days } = buildCompletionTrend(completedTopics, range)

  expect(days.map(({ completedCount }) => completedCount)).toEqual([2, 2, 3])
})

it('counts only topics completed within the range as added', () => {
  expect(buildCompletionTrend(completedTopics, range).addedCount).toBe(2)
})

it('starts from prior study, even when it was recorded within the range', () => {
  const { days } = buildCompletionTrend([createImportedTopic(IMPULSE)], range)

  expect(days.map(({ completedCount }) => completedCount)).toEqual([1, 1, 1])
})
