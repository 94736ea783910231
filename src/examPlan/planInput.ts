import type { CompletedTopic } from '../progress/topicProgress'
import type { LocalDate } from '../time/localDate'
import type { UpcomingTest } from './upcomingTests'

/** Everything that the exam plan is derived from. The plan itself is never stored. */
export interface PlanInput {
  today: LocalDate
  examDate: LocalDate
  limitMinutes: number
  /** In syllabus order. */
  completedTopics: CompletedTopic[]
  /** Earliest first. */
  pendingTests: UpcomingTest[]
}
