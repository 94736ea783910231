import { array, object, string } from 'yup'
import type { ObjectSchema } from 'yup'

import type { SubjectResult, UpcomingTestDetails } from '../api/types'
import {
  createFieldSchema,
  createIntegerSchema,
  createNameSchema,
  createPastDateSchema,
} from '../text/fieldSchemas'
import { parseInteger } from '../text/parseNumber'
import type { LocalDate } from '../time/localDate'
import { answerCountsSchema, toAnswerCountValues, toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import type { MockTest, MockTestInput } from './mockTest'
import {
  formatPercentile,
  getPercentileError,
  getScoreError,
  parsePercentile,
  parseScore,
} from './scoreText'

export const DEFAULT_MAX_SCORE_TEXT = '720'
const HIGHEST_MAX_SCORE = 2000

export interface MockTestValues {
  name: string
  takenOn: LocalDate
  score: string
  maxScore: string
  percentile: string
  answerCounts: AnswerCountValues
  weakChapterIds: string[]
  upcomingTestId: string | null
}

export const testNameSchema = createNameSchema(80, 'Give the test a name.')

// A score is checked only against a readable maximum. Any other maximum shows its own error.
const scoreSchema = string()
  .defined()
  .when('maxScore', ([maxScoreText = '']: string[], schema) => {
    const maxScore = parseInteger(maxScoreText)
    return maxScore > 0 ? createFieldSchema((text) => getScoreError(text, maxScore)) : schema
  })

export function createMockTestSchema(today: LocalDate): ObjectSchema<MockTestValues> {
  return object({
    name: testNameSchema,
    takenOn: createPastDateSchema(today),
    score: scoreSchema,
    maxScore: createIntegerSchema({ min: 1, max: HIGHEST_MAX_SCORE }),
    percentile: createFieldSchema(getPercentileError),
    answerCounts: answerCountsSchema,
    weakChapterIds: array(string().defined()).defined(),
    upcomingTestId: string().nullable().defined(),
  })
}

export function createMockTestValues(
  today: LocalDate,
  tests: MockTest[],
  upcomingTest?: UpcomingTestDetails & { id: string },
): MockTestValues {
  return {
    name: upcomingTest?.name ?? '',
    takenOn: upcomingTest && upcomingTest.scheduledOn < today ? upcomingTest.scheduledOn : today,
    score: '',
    maxScore: DEFAULT_MAX_SCORE_TEXT,
    percentile: '',
    answerCounts: createAnswerCountValues([], tests),
    weakChapterIds: [],
    upcomingTestId: upcomingTest?.id ?? null,
  }
}

export function toMockTestValues(test: MockTest, tests: MockTest[]): MockTestValues {
  return {
    name: test.name,
    takenOn: test.takenOn,
    score: String(test.score),
    maxScore: String(test.maxScore),
    percentile: test.percentile === null ? '' : formatPercentile(test.percentile),
    answerCounts: createAnswerCountValues(test.subjects, tests),
    weakChapterIds: test.weakChapterIds,
    upcomingTestId: test.upcomingTestId,
  }
}

export function toMockTestInput(values: MockTestValues): MockTestInput {
  const { score, maxScore, percentile, answerCounts, ...fields } = values
  return {
    ...fields,
    score: parseScore(score).score,
    maxScore: parseInteger(maxScore),
    percentile: percentile === '' ? null : parsePercentile(percentile),
    subjects: toSubjectResults(answerCounts),
  }
}

/** Without Biology counts in `results`, the layout is that of the latest of `tests` with some. */
function createAnswerCountValues(results: SubjectResult[], tests: MockTest[]): AnswerCountValues {
  const biologyResult = [...tests.flatMap((test) => test.subjects), ...results].findLast(
    ({ subjectId }) => subjectId !== 'physics' && subjectId !== 'chemistry',
  )
  return {
    ...toAnswerCountValues(results),
    isBiologyCombined: biologyResult?.subjectId === 'biology',
  }
}
