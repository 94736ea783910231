import { clamp, maxBy, round } from 'es-toolkit'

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
  /** The days that `actualTopicsPerDay` is averaged over, or 0 without it. */
  measuredDayCount: number
  projectedFinishDate: LocalDate | null
}

export type Pace = LearningPace | { status: 'syllabus_complete' } | { status: 'exam_reached' }

export function getPace(input: PlanInput, completion: Completion, dailyGoalMin: number): Pace {
  const { today, examDate, completedTopics } = input
  const { completedCount, totalCount, remainingMinutes } = completion
  const remainingCount = totalCount - completedCount
  if (today >= examDate) return { status: 'exam_reached' }
  if (remainingCount === 0) return { status: 'syllabus_complete' }

  const requiredDayCount = remainingMinutes / dailyGoalMin
  const status = getDeadlineStatus(input, requiredDayCount)
  const deadline = status === 'before_final_round' ? getFinalRoundStartDate(examDate) : examDate
  const dayCount = countDaysBetween(today, deadline)
  const reachableCount = remainingCount * Math.min(1, dayCount / requiredDayCount)
  const { actualTopicsPerDay, measuredDayCount } = measureRate(input)
  // Today counts as a whole day, so its completions count as remaining, up to one day's share.
  const completedTodayCount = completedTopics.filter(
    ({ progress }) => progress.completedOn === today,
  ).length
  const dayStartRate = (remainingCount + completedTodayCount) / dayCount
  const deadlineRate = Math.min(dayStartRate, remainingCount / Math.max(1, dayCount - 1))
  const projectedCount = remainingCount + Math.min(completedTodayCount, actualTopicsPerDay ?? 0)
  return {
    status,
    targetDate: addDays(deadline, -1),
    remainingTopicCount: remainingCount,
    requiredTopicsPerDay: status === 'partial' ? reachableCount / dayCount : deadlineRate,
    coverageRatio: (completedCount + reachableCount) / totalCount,
    actualTopicsPerDay,
    measuredDayCount,
    projectedFinishDate: actualTopicsPerDay
      ? addDays(today, Math.ceil(round(projectedCount / actualTopicsPerDay, 6)) - 1)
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
function measureRate({
  completedTopics,
  today,
}: PlanInput): Pick<LearningPace, 'actualTopicsPerDay' | 'measuredDayCount'> {
  const completionDates = completedTopics
    .map(({ progress }) => progress.completedOn)
    .filter((date) => date !== null)
    .filter((date) => date <= today)
  const firstDate = completionDates.reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today,
  )
  if (countDaysBetween(firstDate, today) + 1 < MIN_HISTORY_DAYS) {
    return { actualTopicsPerDay: null, measuredDayCount: 0 }
  }

  function getRateEndingOn(endDate: LocalDate): {
    actualTopicsPerDay: number
    measuredDayCount: number
  } {
    const historyDayCount = countDaysBetween(firstDate, endDate) + 1
    const dayCount = clamp(historyDayCount, MIN_HISTORY_DAYS, PACE_WINDOW_DAYS)
    const range = { startDate: addDays(endDate, 1 - dayCount), endDate }
    const topicCount = completionDates.filter((date) => isInRange(date, range)).length
    return { actualTopicsPerDay: topicCount / dayCount, measuredDayCount: dayCount }
  }
  // Today is not over, so it can raise the rate but not lower it.
  return maxBy(
    [getRateEndingOn(addDays(today, -1)), getRateEndingOn(today)],
    (rate) => rate.actualTopicsPerDay,
  )
}
