import { beforeEach, describe, expect, it } from 'vitest'

import { createNoteDraft, openTestDatabase, saveAction } from '../../tests/support/testDatabase'
import { findRecordsByKey } from './recordQueries'
import { upsertRecords } from './recordWrites'

const KEY = { type: 'topic_note', id: 'a' }

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

function saveText(text, now = 1000) {
  return saveAction(database, { upserts: [createNoteDraft('a', text)] }, now)
}

async function findRecord(key = KEY) {
  const [record] = await database.read((queries) => findRecordsByKey(queries, [key]))
  return record
}

describe('a local write', () => {
  it('takes updatedAt from the clock', async () => {
    await saveText('first', 5000)

    expect((await findRecord()).updatedAt).toBe(5000)
  })

  it('is newer than the version it replaces when the clock is behind', async () => {
    await saveText('first', 5000)

    await saveText('second', 1000)

    expect(await findRecord()).toMatchObject({ updatedAt: 5001, data: { text: 'second' } })
  })

  it.each([
    ['Hindi', 'प्रकाश संश्लेषण'],
    ['an emoji', '🧬'],
    ['U+0000', 'before\u0000after'],
    ['SQL-like text', "'); DROP TABLE records; -- ? $1"],
    ['JSON-like text', '{"a": "\\u0000"}\n\t\\'],
  ])('keeps %s unchanged', async (_name, text) => {
    await saveText(text)

    expect((await findRecord()).data.text).toBe(text)
  })

  it('replaces a lone surrogate and keeps the text around it', async () => {
    await saveText('\uDDEC DNA 🧬 \uD83E')

    expect((await findRecord()).data.text).toBe('\uFFFD DNA 🧬 \uFFFD')
  })
})

describe('a deletion', () => {
  it('leaves a tombstone with the data', async () => {
    await saveText('first')

    await saveAction(database, { deletions: [KEY] })

    expect(await findRecord()).toMatchObject({
      deleted: true,
      updatedAt: 1001,
      data: { text: 'first' },
    })
  })

  it('skips a key that is not stored', async () => {
    await saveAction(database, { deletions: [KEY] })

    expect(await findRecord()).toBeUndefined()
  })
})

describe('the inverse changes', () => {
  it('tombstone a created record', async () => {
    const { inverseChanges } = await saveText('first')

    await saveAction(database, inverseChanges)

    expect((await findRecord()).deleted).toBe(true)
  })

  it('rewrite an edited record as a newer version', async () => {
    await saveText('first')
    const { inverseChanges } = await saveText('second')

    await saveAction(database, inverseChanges)

    expect(await findRecord()).toMatchObject({ updatedAt: 1002, data: { text: 'first' } })
  })

  it('restore a deleted record', async () => {
    await saveText('first')
    const { inverseChanges } = await saveAction(database, { deletions: [KEY] })

    await saveAction(database, inverseChanges)

    expect(await findRecord()).toMatchObject({ deleted: false, data: { text: 'first' } })
  })
})

describe('a pulled record', () => {
  it.each([
    ['loses when it is older', 999, 'local'],
    ['wins a tie', 1000, 'remote'],
    ['wins when it is newer', 10_000, 'remote'],
  ])('%s', async (_name, updatedAt, expectedText) => {
    await saveText('local', 1000)
    const record = { ...createNoteDraft('a', 'remote'), updatedAt, deleted: false }

    await database.write((queries) => upsertRecords(queries, [record]))

    expect((await findRecord()).data.text).toBe(expectedText)
  })

  it('is stored whole when its type is unknown', async () => {
    const record = {
      type: 'flashcard',
      id: 'a',
      updatedAt: 1,
      deleted: false,
      data: { sides: [1, 2] },
    }

    await database.write((queries) => upsertRecords(queries, [record]))

    expect(await findRecord(record)).toEqual(record)
  })
})
