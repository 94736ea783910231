import { orderBy } from 'es-toolkit'
import { useCallback, useEffect, useMemo, useState } from 'react'

import { listRevisionOutcomes } from '../analytics/adherence'
import type { RevisionOutcome } from '../analytics/adherence'
import { CURRENT_MONTH, getPeriodRange } from '../analytics/period'
import { listProficiencies } from '../analytics/proficiency'
import type { Proficiency } from '../analytics/proficiency'
import type { RecordOf, RecordType } from '../api/types'
import type { Photo } from '../notes/photo'
import { mergeNoteRecords } from '../notes/topicNote'
import type { Note } from '../notes/topicNote'
import type { Queries } from '../storage/database'
import { listTopicPhotos } from '../storage/photoStore'
import { listRecords } from '../storage/recordQueries'
import type { StudySession } from '../study/studySession'
import type { DateRange } from '../time/localDate'
import { useAccount, useAccountState } from './hooks'
import { selectDailyPlan, selectMockTests, selectProgress, selectToday } from './selectors'

// Every hook here returns `undefined` until its first query ends.

type RecordScope = { topicId?: string } & Partial<DateRange>

function useRecords<Type extends RecordType>(
  type: Type,
  { topicId, startDate, endDate }: RecordScope,
): RecordOf<Type>[] | undefined {
  const query = useCallback(
    (queries: Queries) =>
      listRecords(queries, type, {
        topicIds: topicId ? [topicId] : undefined,
        dateRange: startDate && endDate ? { startDate, endDate } : undefined,
      }),
    [type, topicId, startDate, endDate],
  )
  return useDatabaseQuery(type, query)
}

/** Latest first. */
export function useStudySessions(scope: RecordScope): StudySession[] | undefined {
  const sessions = useRecords('study_session', scope)?.map(({ id, data }) => ({ id, ...data }))
  return sessions && orderBy(sessions, ['recordedOn', 'startedAt'], ['desc'])
}

export function useNote(topicId: string): Note | undefined {
  const records = useRecords('topic_note', { topicId })
  return useMemo(() => records && mergeNoteRecords(records), [records])
}

export function usePhotos(topicId: string): Photo[] | undefined {
  const query = useCallback((queries: Queries) => listTopicPhotos(queries, topicId), [topicId])
  return useDatabaseQuery('topic_photo', query)
}

export function useRevisionOutcomes(range: DateRange): RevisionOutcome[] | undefined {
  const today = useAccountState(selectToday)
  const { dueRevisions } = useAccountState(selectDailyPlan)
  const logs = useRecords('revision_log', { startDate: range.startDate, endDate: today })?.map(
    ({ data }) => data,
  )
  return logs && listRevisionOutcomes({ logs, dueRevisions, range, today })
}

export function useProficiencies(): Proficiency[] | undefined {
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const mockTests = useAccountState(selectMockTests)
  const outcomes = useRevisionOutcomes(getPeriodRange(CURRENT_MONTH, today))
  return outcomes && listProficiencies(progressByTopicId, outcomes, mockTests)
}

/**
 * Runs `query`, which must be memoized, again whenever a record of `type` changes.
 * The result is `undefined` until the first run ends. A failure reaches the error boundary.
 */
export function useDatabaseQuery<Result>(
  type: RecordType,
  query: (queries: Queries) => Promise<Result>,
): Result | undefined {
  const { database } = useAccount()
  const changeCount = useAccountState((state) => state.changeCountByType[type])
  const [outcome, setOutcome] = useState<{ result?: Result; error?: unknown }>({})

  // Reads run in order, so the last result to arrive is the current one.
  useEffect(() => {
    database.read(query).then(
      (result) => setOutcome({ result }),
      (error: unknown) => setOutcome({ error }),
    )
  }, [database, query, changeCount])

  if (outcome.error) throw outcome.error
  return outcome.result
}
