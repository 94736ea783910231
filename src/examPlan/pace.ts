import { clamp } from 'es-toolkit'

import type { Completion } from '../progress/completion'
import { addDays, countDaysBetween, isInRange } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { getFinalRoundStartDate } from './finalRound'
import type { PlanInput } from './planInput'

const PACE_WINDOW_DAYS = 14
const MIN_HISTORY_DAYS = 7

export interface LearningPace {
  /** The deadline that the daily goal can meet. `partial` means that it meets neither. */
  status: 'before_final_round' | 'before_exam' | 'partial'
  targetDate: LocalDate
  remainingTopicCount: number
  requiredTopicsPerDay: number
  /** The share of the syllabus that is complete on `targetDate` at the required pace. */
  coverageRatio: number
  /** `null` with under a week of history. */
  actualTopicsPerDay: number | null
  projectedFinishDate: LocalDate | null
}

export type Pace = LearningPace | { status: 'syllabus_complete' } | { status: 'exam_reached' }

export function getPace(input: PlanInput, completion: Completion, dailyGoalMin: number): Pace {
  const { today, examDate } = input
  const { completedCount, totalCount, remainingMinutes } = completion
  const remainingCount = totalCount - completedCount
  if (today >= examDate) return { status: 'exam_reached' }
  if (remainingCount === 0) return { status: 'syllabus_complete' }

  const requiredDayCount = remainingMinutes / dailyGoalMin
  const status = getDeadlineStatus(input, requiredDayCount)
  const deadline = status === 'before_final_round' ? getFinalRoundStartDate(examDate) : examDate
  const dayCount = countDaysBetween(today, deadline)
  const reachableCount = remainingCount * Math.min(1, dayCount / requiredDayCount)
  const actualTopicsPerDay = getActualTopicsPerDay(input)
  return {
    status,
    targetDate: addDays(deadline, -1),
    remainingTopicCount: remainingCount,
    requiredTopicsPerDay: reachableCount / dayCount,
    coverageRatio: (completedCount + reachableCount) / totalCount,
    actualTopicsPerDay,
    projectedFinishDate: actualTopicsPerDay
      ? addDays(today, Math.ceil(remainingCount / actualTopicsPerDay) - 1)
      : null,
  }
}

function getDeadlineStatus(
  { today, examDate }: PlanInput,
  requiredDayCount: number,
): LearningPace['status'] {
  if (requiredDayCount <= countDaysBetween(today, getFinalRoundStartDate(examDate))) {
    return 'before_final_round'
  }
  return requiredDayCount <= countDaysBetween(today, examDate) ? 'before_exam' : 'partial'
}

// Prior study has no `completedOn`, so it does not count.
function getActualTopicsPerDay({ completedTopics, today }: PlanInput): number | null {
  const completionDates = completedTopics
    .map(({ progress }) => progress.completedOn)
    .filter((date) => date !== null)
    .filter((date) => date <= today)
  const firstDate = completionDates.reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today,
  )
  if (countDaysBetween(firstDate, today) + 1 < MIN_HISTORY_DAYS) return null

  function getRateEndingOn(endDate: LocalDate): number {
    const historyDayCount = countDaysBetween(firstDate, endDate) + 1
    const dayCount = clamp(historyDayCount, MIN_HISTORY_DAYS, PACE_WINDOW_DAYS)
    const range = { startDate: addDays(endDate, 1 - dayCount), endDate }
    return completionDates.filter((date) => isInRange(date, range)).length / dayCount
  }
  // Today is not over, so it can raise the rate but not lower it.
  return Math.max(getRateEndingOn(addDays(today, -1)), getRateEndingOn(today))
}
