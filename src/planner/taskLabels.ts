import { describeDelay } from '../progress/topicLabels'
import { findTopic } from '../syllabus/syllabus'
import { joinDetails } from '../text/joinDetails'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { formatTime } from '../time/formatDate'
import { addDays, toLocalTime } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { Task } from './task'

export function describeTask(
  { title, topicId, dueOn, dueTime, estMinutes, priority, doneAt }: Task,
  today: LocalDate,
): string {
  const estimate = estMinutes !== null && preventLineBreaks(`${estMinutes} min`)
  if (doneAt !== null) return joinDetails([`Done at ${formatTime(toLocalTime(doneAt))}`, estimate])

  const topicTitle = findTopic(topicId)?.title
  return joinDetails([
    dueTime && dueOn !== null && dueOn >= today && formatTime(dueTime),
    estimate,
    priority === 'low' && 'Low priority',
    topicTitle && !title.includes(topicTitle) && topicTitle,
  ])
}

export function describeTaskDelay({ dueOn, dueTime }: Task, today: LocalDate): string | null {
  if (dueOn === null || dueOn >= today) return null
  // A task from last night may be only minutes late.
  if (dueTime && dueOn === addDays(today, -1)) return `Due yesterday, ${formatTime(dueTime)}`
  return describeDelay(dueOn, today)
}
