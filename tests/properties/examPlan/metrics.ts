import { groupBy } from 'es-toolkit'

import { getFinalRoundStartDate } from '../../../src/examPlan/finalRound'
import type { TopicProgress } from '../../../src/progress/topicProgress'
import { sumRevisionMinutes } from '../../../src/revisions/revisionMinutes'
import { TOPICS } from '../../../src/syllabus/syllabus'
import { countDaysBetween } from '../../../src/time/localDate'
import type { LocalDate } from '../../../src/time/localDate'
import { EXAM_DATE, simulateStudent } from './simulateStudent'
import type { SimulationResult, Strategy } from './simulateStudent'
import { SEEDS } from './students'
import type { Student } from './students'

/** Lower is better for each. */
export interface Metrics {
  maxDailyRevisionCount: number
  maxDailyMinutes: number
  maxGapDays: number
  /** Completed topics without a review in the final round. */
  unreviewedTopicCount: number
  incompleteTopicCount: number
}

/** The worst value of each metric over all seeds. */
export function measureWorstCase(student: Student, strategy: Strategy): Metrics {
  const runs = SEEDS.map((seed) => measureResult(simulateStudent(student, strategy, seed)))
  const getMax = (name: keyof Metrics): number => Math.max(...runs.map((run) => run[name]))
  return {
    maxDailyRevisionCount: getMax('maxDailyRevisionCount'),
    maxDailyMinutes: getMax('maxDailyMinutes'),
    maxGapDays: getMax('maxGapDays'),
    unreviewedTopicCount: getMax('unreviewedTopicCount'),
    incompleteTopicCount: getMax('incompleteTopicCount'),
  }
}

function measureResult({ startDate, completedTopics }: SimulationResult): Metrics {
  const revisions = completedTopics.flatMap(({ topic, progress }) =>
    progress.revisionDates.map((date) => ({ topic, date })),
  )
  const dailyRevisions = Object.values(groupBy(revisions, ({ date }) => date))
  const finalRoundStartDate = getFinalRoundStartDate(EXAM_DATE)
  const unreviewedTopics = completedTopics.filter(({ progress }) =>
    progress.reviewDates.every((date) => date < finalRoundStartDate),
  )
  return {
    maxDailyRevisionCount: Math.max(...dailyRevisions.map((items) => items.length)),
    maxDailyMinutes: Math.max(...dailyRevisions.map(sumRevisionMinutes)),
    maxGapDays: Math.max(
      ...completedTopics.map(({ progress }) => getMaxGapDays(progress, startDate)),
    ),
    unreviewedTopicCount: unreviewedTopics.length,
    incompleteTopicCount: TOPICS.length - completedTopics.length,
  }
}

/** The first gap of prior study starts on `startDate`. Every topic's last gap ends at the exam. */
function getMaxGapDays({ completedOn, reviewDates }: TopicProgress, startDate: LocalDate): number {
  const gapStartDates = [completedOn ?? startDate, ...reviewDates]
  return Math.max(
    ...gapStartDates.map((date, index) => countDaysBetween(date, reviewDates[index] ?? EXAM_DATE)),
  )
}
