import { range } from 'es-toolkit'

import { DAILY_REVISION_LIMITS } from '../profile/profile'
import { getLastReviewDate } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes } from '../revisions/dueRevisions'
import type { Topic } from '../syllabus/syllabus'
import { addDays, countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { PlanInput } from './planInput'

export const FINAL_ROUND_DAYS = 60
const LIMIT_STEP_MINUTES = 10

export interface RoundShortfall {
  availableDayCount: number
  requiredDayCount: number
  /** `null` when even the highest limit is too low. */
  requiredLimitMinutes: number | null
}

export function getFinalRoundStartDate(examDate: LocalDate): LocalDate {
  return addDays(examDate, -FINAL_ROUND_DAYS)
}

/** The days needed to revise every item once, in order, without splitting one across days. */
export function countRoundDays(items: { topic: Topic }[], limitMinutes: number): number {
  let dayCount = 0
  let freeMinutes = 0
  for (const { topic } of items) {
    const minutes = getRevisionMinutes(topic)
    if (minutes > freeMinutes) {
      dayCount += 1
      freeMinutes = limitMinutes
    }
    freeMinutes -= minutes
  }
  return dayCount
}

export function countRecentlyReviewed(completedTopics: CompletedTopic[], today: LocalDate): number {
  const startDate = addDays(today, -FINAL_ROUND_DAYS)
  return completedTopics.length - listUnreviewedSince(completedTopics, startDate, today).length
}

/** `null` when what is left of the final round fits before the exam at the current limit. */
export function findRoundShortfall(input: PlanInput): RoundShortfall | null {
  const { today, examDate, limitMinutes, completedTopics } = input
  const availableDayCount = Math.min(FINAL_ROUND_DAYS, countDaysBetween(today, examDate))
  const remainingTopics = listUnreviewedSince(
    completedTopics,
    getFinalRoundStartDate(examDate),
    today,
  )
  const requiredDayCount = countRoundDays(remainingTopics, limitMinutes)
  if (availableDayCount <= 0 || requiredDayCount <= availableDayCount) return null

  const limits = range(DAILY_REVISION_LIMITS.min, DAILY_REVISION_LIMITS.max + 1, LIMIT_STEP_MINUTES)
  const requiredLimitMinutes =
    limits.find((limit) => countRoundDays(remainingTopics, limit) <= availableDayCount) ?? null
  return { availableDayCount, requiredDayCount, requiredLimitMinutes }
}

function listUnreviewedSince(
  completedTopics: CompletedTopic[],
  startDate: LocalDate,
  today: LocalDate,
): CompletedTopic[] {
  return completedTopics.filter(
    ({ progress }) => (getLastReviewDate(progress, today) ?? '') < startDate,
  )
}
