import { sortBy } from 'es-toolkit'

import type { TopicEvent } from '../api/types'
import type { Tone } from '../theme/themes'
import { formatRelativeDate, formatShortDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { IconName } from '../ui/Icon'
import { describeStage } from './topicLabels'
import { getDueDate } from './topicProgress'
import type { TopicProgress } from './topicProgress'

interface HistoryEntry {
  key: string
  title: string
  detail: string
  icon: IconName
  tone: Tone
}

const ACTION_APPEARANCE: Record<TopicEvent['action'], { title: string; icon: IconName }> = {
  complete: { title: 'Completed', icon: 'checkmark' },
  import: { title: 'Marked as studied earlier', icon: 'checkmark-done' },
  revise: { title: 'Revised', icon: 'repeat' },
  reschedule: { title: 'Revision moved', icon: 'alarm-outline' },
  reset: { title: 'Started again', icon: 'refresh' },
  clear: { title: 'Unticked', icon: 'remove' },
}

/** The next revision, then what has happened, latest first. */
export function listHistoryEntries(
  progress: TopicProgress,
  today: LocalDate,
  intervalCount: number,
): HistoryEntry[] {
  const events = sortBy(progress.events, [({ data }) => data.recordedOn])
  const entries = events.map(({ id, data }): HistoryEntry => ({
    key: id,
    icon: ACTION_APPEARANCE[data.action].icon,
    title: describeEvent(data, today),
    detail: formatRelativeDate(data.recordedOn, today),
    tone: 'accent',
  }))
  const dueOn = getDueDate(progress, today)
  if (dueOn) {
    entries.push({
      key: 'next',
      title: describeStage(progress.stage, intervalCount),
      detail: describeDueStatus(dueOn, today),
      icon: 'time-outline',
      tone: dueOn <= today ? 'warning' : 'accent',
    })
  }
  return entries.reverse()
}

function describeEvent({ action, nextReviewOn }: TopicEvent, today: LocalDate): string {
  const { title } = ACTION_APPEARANCE[action]
  return action === 'reschedule' && nextReviewOn
    ? `${title} to ${formatShortDate(nextReviewOn, today)}`
    : title
}

function describeDueStatus(dueOn: LocalDate, today: LocalDate): string {
  const date = formatRelativeDate(dueOn, today)
  const isAdjacent = Math.abs(countDaysBetween(today, dueOn)) <= 1
  return `${dueOn < today ? 'Was due' : 'Due'} ${isAdjacent ? date.toLowerCase() : date}`
}
