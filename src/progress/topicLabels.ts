import type { TopicEvent } from '../api/types'
import type { Topic } from '../syllabus/syllabus'
import { formatCount } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { formatShortDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { getLastReviewDate, isCompleted, isMastered, isPriorStudy } from './topicProgress'
import type { TopicProgress } from './topicProgress'

/** For use inside a sentence: `today`, `tomorrow` or `2 Feb`. */
export function describeDueDate(dueOn: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, dueOn)
  if (dayOffset === 0) return 'today'
  return dayOffset === 1 ? 'tomorrow' : formatShortDate(dueOn, today)
}

/** `Revise 2 Feb` or `Revise tomorrow, 10 Jan` */
export function describeNextRevision(dueOn: LocalDate, today: LocalDate): string {
  const date = formatShortDate(dueOn, today)
  return countDaysBetween(today, dueOn) === 1 ? `Revise tomorrow, ${date}` : `Revise ${date}`
}

export function describeDelay(dueOn: LocalDate, today: LocalDate): string {
  return `${formatCount(countDaysBetween(dueOn, today), 'day')} late`
}

/** `stage` can exceed `intervalCount` after the student shortens the schedule. */
export function describeStage(stage: number, intervalCount: number): string {
  return `Revision ${stage + 1} of ${Math.max(intervalCount, stage + 1)}`
}

export function describeLastReview(progress: TopicProgress, today: LocalDate): string {
  const lastReviewedOn = getLastReviewDate(progress, today)
  if (lastReviewedOn === null) return 'Studied earlier'

  const verb = progress.revisionDates.includes(lastReviewedOn) ? 'Revised' : 'Studied'
  return `${verb} ${describeAge(countDaysBetween(lastReviewedOn, today))}`
}

export function describeTopics(topics: Topic[]): string {
  const [firstTopic] = topics
  return firstTopic && topics.length === 1 ? firstTopic.title : formatCount(topics.length, 'topic')
}

/** `Completed · +10 XP · revise tomorrow`. The date appears only when all `events` share it. */
export function describeOutcome(summary: string, xp: number, events: TopicEvent[]): string {
  return joinDetails([summary, xp > 0 && `+${xp} XP`, describeSharedDueDate(events)])
}

export function describeTopicStatus(progress: TopicProgress | undefined): string {
  if (!progress || !isCompleted(progress)) return 'Not started'
  if (isMastered(progress)) return 'Mastered'
  return isPriorStudy(progress) ? 'Studied earlier' : 'Completed'
}

function describeSharedDueDate(events: TopicEvent[]): string | null {
  const [event] = events
  if (!event?.nextReviewOn) return null
  if (events.some(({ nextReviewOn }) => nextReviewOn !== event.nextReviewOn)) return null
  const prefix = event.action === 'complete' ? 'revise' : 'back'
  return preventLineBreaks(`${prefix} ${describeDueDate(event.nextReviewOn, event.recordedOn)}`)
}

function describeAge(dayCount: number): string {
  if (dayCount <= 0) return 'today'
  if (dayCount === 1) return 'yesterday'
  if (dayCount < 14) return `${dayCount} days ago`
  if (dayCount < 90) return `${Math.round(dayCount / 7)} weeks ago`
  return `${Math.round(dayCount / 30)} months ago`
}
