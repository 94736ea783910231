import { sortBy } from 'es-toolkit'

import { getRecentAccuracy } from '../mockTests/mockTest'
import type { MockTest } from '../mockTests/mockTest'
import { getCompletion } from '../progress/completion'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { SUBJECT_IDS, TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { getAdherence } from './adherence'
import type { RevisionOutcome } from './adherence'

export const PROFICIENCY_WEIGHTS = { completion: 0.5, adherence: 0.3, accuracy: 0.2 }

/** Every value is a ratio. A `null` part has no data and counts as 0. */
export interface Proficiency {
  subjectId: SubjectId
  score: number
  completion: number
  adherence: number | null
  accuracy: number | null
}

/** `outcomes` cover the last 30 days, and `tests` are oldest first. */
export function listProficiencies(
  progressByTopicId: ProgressByTopicId,
  outcomes: RevisionOutcome[],
  tests: MockTest[],
): Proficiency[] {
  return SUBJECT_IDS.map((subjectId) => {
    const completion = getCompletion(progressByTopicId, TOPICS_BY_SUBJECT_ID[subjectId]).ratio
    const { onTimeCount, dueCount } = getAdherence(
      outcomes.filter((outcome) => outcome.subjectId === subjectId),
    )
    const adherence = dueCount === 0 ? null : onTimeCount / dueCount
    const accuracy = getRecentAccuracy(tests, subjectId)
    const score =
      PROFICIENCY_WEIGHTS.completion * completion +
      PROFICIENCY_WEIGHTS.adherence * (adherence ?? 0) +
      PROFICIENCY_WEIGHTS.accuracy * (accuracy ?? 0)
    return { subjectId, score, completion, adherence, accuracy }
  })
}

/** Weakest first. */
export function rankSubjects(proficiencies: Proficiency[]): SubjectId[] {
  return sortBy(proficiencies, ['score']).map(({ subjectId }) => subjectId)
}
