import { round } from 'es-toolkit'
import { array, object, string } from 'yup'
import type { ObjectSchema } from 'yup'

import type { UpcomingTestDetails } from '../api/types'
import {
  createFieldSchema,
  createIntegerSchema,
  createNameSchema,
  createPastDateSchema,
} from '../text/fieldSchemas'
import { parseDecimal, parseInteger } from '../text/parseNumber'
import type { LocalDate } from '../time/localDate'
import { answerCountsSchema, toAnswerCountValues, toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import type { MockTest, MockTestInput } from './mockTest'

const NEET_MAX_SCORE = 720
const HIGHEST_MAX_SCORE = 2000
const PERCENTILE_DECIMALS = 7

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

const scoreSchema = createIntegerSchema({ min: 0, max: HIGHEST_MAX_SCORE }).when(
  'maxScore',
  ([maxScoreText]: string[], schema) => {
    const maxScore = parseInteger(maxScoreText ?? '')
    return maxScore > 0 ? createFieldSchema((text) => getScoreError(text, maxScore)) : schema
  },
)

const percentileSchema = createFieldSchema((text) => {
  const percentile = parseDecimal(text)
  const isValid = text === '' || (percentile >= 0 && percentile <= 100)
  return isValid ? null : 'Enter a percentile between 0 and 100, like 94.2.'
})

export function createMockTestSchema(today: LocalDate): ObjectSchema<MockTestValues> {
  return object({
    name: testNameSchema,
    takenOn: createPastDateSchema(today),
    score: scoreSchema,
    maxScore: createIntegerSchema({ min: 1, max: HIGHEST_MAX_SCORE }),
    percentile: percentileSchema,
    answerCounts: answerCountsSchema,
    weakChapterIds: array(string().defined()).defined(),
    upcomingTestId: string().nullable().defined(),
  })
}

export function createMockTestValues(
  today: LocalDate,
  upcomingTest?: UpcomingTestDetails & { id: string },
): MockTestValues {
  return {
    name: upcomingTest?.name ?? '',
    takenOn: upcomingTest?.scheduledOn ?? today,
    score: '',
    maxScore: String(NEET_MAX_SCORE),
    percentile: '',
    answerCounts: toAnswerCountValues([]),
    weakChapterIds: [],
    upcomingTestId: upcomingTest?.id ?? null,
  }
}

export function toMockTestValues(test: MockTest): MockTestValues {
  return {
    name: test.name,
    takenOn: test.takenOn,
    score: String(test.score),
    maxScore: String(test.maxScore),
    percentile: test.percentile === null ? '' : String(test.percentile),
    answerCounts: toAnswerCountValues(test.subjects),
    weakChapterIds: test.weakChapterIds,
    upcomingTestId: test.upcomingTestId,
  }
}

export function toMockTestInput(values: MockTestValues): MockTestInput {
  const { score, maxScore, percentile, answerCounts, ...fields } = values
  return {
    ...fields,
    score: parseInteger(score),
    maxScore: parseInteger(maxScore),
    percentile: percentile === '' ? null : round(parseDecimal(percentile), PERCENTILE_DECIMALS),
    subjects: toSubjectResults(answerCounts),
  }
}

function getScoreError(text: string, maxScore: number): string | null {
  const score = parseInteger(text)
  if (score > maxScore) return `Score can't be more than the maximum of ${maxScore}.`
  return score >= 0 ? null : `Enter a whole number between 0 and ${maxScore}.`
}
