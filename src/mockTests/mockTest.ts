import { sortBy, sumBy } from 'es-toolkit'

import type { MockTestDetails, SubjectResult } from '../api/types'
import type { SubjectId } from '../syllabus/syllabus'
import { formatCount, formatPercent, getRatio } from '../text/formatNumber'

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
  isImprovement: boolean
  /** `31 marks` or `from 54% to 58%` */
  description: string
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

export function countQuestions(results: SubjectResult[]): number {
  return sumBy(
    results,
    ({ correct, incorrect, unattempted }) => correct + incorrect + (unattempted ?? 0),
  )
}

export function sumAvailableMarks(results: SubjectResult[]): number {
  return countQuestions(results) * MARKS_PER_CORRECT_ANSWER
}

export function hasEverySubject(results: SubjectResult[]): boolean {
  const isBiologyCombined = results.some(({ subjectId }) => subjectId === 'biology')
  return results.length === (isBiologyCombined ? 3 : 4)
}

export function getLostMarks(results: SubjectResult[]): { incorrect: number; unattempted: number } {
  return {
    incorrect: sumBy(results, (result) => result.incorrect) * LOST_MARKS_PER_QUESTION.incorrect,
    unattempted:
      sumBy(results, (result) => result.unattempted ?? 0) * LOST_MARKS_PER_QUESTION.unattempted,
  }
}

/** The share of the available marks that `result` earned. A negative total counts as 0. */
export function getMarksRatio(result: SubjectResult): number {
  return getRatio(Math.max(0, sumMarks([result])), sumAvailableMarks([result]))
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

/** The test to compare `test` with, preferring one with its maximum. `tests` are oldest first. */
export function findPreviousTest(tests: MockTest[], test: MockTest): MockTest | undefined {
  const earlierTests = tests.slice(0, tests.indexOf(test))
  return earlierTests.findLast(({ maxScore }) => maxScore === test.maxScore) ?? earlierTests.at(-1)
}

/** `null` without a change. Marks are comparable only between tests with the same maximum. */
export function getScoreChange(previousTest: MockTest, test: MockTest): ScoreChange | null {
  const previousRatio = previousTest.score / previousTest.maxScore
  const ratio = test.score / test.maxScore
  const isImprovement = ratio > previousRatio
  if (previousTest.maxScore === test.maxScore) {
    const markCount = Math.abs(test.score - previousTest.score)
    return markCount === 0 ? null : { isImprovement, description: formatCount(markCount, 'mark') }
  }
  const [previousPercent, percent] = [previousRatio, ratio].map(formatPercent)
  if (percent === previousPercent) return null
  return { isImprovement, description: `from ${previousPercent} to ${percent}` }
}
