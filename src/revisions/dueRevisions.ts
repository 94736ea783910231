import { sortBy } from 'es-toolkit'

import { getDueDate } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import type { LocalDate } from '../time/localDate'

export interface ScheduledRevision extends CompletedTopic {
  dueOn: LocalDate
}

export function listScheduledRevisions(
  completedTopics: CompletedTopic[],
  today: LocalDate,
): ScheduledRevision[] {
  const revisions: ScheduledRevision[] = []
  for (const { topic, progress } of completedTopics) {
    const dueOn = getDueDate(progress, today)
    if (dueOn !== null) revisions.push({ topic, progress, dueOn })
  }
  return revisions
}

/** Due today or overdue, oldest first. */
export function listDueRevisions(
  completedTopics: CompletedTopic[],
  today: LocalDate,
): ScheduledRevision[] {
  const revisions = listScheduledRevisions(completedTopics, today)
  return sortBy(
    revisions.filter(({ dueOn }) => dueOn <= today),
    ['dueOn'],
  )
}
