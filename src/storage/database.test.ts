import { beforeEach, expect, it, vi } from 'vitest'

import { createSqlJsDatabaseFiles } from '../../tests/support/sqlJsDatabaseFiles'
import { createNoteDraft, openTestDatabase, saveAction } from '../../tests/support/testDatabase'
import { openDatabase } from './database'
import { listRecords } from './recordQueries'

let files

beforeEach(() => {
  files = createSqlJsDatabaseFiles()
})

function listNotes(database) {
  return database.read((queries) => listRecords(queries, 'topic_note'))
}

async function openConnectionThatFailsToMigrate() {
  const { execute } = await files.open('test.db', 'key')
  return {
    close: vi.fn(),
    execute: (sql, parameters) =>
      sql.includes('CREATE INDEX')
        ? Promise.reject(new Error('disk I/O error'))
        : execute(sql, parameters),
  }
}

it('keeps records when a migrated file is opened again', async () => {
  const database = await openTestDatabase(files)
  await saveAction(database, { upserts: [createNoteDraft('a')] })
  await database.close()

  expect(await listNotes(await openTestDatabase(files))).toHaveLength(1)
})

it('repeats a migration that failed halfway', async () => {
  await expect(openDatabase(await openConnectionThatFailsToMigrate())).rejects.toThrow()

  expect(await listNotes(await openTestDatabase(files))).toEqual([])
})

it('closes the connection when a migration fails', async () => {
  const connection = await openConnectionThatFailsToMigrate()

  await expect(openDatabase(connection)).rejects.toThrow()

  expect(connection.close).toHaveBeenCalledOnce()
})

it('keeps the schema version of a later release', async () => {
  const connection = await files.open('test.db', 'key')
  await connection.execute('PRAGMA user_version = 99', [])

  await openDatabase(connection)

  expect(await connection.execute('PRAGMA user_version', [])).toEqual([[99]])
})

it('hides a write that fails to commit from a concurrent read', async () => {
  const database = await openTestDatabase(files)
  files.isDiskFull = true

  const results = await Promise.allSettled([
    saveAction(database, { upserts: [createNoteDraft('a')] }),
    listNotes(database),
  ])

  expect(results).toMatchObject([{ status: 'rejected' }, { value: [] }])
})

it('finishes a write in progress before it closes', async () => {
  const database = await openTestDatabase(files)

  await Promise.all([saveAction(database, { upserts: [createNoteDraft('a')] }), database.close()])

  expect(await listNotes(await openTestDatabase(files))).toHaveLength(1)
})
