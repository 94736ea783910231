import { boolean, object } from 'yup'
import type { ObjectSchema } from 'yup'

import type { SubjectResult, TestSubjectId } from '../api/types'
import { cleanText } from '../text/cleanText'
import { createIntegerSchema } from '../text/fieldSchemas'
import { parseInteger } from '../text/parseNumber'

export const ANSWER_KINDS = ['correct', 'incorrect', 'unattempted'] as const

type SubjectCountValues = Record<(typeof ANSWER_KINDS)[number], string>

/** Holds both forms of Biology, so that switching between them loses nothing typed. */
export interface AnswerCountValues extends Record<TestSubjectId, SubjectCountValues> {
  isBiologyCombined: boolean
}

const countSchema = createIntegerSchema({ min: 0, max: 500, isOptional: true })
const subjectSchema = object({
  correct: countSchema,
  incorrect: countSchema,
  unattempted: countSchema,
})

// A hidden row is neither validated nor saved.
export const answerCountsSchema: ObjectSchema<AnswerCountValues> = object({
  isBiologyCombined: boolean().defined(),
  physics: subjectSchema,
  chemistry: subjectSchema,
  botany: subjectSchema.when('isBiologyCombined', { is: true, then: () => object() }),
  zoology: subjectSchema.when('isBiologyCombined', { is: true, then: () => object() }),
  biology: subjectSchema.when('isBiologyCombined', { is: false, then: () => object() }),
})

export function listVisibleSubjectIds({ isBiologyCombined }: AnswerCountValues): TestSubjectId[] {
  return isBiologyCombined
    ? ['physics', 'chemistry', 'biology']
    : ['physics', 'chemistry', 'botany', 'zoology']
}

export function toAnswerCountValues(results: SubjectResult[]): AnswerCountValues {
  function toSubjectValues(subjectId: TestSubjectId): SubjectCountValues {
    const result = results.find((candidate) => candidate.subjectId === subjectId)
    return {
      correct: String(result?.correct ?? ''),
      incorrect: String(result?.incorrect ?? ''),
      unattempted: String(result?.unattempted ?? ''),
    }
  }
  return {
    isBiologyCombined: results.some((result) => result.subjectId === 'biology'),
    physics: toSubjectValues('physics'),
    chemistry: toSubjectValues('chemistry'),
    botany: toSubjectValues('botany'),
    zoology: toSubjectValues('zoology'),
    biology: toSubjectValues('biology'),
  }
}

/** A blank row is left out. In a filled row, a blank `correct` or `incorrect` is 0. */
export function toSubjectResults(values: AnswerCountValues): SubjectResult[] {
  return listVisibleSubjectIds(values)
    .filter((subjectId) => ANSWER_KINDS.some((kind) => cleanText(values[subjectId][kind]) !== ''))
    .map((subjectId) => ({
      subjectId,
      correct: parseCount(values[subjectId].correct) ?? 0,
      incorrect: parseCount(values[subjectId].incorrect) ?? 0,
      unattempted: parseCount(values[subjectId].unattempted),
    }))
}

function parseCount(text: string): number | null {
  return cleanText(text) === '' ? null : parseInteger(text)
}
