import { withTimeout } from 'es-toolkit'
import { useCallback, useEffect, useState } from 'react'

import { rankSubjects } from '../analytics/proficiency'
import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import { listSuggestions } from '../planner/suggestions'
import type { Suggestion } from '../planner/suggestions'
import type { Queries } from '../storage/database'
import { listRecords } from '../storage/recordQueries'
import { getChapter } from '../syllabus/syllabus'
import { useAccount, useAccountState } from './hooks'
import { useDatabaseQuery, useProficiencies } from './queryHooks'
import { selectActiveTasks, selectProfile, selectProgress, selectToday } from './selectors'

const REPHRASE_TIMEOUT_MS = 5000

export function useSuggestions(): Suggestion[] {
  const today = useAccountState(selectToday)
  const { classLevel } = useAccountState(selectProfile)
  const progressByTopicId = useAccountState(selectProgress)
  const tasks = useAccountState(selectActiveTasks)
  const proficiencies = useProficiencies()
  // The tasks arrive with the responses. A new task without its response would free a slot.
  const query = useCallback(
    async (queries: Queries) => {
      const dateRange = { startDate: today, endDate: today }
      const records = await listRecords(queries, 'suggestion_response', { dateRange })
      return { tasks, responses: records.map(({ data }) => data) }
    },
    [tasks, today],
  )
  const plannerState = useDatabaseQuery('suggestion_response', query)
  if (!proficiencies || !plannerState) return []

  return listSuggestions({
    today,
    classLevel,
    progressByTopicId,
    ...plannerState,
    rankedSubjectIds: rankSubjects(proficiencies),
  })
}

/** The optional AI note. It stays `null` until it arrives, and after any failure. */
export function useSuggestionNote({ kind, topic }: Suggestion): string | null {
  const { api } = useAccount()
  const isOnline = useAccountState((state) => state.isOnline)
  const [note, setNote] = useState<string | null>(null)

  useEffect(() => {
    if (!isOnline) return
    withTimeout(() => fetchNote(api, { kind, topic }), REPHRASE_TIMEOUT_MS).then(setNote, () =>
      setNote(null),
    )
  }, [api, isOnline, kind, topic])

  return note
}

async function fetchNote(api: ApiClient, { kind, topic }: Suggestion): Promise<string | null> {
  const body = { kind, topicTitle: topic.title, chapterTitle: getChapter(topic.chapterId).title }
  return readData(await api.POST('/suggest/rephrase', { body })).note
}
