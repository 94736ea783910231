import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'
import { round } from 'es-toolkit'

import { formatCount } from '../text/formatNumber'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { formatDate, formatShortDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { LearningPace, Pace } from './pace'
import type { PlanInput } from './planInput'

type PlanDates = Pick<PlanInput, 'today' | 'examDate'>

// A finish date further past the exam than this tells the student nothing.
const MAX_PROJECTION_DAYS = 180

/** The projected finish date, or `null` when it is unknown or misses the target. */
function getOnPaceFinishDate({ projectedFinishDate, targetDate }: LearningPace): LocalDate | null {
  return projectedFinishDate !== null && projectedFinishDate <= targetDate
    ? projectedFinishDate
    : null
}

/** One line. A student who is behind reads the next step, never the deficit. */
export function describePace(pace: Pace, dates: PlanDates): string {
  if (pace.status === 'exam_reached') return 'Your plan is complete'
  if (pace.status === 'syllabus_complete') return 'Syllabus done, now revise'

  const isExamTomorrow = pace.status !== 'before_final_round' && pace.targetDate === dates.today
  if (isExamTomorrow) return 'Revise lightly, then sleep well'

  const finishDate = getOnPaceFinishDate(pace)
  if (finishDate) return `On pace to finish ${describeDeadline(finishDate, dates)}`
  if (pace.status === 'partial') return describeCoverage(pace)
  return describeTarget(pace)
}

export function describePaceBasis(pace: Pace, dates: PlanDates): string {
  if (pace.status === 'exam_reached') return 'No study days are left'
  if (pace.status === 'syllabus_complete') return 'Every topic is covered'
  if (getOnPaceFinishDate(pace)) return 'If you keep going like this'
  if (pace.status === 'partial') return 'If your whole daily goal goes to new topics'

  const milestone = pace.status === 'before_final_round' ? 'the final round' : 'your exam'
  return `To finish ${describeDeadline(pace.targetDate, dates)}, before ${milestone}`
}

/** The finish date that `describePace` leaves out for a student who is behind. */
export function describeProjection(pace: LearningPace, dates: PlanDates): string | null {
  const finishDate = pace.projectedFinishDate
  if (finishDate === null || getOnPaceFinishDate(pace)) return null
  if (countDaysBetween(dates.examDate, finishDate) > MAX_PROJECTION_DAYS) {
    return 'At your recent pace, topics will be left on exam day. Each extra one you finish counts.'
  }
  const suffix = finishDate > dates.examDate ? ', after the exam' : ''
  return `At your recent pace you finish ${describeDeadline(finishDate, dates)}${suffix}. Each extra topic helps you finish sooner.`
}

/** Rounds down, so that a plan which leaves topics out never reads as 100%. */
function describeCoverage({ coverageRatio }: LearningPace): string {
  const percent = Math.floor(coverageRatio * 100)
  return percent === 0 ? 'Every topic you finish counts' : `Syllabus can reach ${percent}%`
}

/** Rounding a low daily rate up to whole topics would overstate it, so it is given per week. */
export function getRatePeriod(pace: LearningPace): { name: 'day' | 'week'; dayCount: number } {
  return pace.requiredTopicsPerDay < 1.5
    ? { name: 'week', dayCount: 7 }
    : { name: 'day', dayCount: 1 }
}

/** The topics needed in each period of `getRatePeriod`, rounded up to one decimal. */
export function getRequiredRate(pace: LearningPace): number {
  // Removes the floating-point error that would round 5.6 up to 5.7.
  const tenths = round(pace.requiredTopicsPerDay * getRatePeriod(pace).dayCount * 10, 6)
  return Math.ceil(tenths) / 10
}

function describeTarget(pace: LearningPace): string {
  const rate = getRequiredRate(pace)
  if (Math.ceil(rate) >= pace.remainingTopicCount) {
    return `Just ${formatCount(pace.remainingTopicCount, 'topic')} to go`
  }
  const upperBound = formatCount(Math.ceil(rate), 'topic')
  // Alternating between 4 and 5 topics meets a rate of up to 4.5.
  const isRange = rate > 1 && rate % 1 > 0 && rate % 1 <= 0.5
  const target = isRange ? `${Math.floor(rate)}–${upperBound}` : upperBound
  return `Aim for ${target} a ${getRatePeriod(pace).name}`
}

function describeDeadline(date: LocalDate, { today, examDate }: PlanDates): string {
  // Beside the exam date, a date without a year reads as the exam's year.
  const text = isSameYear(parseISO(date), parseISO(examDate))
    ? formatShortDate(date, today)
    : formatDate(date, 'dayMonthYear')
  return preventLineBreaks(`by ${text}`)
}
