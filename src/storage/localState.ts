import { invariant } from 'es-toolkit'

import type { Queries } from './database'
import { localState } from './schema'

export type LocalState = typeof localState.$inferSelect

/** Creates the row in a new database. An existing one keeps its `installId`. */
export async function initializeLocalState(queries: Queries, installId: string): Promise<void> {
  const rows = await queries.select().from(localState)
  if (rows.length === 0) await queries.insert(localState).values({ installId })
}

export async function getLocalState(queries: Queries): Promise<LocalState> {
  const [row] = await queries.select().from(localState)
  invariant(row, 'local_state has no row; call initializeLocalState first')
  return row
}

export async function updateLocalState(
  queries: Queries,
  changes: Partial<LocalState>,
): Promise<void> {
  await queries.update(localState).set(changes)
}
