import { range } from 'es-toolkit'
import { beforeEach, expect, it } from 'vitest'

import { openTestDatabase, saveAction } from '../../tests/support/testDatabase'
import { createSessionRecords, listSessionKeys } from '../study/studySession'
import { listRecords, sumStudyMinutesByDate } from './recordQueries'

const SESSIONS = [
  { id: 'a', recordedOn: '2027-01-07', minutes: 10, topicId: 'optics' },
  { id: 'b', recordedOn: '2027-01-08', minutes: 20, topicId: null },
  { id: 'c', recordedOn: '2027-01-08', minutes: 30, topicId: 'waves' },
  { id: 'd', recordedOn: '2027-01-09', minutes: 40, topicId: 'waves' },
  { id: 'deleted', recordedOn: '2027-01-08', minutes: 50, topicId: 'waves' },
]

let database

beforeEach(async () => {
  database = await openTestDatabase()
  await saveAction(database, { upserts: SESSIONS.flatMap(createSessionRecords) })
  await saveAction(database, { deletions: listSessionKeys('deleted') })
})

async function listSessionIds(filter) {
  const records = await database.read((queries) => listRecords(queries, 'study_session', filter))
  return records.map((record) => record.id).sort()
}

it('leaves out tombstones', async () => {
  expect(await listSessionIds({})).toEqual(['a', 'b', 'c', 'd'])
})

it('filters by topic', async () => {
  expect(await listSessionIds({ topicIds: ['waves'] })).toEqual(['c', 'd'])
})

it('includes both ends of a date range', async () => {
  const dateRange = { startDate: '2027-01-07', endDate: '2027-01-08' }

  expect(await listSessionIds({ dateRange })).toEqual(['a', 'b', 'c'])
})

it('accepts more ids than SQLite has parameters', async () => {
  expect(await listSessionIds({ ids: [...range(40_000).map(String), 'b'] })).toEqual(['b'])
})

it('sums study minutes by date', async () => {
  const minutesByDate = await database.read(sumStudyMinutesByDate)

  expect(Object.fromEntries(minutesByDate)).toEqual({
    '2027-01-07': 10,
    '2027-01-08': 50,
    '2027-01-09': 40,
  })
})
