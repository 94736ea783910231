import { sum, uniq } from 'es-toolkit'

// What the student did on all devices. It imports nothing from the app, so it shares no defect.

interface TopicAction {
  topicId: string
  /** `null` unless the action was a revision. */
  revisedOn: string | null
}

interface SessionWrite {
  deviceIndex: number
  /** `null` is a deletion. */
  minutes: number | null
  isSuperseded: boolean
}

export interface ExpectedState {
  topicActions: Set<TopicAction>
  noteWords: { topicId: string; word: string }[]
  writesBySessionId: Map<string, SessionWrite[]>
}

export function createExpectedState(): ExpectedState {
  return { topicActions: new Set(), noteWords: [], writesBySessionId: new Map() }
}

/** A write supersedes the device's own earlier writes, and the write that the device displayed. */
export function recordSessionWrite(
  expected: ExpectedState,
  id: string,
  write: Omit<SessionWrite, 'isSuperseded'>,
  displayedMinutes: number | null,
) {
  const writes = expected.writesBySessionId.get(id) ?? []
  const displayedWrites = writes.filter(({ minutes }) => minutes === displayedMinutes)
  for (const earlierWrite of writes) {
    const wasDisplayed = displayedWrites.length === 1 && displayedWrites[0] === earlierWrite
    earlierWrite.isSuperseded ||= wasDisplayed || earlierWrite.deviceIndex === write.deviceIndex
  }
  expected.writesBySessionId.set(id, [...writes, { ...write, isSuperseded: false }])
}

/** Has several values only after concurrent edits, of which any one may win. */
export function listAllowedMinutes(expected: ExpectedState, id: string) {
  const writes = expected.writesBySessionId.get(id) ?? []
  return writes.filter((write) => !write.isSuperseded).map((write) => write.minutes)
}

/** Ascending, with one entry per revision. */
export function listRevisionDates(expected: ExpectedState, topicId: string) {
  const actions = [...expected.topicActions].filter((action) => action.topicId === topicId)
  return actions.flatMap((action) => action.revisedOn ?? []).sort()
}

export function listNoteWords(expected: ExpectedState, topicId: string) {
  return expected.noteWords.filter((entry) => entry.topicId === topicId).map(({ word }) => word)
}

export function getExpectedXp(expected: ExpectedState, sessionMinutes: number[]) {
  const topicIds = uniq([...expected.topicActions].map((action) => action.topicId))
  const revisionDays = topicIds.flatMap((topicId) => uniq(listRevisionDates(expected, topicId)))
  return topicIds.length * 10 + revisionDays.length * 5 + Math.floor(sum(sessionMinutes) / 10)
}
