import { clamp, sortBy, sumBy } from 'es-toolkit'

import { getDueDate, isDue, wasRevisedOn } from '../progress/topicProgress'
import type { CompletedTopic } from '../progress/topicProgress'
import type { Topic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'

export interface ScheduledRevision extends CompletedTopic {
  dueOn: LocalDate
}

/** A sixth of the topic's study time, rounded to 5 minutes. */
export function getRevisionMinutes({ estMinutes }: Pick<Topic, 'estMinutes'>): number {
  return clamp(Math.round(estMinutes / 6 / 5) * 5, 5, 20)
}

export function sumRevisionMinutes(items: { topic: Topic }[]): number {
  return sumBy(items, ({ topic }) => getRevisionMinutes(topic))
}

/** A topic that is due again counts as due work instead, so that it takes its minutes once. */
export function sumMinutesRevisedOn(completedTopics: CompletedTopic[], date: LocalDate): number {
  return sumRevisionMinutes(
    completedTopics.filter(
      ({ progress }) => wasRevisedOn(progress, date) && !isDue(progress, date),
    ),
  )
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
