import { describe, expect, it } from 'vitest'

import type { RecordOf } from '../api/types'
import { createNoteRecord, isNoteEditAllowed, mergeNoteRecords } from './topicNote'

function createRecord(
  installId: string,
  updatedAt: number,
  text: string,
  supersededVersions = {},
): RecordOf<'topic_note'> {
  const data = { topicId: 'topic', text, supersededVersions }
  return { type: 'topic_note', id: `topic:${installId}`, updatedAt, deleted: false, data }
}

describe('mergeNoteRecords', () => {
  it('returns an empty note without records', () => {
    expect(mergeNoteRecords([])).toEqual({ text: '', sourceVersions: {} })
  })

  it('joins concurrent notes with a blank line, oldest first', () => {
    const note = mergeNoteRecords([createRecord('a', 2, 'Second'), createRecord('b', 1, 'First')])

    expect(note).toEqual({
      text: 'First\n\nSecond',
      sourceVersions: { 'topic:a': 2, 'topic:b': 1 },
    })
  })

  it('shows identical concurrent notes once', () => {
    expect(
      mergeNoteRecords([createRecord('a', 1, 'Same'), createRecord('b', 2, 'Same')]).text,
    ).toBe('Same')
  })

  it('adds no blank line for an emptied note', () => {
    expect(mergeNoteRecords([createRecord('a', 1, ''), createRecord('b', 2, 'Kept')]).text).toBe(
      'Kept',
    )
  })

  it('hides a version that another note supersedes', () => {
    const records = [createRecord('a', 1, 'Old'), createRecord('b', 2, 'New', { 'topic:a': 1 })]

    expect(mergeNoteRecords(records).text).toBe('New')
  })

  it('shows an edit made after the superseded version', () => {
    const records = [createRecord('a', 3, 'Edited'), createRecord('b', 2, 'New', { 'topic:a': 1 })]

    expect(mergeNoteRecords(records).text).toBe('New\n\nEdited')
  })
})

describe('createNoteRecord', () => {
  it('keeps its earlier supersededVersions and adds the shown notes of other installs', () => {
    const records = [createRecord('a', 2, 'Old', { 'topic:b': 1 })]
    const note = { text: 'New', sourceVersions: { 'topic:a': 2, 'topic:c': 3 } }

    const record = createNoteRecord(note, { topicId: 'topic', installId: 'a', records })

    expect(record.data).toHaveProperty('supersededVersions', { 'topic:b': 1, 'topic:c': 3 })
  })
})

describe('isNoteEditAllowed', () => {
  it.each([
    [0, 2000, true],
    [2000, 2001, false],
    [3000, 3000, true],
    [3000, 3001, false],
  ])('from %i to %i characters is %s', (previousLength, length, expected) => {
    expect(isNoteEditAllowed('a'.repeat(previousLength), 'क'.repeat(length))).toBe(expected)
  })
})
