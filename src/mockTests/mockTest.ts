import { sortBy, sumBy } from 'es-toolkit'

import type { MockTestDetails, SubjectResult } from '../api/types'
import type { SubjectId } from '../syllabus/syllabus'
import { getRatio } from '../text/formatNumber'

export const RECENT_TEST_COUNT = 3
const MARKS_PER_CORRECT_ANSWER = 4
const PENALTY_PER_INCORRECT_ANSWER = 1

/** An incorrect answer costs the marks it would have earned plus the penalty. */
export const LOST_MARKS_PER_QUESTION = {
  incorrect: MARKS_PER_CORRECT_ANSWER + PENALTY_PER_INCORRECT_ANSWER,
  unattempted: MARKS_PER_CORRECT_ANSWER,
}

export interface MockTest extends MockTestDetails {
  id: string
}

/** The fields that the student edits. */
export type MockTestInput = Omit<MockTestDetails, 'createdAt'>

export interface ScoreChange {
  amount: number
  /** Marks are comparable only between tests with the same maximum. */
  unit: 'marks' | 'percentage_points'
}

/** Oldest first. */
export function sortMockTests(tests: MockTest[]): MockTest[] {
  return sortBy(tests, ['takenOn', 'createdAt', 'id'])
}

export function sumMarks(results: SubjectResult[]): number {
  return sumBy(
    results,
    ({ correct, incorrect }) =>
      correct * MARKS_PER_CORRECT_ANSWER - incorrect * PENALTY_PER_INCORRECT_ANSWER,
  )
}

export function getLostMarks(results: SubjectResult[]): { incorrect: number; unattempted: number } {
  return {
    incorrect: sumBy(results, (result) => result.incorrect) * LOST_MARKS_PER_QUESTION.incorrect,
    unattempted:
      sumBy(results, (result) => result.unattempted) * LOST_MARKS_PER_QUESTION.unattempted,
  }
}

/** The share of the available marks that `result` earned. A negative total counts as 0. */
export function getMarksRatio(result: SubjectResult): number {
  const questionCount = result.correct + result.incorrect + result.unattempted
  return getRatio(Math.max(0, sumMarks([result])), questionCount * MARKS_PER_CORRECT_ANSWER)
}

/** `null` when no question was attempted. */
export function getAccuracy(results: SubjectResult[]): number | null {
  const attemptedCount = sumBy(results, ({ correct, incorrect }) => correct + incorrect)
  return attemptedCount === 0 ? null : sumBy(results, (result) => result.correct) / attemptedCount
}

/** `tests` are oldest first. Combined Biology counts apply to both Botany and Zoology. */
export function getRecentAccuracy(tests: MockTest[], subjectId: SubjectId): number | null {
  const isBiology = subjectId === 'botany' || subjectId === 'zoology'
  const results = tests
    .slice(-RECENT_TEST_COUNT)
    .flatMap((test) => test.subjects)
    .filter(
      (result) => result.subjectId === subjectId || (isBiology && result.subjectId === 'biology'),
    )
  return getAccuracy(results)
}

export function getScoreChange(previousTest: MockTest, test: MockTest): ScoreChange {
  if (previousTest.maxScore === test.maxScore) {
    return { amount: test.score - previousTest.score, unit: 'marks' }
  }
  const ratioChange = test.score / test.maxScore - previousTest.score / previousTest.maxScore
  return { amount: Math.round(ratioChange * 100), unit: 'percentage_points' }
}
