import { groupBy, mapValues, omit, sortBy, uniq } from 'es-toolkit'

import type { RecordDraft, RecordOf } from '../api/types'
import type { Timestamp } from '../time/localDate'

export const MAX_NOTE_LENGTH = 2000

type NoteRecord = RecordOf<'topic_note'>

export interface Note {
  text: string
  /** The `updatedAt` of each record, by id, that `text` was assembled from. */
  sourceVersions: Record<string, Timestamp>
}

/**
 * Each install writes its own record for a topic. Text typed on two offline phones therefore
 * survives, and is shown joined until an edit supersedes both.
 */
export function mergeNoteRecords(records: NoteRecord[]): Note {
  const visibleRecords = sortBy(
    records.filter((record) => !isSuperseded(record, records)),
    ['updatedAt', 'id'],
  )
  const texts = visibleRecords.map(({ data }) => data.text).filter((text) => text !== '')
  return {
    text: uniq(texts).join('\n\n'),
    sourceVersions: Object.fromEntries(visibleRecords.map(({ id, updatedAt }) => [id, updatedAt])),
  }
}

export function createNoteRecord(
  note: Note,
  { topicId, installId, records }: { topicId: string; installId: string; records: NoteRecord[] },
): RecordDraft {
  const id = `${topicId}:${installId}`
  const previousVersions = records.find((record) => record.id === id)?.data.supersededVersions
  const supersededVersions = { ...previousVersions, ...omit(note.sourceVersions, [id]) }
  return { type: 'topic_note', id, data: { topicId, text: note.text, supersededVersions } }
}

/** Joined notes can already exceed the limit. They may be edited but may not grow. */
export function isNoteEditAllowed(previousText: string, text: string): boolean {
  return text.length <= Math.max(MAX_NOTE_LENGTH, previousText.length)
}

export function mergeNotesByTopic(records: NoteRecord[]): Record<string, Note> {
  return mapValues(
    groupBy(records, ({ data }) => data.topicId),
    mergeNoteRecords,
  )
}

function isSuperseded({ id, updatedAt }: NoteRecord, records: NoteRecord[]): boolean {
  return records.some(({ data }) => (data.supersededVersions[id] ?? -Infinity) >= updatedAt)
}
