import { expect, it } from 'vitest'

import {
  applyRevisions,
  createImportedTopic,
  createMasteredTopic,
  createPlanInput,
} from '../../tests/support/planBuilders'
import { DNA_REPLICATION, FRICTION, IMPULSE } from '../../tests/support/topics'
import { listCandidates, rankByChapter } from './candidates'
import type { PlanInput } from './planInput'

// Follows IMPULSE in its chapter, which has 7 past questions. DNA_REPLICATION's chapter has 20.

const INTERLEAVED_INPUT = createPlanInput({
  completedTopics: [
    createMasteredTopic(IMPULSE, '2026-08-01'),
    createMasteredTopic(FRICTION, '2026-10-01'),
    createMasteredTopic(DNA_REPLICATION, '2026-09-01'),
  ],
})

function rankTopics(input: PlanInput) {
  return rankByChapter(listCandidates(input)).map(({ topic }) => topic)
}

it('ranks a whole chapter by its oldest review', () => {
  expect(rankTopics(INTERLEAVED_INPUT)).toEqual([IMPULSE, FRICTION, DNA_REPLICATION])
})

it('keeps the order after the oldest topic is revised today', () => {
  const input = applyRevisions(INTERLEAVED_INPUT, [{ topic: IMPULSE }])

  expect(rankTopics(input)).toEqual([IMPULSE, FRICTION, DNA_REPLICATION])
})

it('ranks a topic that was never reviewed as the oldest', () => {
  const completedTopics = [
    createImportedTopic(IMPULSE),
    createMasteredTopic(DNA_REPLICATION, '2025-01-01'),
  ]

  expect(rankTopics(createPlanInput({ completedTopics }))).toEqual([IMPULSE, DNA_REPLICATION])
})

it('breaks a tie between chapters by past question count', () => {
  const completedTopics = [IMPULSE, DNA_REPLICATION].map(createImportedTopic)

  expect(rankTopics(createPlanInput({ completedTopics }))).toEqual([DNA_REPLICATION, IMPULSE])
})

it('ranks the oldest review first within a chapter', () => {
  const completedTopics = [
    createMasteredTopic(IMPULSE, '2027-01-01'),
    createImportedTopic(FRICTION),
  ]

  expect(rankTopics(createPlanInput({ completedTopics }))).toEqual([FRICTION, IMPULSE])
})
