import {
  getRevisionMinutes,
  listDueRevisions,
  listScheduledRevisions,
  sumMinutesRevisedOn,
  sumRevisionMinutes,
} from '../revisions/dueRevisions'
import type { ScheduledRevision } from '../revisions/dueRevisions'
import { addDays, listDates } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { listExtraRevisions } from './extraRevisions'
import type { ExtraRevision } from './extraRevisions'
import type { PlanInput } from './planInput'

const FORECAST_DAYS = 7

export interface DailyPlan {
  dueRevisions: ScheduledRevision[]
  extraRevisions: ExtraRevision[]
  /** Due and extra revisions together. */
  remainingCount: number
  remainingMinutes: number
  overdueCount: number
  revisedMinutes: number
  /** The due revisions do not fit in what is left of the limit. */
  hasBacklog: boolean
}

export interface DailyLoad {
  date: LocalDate
  minutes: number
}

export function buildDailyPlan(input: PlanInput): DailyPlan {
  const { today, completedTopics, limitMinutes } = input
  const dueRevisions = listDueRevisions(completedTopics, today)
  const dueMinutes = sumRevisionMinutes(dueRevisions)
  const revisedMinutes = sumMinutesRevisedOn(completedTopics, today)
  const availableMinutes = limitMinutes - revisedMinutes - dueMinutes
  const extraRevisions = listExtraRevisions(input, availableMinutes)
  return {
    dueRevisions,
    extraRevisions,
    remainingCount: dueRevisions.length + extraRevisions.length,
    remainingMinutes: dueMinutes + sumRevisionMinutes(extraRevisions),
    overdueCount: dueRevisions.filter(({ dueOn }) => dueOn < today).length,
    revisedMinutes,
    hasBacklog: dueRevisions.length > 0 && availableMinutes < 0,
  }
}

/** The minutes of scheduled revisions on each date after today. */
export function getFutureMinutesByDate({
  completedTopics,
  today,
}: PlanInput): Map<LocalDate, number> {
  const minutesByDate = new Map<LocalDate, number>()
  for (const { topic, dueOn } of listScheduledRevisions(completedTopics, today)) {
    if (dueOn <= today) continue
    minutesByDate.set(dueOn, (minutesByDate.get(dueOn) ?? 0) + getRevisionMinutes(topic))
  }
  return minutesByDate
}

/** Today's list, then the scheduled revisions of the following days. */
export function buildForecast(input: PlanInput, plan: DailyPlan): DailyLoad[] {
  const minutesByDate = getFutureMinutesByDate(input).set(input.today, plan.remainingMinutes)
  return listForecastDays(minutesByDate, input.today)
}

export function listForecastDays(
  minutesByDate: Map<LocalDate, number>,
  today: LocalDate,
): DailyLoad[] {
  const dates = listDates({ startDate: today, endDate: addDays(today, FORECAST_DAYS - 1) })
  return dates.map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 }))
}
