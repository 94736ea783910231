import { sumBy } from 'es-toolkit'

import type { RecordDraft, RecordKey, StudySessionDetails } from '../api/types'

export interface StudySession extends StudySessionDetails {
  id: string
}

export const MAX_SESSION_MINUTES = 600

/** The `study_minutes` record outlives the free tier's trim, so totals survive a new phone. */
export function createSessionRecords({ id, ...details }: StudySession): RecordDraft[] {
  const { recordedOn, minutes } = details
  return [
    { type: 'study_session', id, data: details },
    { type: 'study_minutes', id, data: { recordedOn, minutes } },
  ]
}

export function listSessionKeys(id: string): RecordKey[] {
  return [
    { type: 'study_session', id },
    { type: 'study_minutes', id },
  ]
}

export function sumMinutes(items: { minutes: number }[]): number {
  return sumBy(items, (item) => item.minutes)
}
