import { formatCount } from '../text/formatNumber'
import { toSubjectResults } from './answerCounts'
import type { AnswerCountValues } from './answerCounts'
import { countQuestions, hasEverySubject, sumAvailableMarks, sumMarks } from './mockTest'
import type { MockTest } from './mockTest'
import { formatMarks } from './scoreText'

interface AnswerTotal {
  /** Can be negative, which `score` cannot. */
  marks: number
  score: number
  /** `null` while a subject lacks its unattempted count, so its size is unknown. */
  maxScore: number | null
}

/** `null` without counts, or when one is not a number. */
export function getAnswerTotal(values: AnswerCountValues): AnswerTotal | null {
  const results = toSubjectResults(values)
  const availableMarks = sumAvailableMarks(results)
  if (availableMarks === 0 || Number.isNaN(availableMarks)) return null

  const marks = sumMarks(results)
  const isComplete = results.every(({ unattempted }) => unattempted !== null)
  return { marks, score: toScore(marks), maxScore: isComplete ? availableMarks : null }
}

/** `null` when the answer counts are absent or account for the score and the maximum. */
export function describeAnswerMismatch({ subjects, score, maxScore }: MockTest): string | null {
  const marks = sumMarks(subjects)
  const availableMarks = sumAvailableMarks(subjects)
  const isScoreEqual = toScore(marks) === score
  if (subjects.length === 0 || (isScoreEqual && availableMarks === maxScore)) return null

  const coversTest = availableMarks >= maxScore || hasEverySubject(subjects)
  if (coversTest && !isScoreEqual) {
    return `Your answers add up to ${formatMarks(marks)}, which differs from this score. Edit the test if that is a mistake.`
  }
  const questions = formatCount(countQuestions(subjects), 'question')
  const coverage = `The answers below cover ${questions}, worth ${availableMarks} marks.`
  if (!isScoreEqual) return `${coverage} Edit the test to add the other subjects.`
  if (availableMarks < maxScore && subjects.some(({ unattempted }) => unattempted === null)) {
    return `${coverage} Edit the test to add the questions you left unattempted.`
  }
  return `${coverage} Edit the test if its maximum of ${maxScore} is a mistake.`
}

function toScore(marks: number): number {
  return Math.max(0, marks)
}
