import { listVisibleSubjectIds, toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import { getAnswerTotal } from './answerTotals'
import { DEFAULT_MAX_SCORE_TEXT } from './mockTestForm'
import type { MockTestValues } from './mockTestForm'

export type ScoreValues = Pick<MockTestValues, 'score' | 'maxScore'>

/** `entered` holds what the student entered. Its blanks are filled from `answerCounts`. */
export function resolveScoreValues(
  entered: ScoreValues,
  answerCounts: AnswerCountValues,
): ScoreValues {
  const derived = deriveScoreValues(answerCounts)
  const score = entered.score || derived.score
  const maxScore = score === derived.score ? derived.maxScore : DEFAULT_MAX_SCORE_TEXT
  return { score, maxScore: entered.maxScore || maxScore }
}

/** A value that a form opens with counts as entered unless its answer counts produce it. */
export function getEnteredValues({ score, maxScore, answerCounts }: MockTestValues): ScoreValues {
  const enteredScore = score === deriveScoreValues(answerCounts).score ? '' : score
  const resolved = resolveScoreValues({ score: enteredScore, maxScore: '' }, answerCounts)
  return { score: enteredScore, maxScore: maxScore === resolved.maxScore ? '' : maxScore }
}

function deriveScoreValues(answerCounts: AnswerCountValues): ScoreValues {
  const total = getAnswerTotal(answerCounts)
  // The total of some subjects, with no maximum of its own, would be saved as a score out of 720.
  const hasEverySubject =
    toSubjectResults(answerCounts).length === listVisibleSubjectIds(answerCounts).length
  return {
    score: total && (total.maxScore || hasEverySubject) ? String(total.score) : '',
    maxScore: total?.maxScore ? String(total.maxScore) : DEFAULT_MAX_SCORE_TEXT,
  }
}
