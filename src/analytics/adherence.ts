import type { RevisionLog } from '../api/types'
import type { ScheduledRevision } from '../revisions/dueRevisions'
import { findTopic } from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { isInRange } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'

export interface RevisionOutcome {
  subjectId: SubjectId
  isOnTime: boolean
}

export interface Adherence {
  onTimeCount: number
  dueCount: number
}

interface OutcomeInput {
  /** Every log recorded on or after the start of `range`. */
  logs: RevisionLog[]
  dueRevisions: ScheduledRevision[]
  range: DateRange
  today: LocalDate
}

/** One outcome per distinct topic and due date. A revision due today counts only once it is done. */
export function listRevisionOutcomes({
  logs,
  dueRevisions,
  range,
  today,
}: OutcomeInput): RevisionOutcome[] {
  const outcomesByKey = new Map<string, RevisionOutcome>()
  function setOutcome(topicId: string, dueOn: LocalDate, isOnTime: boolean): void {
    const topic = findTopic(topicId)
    if (topic) outcomesByKey.set(`${topicId}:${dueOn}`, { subjectId: topic.subjectId, isOnTime })
  }

  const openRevisions = dueRevisions.map(({ topic, dueOn }) => ({ topicId: topic.id, dueOn }))
  for (const { topicId, dueOn } of [...openRevisions, ...logs]) {
    if (dueOn < today && isInRange(dueOn, range)) setOutcome(topicId, dueOn, false)
  }
  for (const { topicId, dueOn, result, recordedOn } of logs) {
    if (result !== 'done' || recordedOn > dueOn) continue
    // A revision done early belongs to the date on which it was done.
    if (isInRange(recordedOn, range)) setOutcome(topicId, dueOn, true)
  }
  return [...outcomesByKey.values()]
}

export function getAdherence(outcomes: RevisionOutcome[]): Adherence {
  return {
    onTimeCount: outcomes.filter((outcome) => outcome.isOnTime).length,
    dueCount: outcomes.length,
  }
}
