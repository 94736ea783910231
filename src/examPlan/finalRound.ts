import { range } from 'es-toolkit'

import { DAILY_REVISION_LIMITS } from '../profile/profile'
import { wasReviewedSince, wasRevisedOn } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import { getRevisionMinutes, sumMinutesRevisedOn } from '../revisions/revisionMinutes'
import type { Topic } from '../syllabus/syllabus'
import { addDays, countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { listCandidates, rankByChapter } from './candidates'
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

/**
 * The days needed to revise every item once, in order, without splitting one across days.
 * `revisedMinutes` of the first day are already used.
 */
export function countRoundDays(
  items: { topic: Topic }[],
  limitMinutes: number,
  revisedMinutes = 0,
): number {
  if (items.length === 0) return 0

  let dayCount = 1
  let availableMinutes = limitMinutes - revisedMinutes
  for (const { topic } of items) {
    const minutes = getRevisionMinutes(topic)
    if (minutes > availableMinutes) {
      dayCount += 1
      availableMinutes = limitMinutes
    }
    availableMinutes -= minutes
  }
  return dayCount
}

export function countRecentlyReviewedTopics(
  completedTopics: CompletedTopic[],
  today: LocalDate,
): number {
  const startDate = addDays(today, -FINAL_ROUND_DAYS)
  return completedTopics.filter(({ progress }) => wasReviewedSince(progress, startDate, today))
    .length
}

/** `null` when what is left of the final round fits before the exam at the current limit. */
export function findRoundShortfall(input: PlanInput): RoundShortfall | null {
  const { today, examDate, limitMinutes, completedTopics } = input
  const hasStarted = today >= getFinalRoundStartDate(examDate)
  const availableDayCount = hasStarted ? countDaysBetween(today, examDate) : FINAL_ROUND_DAYS
  const revisedMinutes = hasStarted ? sumMinutesRevisedOn(completedTopics, today) : 0
  const remainingTopics = listRemainingRoundTopics(input)
  const countDays = (limit: number): number =>
    countRoundDays(remainingTopics, limit, revisedMinutes)

  const requiredDayCount = countDays(limitMinutes)
  if (availableDayCount <= 0 || requiredDayCount <= availableDayCount) return null

  const limits = range(DAILY_REVISION_LIMITS.min, DAILY_REVISION_LIMITS.max + 1, LIMIT_STEP_MINUTES)
  const requiredLimitMinutes = limits.find((limit) => countDays(limit) <= availableDayCount) ?? null
  return { availableDayCount, requiredDayCount, requiredLimitMinutes }
}

/** In the plan's order, which decides the minutes that each day leaves unused. */
function listRemainingRoundTopics(input: PlanInput): CompletedTopic[] {
  const { today, examDate } = input
  const startDate = getFinalRoundStartDate(examDate)
  const candidates = rankByChapter(
    listCandidates(input).filter(
      ({ lastReviewedOn, dueOn }) => lastReviewedOn < startDate || dueOn < examDate,
    ),
  )
  if (today < startDate) return candidates
  return candidates.filter(({ progress }) => !wasRevisedOn(progress, today))
}
