import { expect, it } from 'vitest'

import { createImportedTopic, indexProgress, replayTopic } from '../../tests/support/planBuilders'
import { DNA_REPLICATION, IMPULSE } from '../../tests/support/topics'
import { getCompletion } from './completion'

it('weights topics equally, whatever their study time', () => {
  const progressByTopicId = indexProgress([createImportedTopic(IMPULSE)])

  expect(getCompletion(progressByTopicId, [IMPULSE, DNA_REPLICATION])).toEqual({
    completedCount: 1,
    totalCount: 2,
    ratio: 0.5,
    remainingMinutes: 90,
  })
})

it('does not count a cleared topic', () => {
  const topic = replayTopic(IMPULSE, ['complete', '2027-01-08'], ['clear', '2027-01-09'])

  expect(getCompletion(indexProgress([topic]), [IMPULSE]).completedCount).toBe(0)
})

it('has a ratio of 0 without topics', () => {
  expect(getCompletion(new Map(), []).ratio).toBe(0)
})
