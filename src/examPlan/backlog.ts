import { sortBy } from 'es-toolkit'

import { listDueRevisions } from '../revisions/dueRevisions'
import type { ScheduledRevision } from '../revisions/dueRevisions'
import { getRevisionMinutes, sumMinutesRevisedOn } from '../revisions/revisionMinutes'
import { addDays } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { buildDailyPlan } from './dailyPlan'
import { getFutureMinutesByDate, listForecastDays } from './forecast'
import type { DailyLoad } from './forecast'
import type { PlanInput } from './planInput'

interface BacklogAssignment extends ScheduledRevision {
  assignedDate: LocalDate
}

interface BacklogPlan {
  assignments: BacklogAssignment[]
  todayCount: number
  /** The extra revisions that fit today once the assignments are made. */
  extraCount: number
  revisedMinutes: number
  lastDate: LocalDate
  forecast: DailyLoad[]
}

/** Assigns due revisions in stage order, each to the first date where it fits `limitMinutes`. */
export function planBacklog(input: PlanInput): BacklogPlan {
  const { today, completedTopics, limitMinutes } = input
  const minutesByDate = getFutureMinutesByDate(input)
  const revisedMinutes = sumMinutesRevisedOn(completedTopics, today)
  minutesByDate.set(today, revisedMinutes)
  const queue = sortBy(listDueRevisions(completedTopics, today), [({ progress }) => progress.stage])

  const assignments: BacklogAssignment[] = []
  let lastDate = today
  for (const revision of queue) {
    const minutes = getRevisionMinutes(revision.topic)
    let date = today
    // Terminates because `limitMinutes` is at least `MAX_REVISION_MINUTES`.
    while ((minutesByDate.get(date) ?? 0) + minutes > limitMinutes) date = addDays(date, 1)
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + minutes)
    assignments.push({ ...revision, assignedDate: date })
    if (date > lastDate) lastDate = date
  }

  const { extraRevisions, remainingMinutes } = buildDailyPlan(applyAssignments(input, assignments))
  minutesByDate.set(today, remainingMinutes)
  return {
    assignments,
    todayCount: assignments.filter(({ assignedDate }) => assignedDate === today).length,
    extraCount: extraRevisions.length,
    revisedMinutes,
    lastDate,
    forecast: listForecastDays(minutesByDate, today),
  }
}

function applyAssignments(input: PlanInput, assignments: BacklogAssignment[]): PlanInput {
  const dateByTopic = new Map(assignments.map(({ topic, assignedDate }) => [topic, assignedDate]))
  const completedTopics = input.completedTopics.map(({ topic, progress }) => ({
    topic,
    progress: { ...progress, nextReviewOn: dateByTopic.get(topic) ?? progress.nextReviewOn },
  }))
  return { ...input, completedTopics }
}
