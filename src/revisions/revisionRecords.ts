import type { RecordDraft, TopicEvent } from '../api/types'
import { getDueDate, isRevision } from '../progress/topicProgress'
import type { TopicProgress } from '../progress/topicProgress'
import type { Timestamp } from '../time/localDate'

interface RecordContext {
  now: Timestamp
  createId(): string
}

/** The event and, when the topic had a due date, the log that adherence counts. */
export function createRevisionRecords(
  progress: TopicProgress,
  event: TopicEvent,
  { now, createId }: RecordContext,
): RecordDraft[] {
  const { topicId, recordedOn } = event
  const eventRecord: RecordDraft = { type: 'topic_event', id: createId(), data: event }
  const dueOn = getDueDate(progress, recordedOn)
  if (dueOn === null) return [eventRecord]

  const isDone = isRevision(event)
  const logRecord: RecordDraft = {
    type: 'revision_log',
    id: createId(),
    data: {
      topicId,
      dueOn,
      recordedOn,
      result: isDone ? 'done' : 'snoozed',
      doneAt: isDone ? now : null,
    },
  }
  return [eventRecord, logRecord]
}
