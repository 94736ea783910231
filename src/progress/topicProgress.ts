import { sortBy, sumBy, uniq } from 'es-toolkit'

import type { RecordOf, TopicEvent } from '../api/types'
import { TOPICS } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate, Timestamp } from '../time/localDate'

type TopicEventRecord = RecordOf<'topic_event'>

/** A topic's current event, plus the dates derived from all its events. */
export interface TopicProgress extends TopicEvent {
  status: 'not_started' | 'completed'
  completedAt: Timestamp | null
  /** Distinct dates with a revision, ascending. */
  revisionDates: LocalDate[]
  /** Distinct dates with a revision or a completion, ascending. */
  reviewDates: LocalDate[]
  /** Ascending by precedence: the last one is current. */
  events: TopicEventRecord[]
}

export type ProgressByTopicId = ReadonlyMap<string, TopicProgress>

export interface CompletedTopic {
  topic: Topic
  progress: TopicProgress
}

/** `records` are the events of one topic. Returns `undefined` when there are none. */
export function buildTopicProgress(records: TopicEventRecord[]): TopicProgress | undefined {
  const events = sortBy(records, [
    ({ data }) => data.cycleIndex,
    ({ data }) => data.stage,
    ({ data }) => data.sequence,
    'id',
  ])
  const currentEvent = events.at(-1)?.data
  if (!currentEvent) return undefined

  const revisions = events.filter(({ data }) => isRevision(data))
  const completions = events.filter(({ data }) => data.action === 'complete')
  return {
    ...currentEvent,
    status: currentEvent.action === 'clear' ? 'not_started' : 'completed',
    completedAt: currentEvent.completedOn ? (completions.at(-1)?.updatedAt ?? null) : null,
    revisionDates: listDistinctDates(revisions),
    reviewDates: listDistinctDates([...revisions, ...completions]),
    events,
  }
}

export function isRevision({ action }: TopicEvent): boolean {
  return action === 'revise' || action === 'reset'
}

export function isCompleted(progress: TopicProgress | undefined): boolean {
  return progress?.status === 'completed'
}

/** Has passed every interval of a schedule. Prior study has no schedule, so is never mastered. */
export function isMastered({ nextReviewOn, stage, cycleIndex, events }: TopicProgress): boolean {
  const hadSchedule = events.some(({ data }) => data.cycleIndex === cycleIndex && data.nextReviewOn)
  return nextReviewOn === null && stage > 0 && hadSchedule
}

export function isPriorStudy(progress: TopicProgress): boolean {
  const isUndated = progress.completedOn === null && progress.nextReviewOn === null
  return isCompleted(progress) && isUndated && !isMastered(progress)
}

/** A schedule that was recorded under a wrong clock is due today. */
export function getDueDate(progress: TopicProgress, today: LocalDate): LocalDate | null {
  const { nextReviewOn, recordedOn } = progress
  return nextReviewOn !== null && isFutureDated(recordedOn, today) ? today : nextReviewOn
}

export function getLastReviewDate(progress: TopicProgress, today: LocalDate): LocalDate | null {
  return progress.reviewDates.findLast((date) => !isFutureDated(date, today)) ?? null
}

export function wasReviewedSince(
  progress: TopicProgress,
  startDate: LocalDate,
  today: LocalDate,
): boolean {
  const lastReviewedOn = getLastReviewDate(progress, today)
  return lastReviewedOn !== null && lastReviewedOn >= startDate
}

export function wasRevisedOn(progress: TopicProgress, date: LocalDate): boolean {
  return progress.revisionDates.includes(date)
}

/** A topic takes one revision a day, unless it is due again. */
export function canRevise(progress: TopicProgress, today: LocalDate): boolean {
  return isCompleted(progress) && (isDue(progress, today) || !wasRevisedOn(progress, today))
}

export function isDue(progress: TopicProgress, today: LocalDate): boolean {
  const dueOn = getDueDate(progress, today)
  return dueOn !== null && dueOn <= today
}

/** In the order of `topics`. */
export function listCompletedTopics(
  progressByTopicId: ProgressByTopicId,
  topics: Topic[] = TOPICS,
): CompletedTopic[] {
  const completedTopics: CompletedTopic[] = []
  for (const topic of topics) {
    const progress = progressByTopicId.get(topic.id)
    if (progress && isCompleted(progress)) completedTopics.push({ topic, progress })
  }
  return completedTopics
}

export function listRevisableTopics(
  progressByTopicId: ProgressByTopicId,
  topics: Topic[],
  today: LocalDate,
): CompletedTopic[] {
  const completedTopics = listCompletedTopics(progressByTopicId, topics)
  return completedTopics.filter(({ progress }) => canRevise(progress, today))
}

export function listRemainingTopics(
  progressByTopicId: ProgressByTopicId,
  topics: Topic[],
): Topic[] {
  return topics.filter((topic) => !isCompleted(progressByTopicId.get(topic.id)))
}

export function countRevisions(progressByTopicId: ProgressByTopicId): number {
  return sumBy([...progressByTopicId.values()], (progress) => progress.revisionDates.length)
}

// Tomorrow is valid: a later day start or a change of time zone moves `today` back by one day.
function isFutureDated(recordedOn: LocalDate, today: LocalDate): boolean {
  return recordedOn > today && countDaysBetween(today, recordedOn) > 1
}

function listDistinctDates(records: TopicEventRecord[]): LocalDate[] {
  return uniq(records.map(({ data }) => data.recordedOn)).sort()
}
