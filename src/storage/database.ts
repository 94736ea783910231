import { Mutex } from 'async-mutex'
import { drizzle } from 'drizzle-orm/sqlite-proxy'
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import type { SqlConnection } from '../services/databaseFiles'
import { runMigrations } from './runMigrations'

export type Queries = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>

/** Runs one operation at a time, so a read never sees a transaction that may still roll back. */
export interface Database {
  read<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result>
  write<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result>
  close(): Promise<void>
  isClosed(): boolean
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex()
  let isClosed = false
  const orm = drizzle(async (sql, parameters) => ({
    rows: await connection.execute(sql, parameters),
  }))

  try {
    await orm.transaction(runMigrations)
  } catch (error) {
    await connection.close()
    throw error
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(orm)),
    write: (operation) => mutex.runExclusive(() => orm.transaction(operation)),
    close() {
      isClosed = true
      return mutex.runExclusive(() => connection.close())
    },
    isClosed: () => isClosed,
  }
}
