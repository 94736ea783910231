import { randomUUID } from 'node:crypto'

import type { RecordDraft } from '../../src/api/types'
import { openDatabase } from '../../src/storage/database'
import type { Database } from '../../src/storage/database'
import { saveChanges } from '../../src/storage/recordWrites'
import type { RecordChanges } from '../../src/storage/recordWrites'
import { createSqlJsDatabaseFiles } from './sqlJsDatabaseFiles'

export async function openTestDatabase(files = createSqlJsDatabaseFiles()) {
  return openDatabase(await files.open('test.db', 'key'))
}

export function saveAction(database: Database, changes: RecordChanges, now = 1000) {
  return database.write((queries) => saveChanges(queries, changes, { actionId: randomUUID(), now }))
}

export function createNoteDraft(id: string, text = 'text'): RecordDraft {
  return { type: 'topic_note', id, data: { topicId: 'topic', text, supersededVersions: {} } }
}
