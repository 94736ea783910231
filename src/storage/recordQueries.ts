import { and, between, eq, sql } from 'drizzle-orm'
import type { Column, SQL } from 'drizzle-orm'

import type { RecordKey, RecordOf, RecordType, SyncRecord } from '../api/types'
import type { DateRange, LocalDate } from '../time/localDate'
import type { Queries } from './database'
import { records } from './schema'

interface RecordFilter {
  ids?: string[]
  topicIds?: string[]
  dateRange?: DateRange
}

/** Leaves out tombstones. */
export async function listRecords<Type extends RecordType>(
  queries: Queries,
  type: Type,
  { ids, topicIds, dateRange }: RecordFilter = {},
): Promise<RecordOf<Type>[]> {
  const condition = and(
    buildNotDeletedCondition(type),
    ids && buildInCondition(records.id, ids),
    topicIds && buildInCondition(records.topicId, topicIds),
    dateRange && between(records.recordedOn, dateRange.startDate, dateRange.endDate),
  )
  return filterByType(await selectRecords(queries, condition), type)
}

/** Includes tombstones. */
export function findRecordsByKey(queries: Queries, keys: RecordKey[]): Promise<SyncRecord[]> {
  return selectRecords(queries, sql`(${records.type}, ${records.id}) IN (${selectKeys(keys)})`)
}

export async function sumStudyMinutesByDate(
  queries: Queries,
  dates?: LocalDate[],
): Promise<Map<LocalDate, number>> {
  const rows = await queries
    .select({
      date: sql<LocalDate>`${records.recordedOn}`,
      minutes: sql<number>`sum(${records.body} ->> '$.data.minutes')`,
    })
    .from(records)
    .where(
      and(
        buildNotDeletedCondition('study_minutes'),
        dates && buildInCondition(records.recordedOn, dates),
      ),
    )
    .groupBy(records.recordedOn)
  return new Map(rows.map(({ date, minutes }) => [date, minutes]))
}

export function filterByType<Type extends RecordType>(
  syncRecords: SyncRecord[],
  type: Type,
): RecordOf<Type>[] {
  return syncRecords.filter((record): record is RecordOf<Type> => record.type === type)
}

// Lists are bound as one JSON parameter, which has no length limit and crosses to native code once.
export function selectKeys(keys: RecordKey[]): SQL {
  const json = JSON.stringify(keys.map(({ type, id }) => [type, id]))
  return sql`SELECT value ->> 0 AS type, value ->> 1 AS id FROM json_each(${json})`
}

// One JSON array crosses from native code and is parsed faster than a row per record.
async function selectRecords(queries: Queries, condition: SQL | undefined): Promise<SyncRecord[]> {
  const [row] = await queries
    .select({ bodies: sql<string | null>`group_concat(${records.body})` })
    .from(records)
    .where(condition)
  return JSON.parse(`[${row?.bodies ?? ''}]`)
}

function buildInCondition(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`
}

function buildNotDeletedCondition(type: RecordType): SQL | undefined {
  return and(eq(records.type, type), eq(records.deleted, false))
}
