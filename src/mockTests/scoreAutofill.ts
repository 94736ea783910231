import { toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import { getAnswerTotal } from './answerTotals'
import { hasEverySubject } from './mockTest'
import { DEFAULT_MAX_SCORE_TEXT } from './mockTestForm'
import type { MockTestValues } from './mockTestForm'

export type ScoreValues = Pick<MockTestValues, 'score' | 'maxScore'>

/** What the student entered. A blank value follows the answer counts. */
export interface EnteredValues extends ScoreValues {
  /** The maximum that was on screen when `score` was typed. */
  impliedMaxScore: string
}

export function resolveScoreValues(
  entered: EnteredValues,
  answerCounts: AnswerCountValues,
): ScoreValues {
  const derived = deriveScoreValues(answerCounts)
  const score = entered.score || derived.score
  const maxScore = score === derived.score ? derived.maxScore : entered.impliedMaxScore
  return { score, maxScore: entered.maxScore || maxScore }
}

/** A saved score counts as entered, and so does its maximum. */
export function toEnteredValues({ score, maxScore }: ScoreValues): EnteredValues {
  return { score, maxScore: score === '' ? '' : maxScore, impliedMaxScore: maxScore }
}

function deriveScoreValues(answerCounts: AnswerCountValues): ScoreValues {
  const total = getAnswerTotal(answerCounts)
  // The total of some subjects, with no maximum of its own, would be saved as a score out of 720.
  const isFullTest = hasEverySubject(toSubjectResults(answerCounts))
  return {
    score: total && (total.maxScore || isFullTest) ? String(total.score) : '',
    maxScore: total?.maxScore ? String(total.maxScore) : DEFAULT_MAX_SCORE_TEXT,
  }
}
