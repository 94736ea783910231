import { mapValues, sumBy } from 'es-toolkit'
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
    .filter((subjectId) => isRowFilled(values[subjectId]))
    .map((subjectId) => ({
      subjectId,
      correct: parseCount(values[subjectId].correct) ?? 0,
      incorrect: parseCount(values[subjectId].incorrect) ?? 0,
      unattempted: parseCount(values[subjectId].unattempted),
    }))
}

/** The Biology row after combining: Botany plus Zoology when both are filled, else a filled row. */
export function combineBiologyCounts({
  botany,
  zoology,
  biology,
}: AnswerCountValues): SubjectCountValues {
  const rows = [botany, zoology].filter(isRowFilled)
  if (rows.length < 2) return isRowFilled(biology) ? biology : (rows[0] ?? biology)

  return mapValues(biology, (_, kind) => {
    // Invalid text carries over, so that validation reports it.
    const invalidRow = rows.find((row) => Number.isNaN(parseCount(row[kind])))
    if (invalidRow) return invalidRow[kind]

    const counts = rows.map((row) => parseCount(row[kind]))
    if (kind === 'unattempted' && counts.includes(null)) return ''
    return String(sumBy(counts, (count) => count ?? 0))
  })
}

/** True when splitting has hidden Biology's counts and nothing replaces them yet. */
export function hasHiddenBiologyCounts(values: AnswerCountValues): boolean {
  const { isBiologyCombined, botany, zoology, biology } = values
  return !isBiologyCombined && isRowFilled(biology) && ![botany, zoology].some(isRowFilled)
}

function isRowFilled(row: SubjectCountValues): boolean {
  return ANSWER_KINDS.some((kind) => cleanText(row[kind]) !== '')
}

function parseCount(text: string): number | null {
  return cleanText(text) === '' ? null : parseInteger(text)
}
