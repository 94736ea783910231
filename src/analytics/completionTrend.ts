import type { CompletedTopic } from '../progress/topicProgress'
import { listDates } from '../time/localDate'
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
  const completionDates = completedTopics.map(({ progress }) => progress.completedOn)
  const laterDates = completionDates
    .filter((date) => date !== null)
    .filter((date) => date >= range.startDate)
  const initialCount = completedTopics.length - laterDates.length
  function countCompletedBy(date: LocalDate): number {
    return initialCount + laterDates.filter((completedOn) => completedOn <= date).length
  }
  return {
    days: listDates(range).map((date) => ({ date, completedCount: countCompletedBy(date) })),
    addedCount: countCompletedBy(range.endDate) - initialCount,
  }
}
