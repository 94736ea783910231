import { beforeEach, describe, expect, it } from 'vitest'

import { createNoteDraft, openTestDatabase, saveAction } from '../../tests/support/testDatabase'
import {
  deleteAcceptedEntries,
  enqueueAllRecords,
  getOutboxCounts,
  listOutboxEntries,
  markEntryRejected,
  requeueRejectedEntries,
} from './outbox'

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

function saveNotes(...ids) {
  return saveAction(database, { upserts: ids.map((id) => createNoteDraft(id)) })
}

async function listQueuedIds() {
  const entries = await database.read((queries) => listOutboxEntries(queries, 100))
  return entries.map((entry) => entry.record.id)
}

async function countPendingActions() {
  return (await database.read(getOutboxCounts)).pendingActionCount
}

it('counts actions, not records', async () => {
  await saveNotes('a', 'b', 'c')
  await saveNotes('d')

  expect(await countPendingActions()).toBe(2)
})

it('counts a record that is saved repeatedly once', async () => {
  await saveNotes('a')
  await saveNotes('a')

  expect(await countPendingActions()).toBe(1)
})

it('orders records by their latest write', async () => {
  await saveNotes('a')
  await saveNotes('b')
  await saveNotes('a')

  expect(await listQueuedIds()).toEqual(['b', 'a'])
})

it('keeps a record that was edited after its push began', async () => {
  await saveNotes('a', 'b')
  await saveNotes('b')

  await database.write((queries) => deleteAcceptedEntries(queries, 2))

  expect(await listQueuedIds()).toEqual(['b'])
})

it('queues every record and tombstone again as one action', async () => {
  await saveNotes('a', 'b')
  await saveAction(database, { deletions: [{ type: 'topic_note', id: 'b' }] })
  await database.write((queries) => deleteAcceptedEntries(queries, 3))

  await database.write((queries) => enqueueAllRecords(queries, 'epoch'))

  expect(await listQueuedIds()).toEqual(['a', 'b'])
  expect(await countPendingActions()).toBe(1)
})

describe('a rejected record', () => {
  beforeEach(async () => {
    await saveNotes('a')
    await database.write((queries) => markEntryRejected(queries, 1, 'data.text is invalid'))
    await database.write((queries) => deleteAcceptedEntries(queries, 1))
  })

  it('counts as rejected, not pending', async () => {
    expect(await database.read(getOutboxCounts)).toEqual({
      pendingActionCount: 0,
      rejectedRecordCount: 1,
    })
  })

  it('is not pushed', async () => {
    expect(await listQueuedIds()).toEqual([])
  })

  it('is pushed after it is requeued', async () => {
    await database.write(requeueRejectedEntries)

    expect(await listQueuedIds()).toEqual(['a'])
  })

  it('is pushed after it is edited', async () => {
    await saveNotes('a')

    expect(await listQueuedIds()).toEqual(['a'])
  })
})
