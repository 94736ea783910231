import { and, between, eq, sql } from 'drizzle-orm'
import type { Column, SQL } from 'drizzle-orm'

import type { RecordKey, RecordOf, RecordType, SyncRecord } from '../api/types'
import type { DateRange, LocalDate } from '../time/localDate'
import type { Queries } from './database'
import { records } from './schema'

export interface RecordFilter {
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
  const rows = await queries
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        isLiveRecord(type),
        ids && isOneOf(records.id, ids),
        topicIds && isOneOf(records.topicId, topicIds),
        dateRange && between(records.recordedOn, dateRange.startDate, dateRange.endDate),
      ),
    )
  return filterByType(
    rows.map((row) => row.body),
    type,
  )
}

/** Includes tombstones. */
export async function findRecordsByKey(queries: Queries, keys: RecordKey[]): Promise<SyncRecord[]> {
  const rows = await queries
    .select({ body: records.body })
    .from(records)
    .where(sql`(${records.type}, ${records.id}) IN (${selectKeys(keys)})`)
  return rows.map((row) => row.body)
}

export async function sumStudyMinutesByDate(queries: Queries): Promise<Map<LocalDate, number>> {
  const rows = await queries
    .select({
      date: sql<LocalDate>`${records.recordedOn}`,
      minutes: sql<number>`sum(${records.body} ->> '$.data.minutes')`,
    })
    .from(records)
    .where(isLiveRecord('study_minutes'))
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

function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`
}

function isLiveRecord(type: RecordType): SQL | undefined {
  return and(eq(records.type, type), eq(records.deleted, false))
}
