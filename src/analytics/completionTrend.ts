import type { CompletedTopic } from '../progress/topicProgress'
import { addDays, listDates } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'

export interface CompletionTrend {
  days: { date: LocalDate; completedCount: number }[]
  /** Topics completed within the range. */
  addedCount: number
}

/** Prior study has no date, so it is the level that the trend starts from. */
export function buildCompletionTrend(
  completedTopics: CompletedTopic[],
  range: DateRange,
): CompletionTrend {
  function countCompletedBy(date: LocalDate): number {
    return completedTopics.filter(({ progress }) => (progress.completedOn ?? date) <= date).length
  }
  return {
    days: listDates(range).map((date) => ({ date, completedCount: countCompletedBy(date) })),
    addedCount: countCompletedBy(range.endDate) - countCompletedBy(addDays(range.startDate, -1)),
  }
}
