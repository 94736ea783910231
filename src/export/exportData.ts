import type { StudySessionDetails } from '../api/types'
import type { MockTest } from '../mockTests/mockTest'
import type { Note } from '../notes/topicNote'
import type { Task } from '../planner/task'
import type { Profile } from '../profile/profile'
import type { ProgressByTopicId } from '../progress/topicProgress'
import type { LocalDate } from '../time/localDate'

/** Every list is oldest first. */
export interface ExportData {
  today: LocalDate
  profile: Profile
  totalXp: number
  streak: number
  progressByTopicId: ProgressByTopicId
  studyMinutesByDate: ReadonlyMap<LocalDate, number>
  notesByTopicId: Record<string, Note>
  sessions: StudySessionDetails[]
  mockTests: MockTest[]
  tasks: Task[]
}
