import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import migrations from './migrations.generated.json'

/** SQLite's `user_version` holds the number of migrations that have been applied. */
export async function runMigrations(
  queries: Pick<SqliteRemoteDatabase, 'run' | 'values'>,
): Promise<void> {
  const [row] = await queries.values<[number]>('PRAGMA user_version')
  const pendingMigrations = migrations.slice(row?.[0])
  if (pendingMigrations.length === 0) return

  for (const statement of pendingMigrations.flat()) await queries.run(statement)
  await queries.run(`PRAGMA user_version = ${migrations.length}`)
}
