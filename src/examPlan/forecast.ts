import { listScheduledRevisions } from '../revisions/dueRevisions'
import { getRevisionMinutes } from '../revisions/revisionMinutes'
import { addDays, listDates } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { DailyPlan } from './dailyPlan'
import type { PlanInput } from './planInput'

const FORECAST_DAYS = 7

export interface DailyLoad {
  date: LocalDate
  minutes: number
}

/** Today's list, then the scheduled revisions of the following days. */
export function buildForecast(input: PlanInput, plan: DailyPlan): DailyLoad[] {
  const minutesByDate = getFutureMinutesByDate(input).set(input.today, plan.remainingMinutes)
  return listForecastDays(minutesByDate, input.today)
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

export function listForecastDays(
  minutesByDate: Map<LocalDate, number>,
  today: LocalDate,
): DailyLoad[] {
  const dates = listDates({ startDate: today, endDate: addDays(today, FORECAST_DAYS - 1) })
  return dates.map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 }))
}
