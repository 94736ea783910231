import { formatCount, formatPercent } from '../text/formatNumber'
import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import type { LearningPace, Pace } from './pace'

/** The projected finish date, or `null` when it is unknown or misses the target. */
function getOnPaceFinishDate({ projectedFinishDate, targetDate }: LearningPace): LocalDate | null {
  return projectedFinishDate !== null && projectedFinishDate <= targetDate
    ? projectedFinishDate
    : null
}

/** One line. A student who is behind reads the next step, never the deficit. */
export function describePace(pace: Pace, today: LocalDate): string {
  if (pace.status === 'exam_reached') return 'Your plan is complete'
  if (pace.status === 'syllabus_complete') return 'Syllabus done, now revise'

  const finishDate = getOnPaceFinishDate(pace)
  if (finishDate) return `On pace to finish by ${formatShortDate(finishDate, today)}`
  if (pace.status === 'partial') return `Your goal covers ${formatCoverage(pace)} by exam day`
  return `${describeRate(pace.requiredTopicsPerDay)} finishes by ${formatShortDate(pace.targetDate, today)}`
}

export function describePaceBasis(pace: Pace): string {
  if (pace.status === 'exam_reached') return 'No study days are left'
  if (pace.status === 'syllabus_complete') return 'Every topic is covered'
  if (getOnPaceFinishDate(pace)) return 'At your recent pace'
  return pace.status === 'before_final_round'
    ? 'To finish before the final round'
    : 'With the days you have'
}

/** Rounds down, so that a plan which leaves topics out never reads as 100%. */
function formatCoverage({ coverageRatio }: LearningPace): string {
  return formatPercent(Math.floor(coverageRatio * 100) / 100)
}

// Rounding a low daily rate up to whole topics would overstate it, so it is given per week.
function describeRate(topicsPerDay: number): string {
  if (topicsPerDay < 1.5) return `${formatCount(Math.ceil(topicsPerDay * 7), 'topic')} a week`
  return `${Math.ceil(topicsPerDay)} topics a day`
}
