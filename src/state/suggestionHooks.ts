import { withTimeout } from 'es-toolkit'
import { useEffect, useState } from 'react'

import { rankSubjects } from '../analytics/proficiency'
import { readData } from '../api/apiError'
import type { ApiClient } from '../api/client'
import { listSuggestions } from '../planner/suggestions'
import type { Suggestion } from '../planner/suggestions'
import { getChapter } from '../syllabus/syllabus'
import { useAccount, useAccountState } from './hooks'
import { useProficiencies, useRecords } from './queryHooks'
import { selectActiveTasks, selectProfile, selectProgress, selectToday } from './selectors'

const REPHRASE_TIMEOUT_MS = 5000

export function useSuggestions(): Suggestion[] {
  const today = useAccountState(selectToday)
  const { classLevel } = useAccountState(selectProfile)
  const progressByTopicId = useAccountState(selectProgress)
  const tasks = useAccountState(selectActiveTasks)
  const proficiencies = useProficiencies()
  const responseRecords = useRecords('suggestion_response', { startDate: today, endDate: today })
  if (!proficiencies || !responseRecords) return []

  return listSuggestions({
    today,
    classLevel,
    progressByTopicId,
    tasks,
    rankedSubjectIds: rankSubjects(proficiencies),
    responses: responseRecords.map(({ data }) => data),
  })
}

/** The optional AI note. It stays `null` until it arrives, and after any failure. */
export function useSuggestionNote({ kind, topic }: Suggestion): string | null {
  const { api } = useAccount()
  const [note, setNote] = useState<string | null>(null)

  useEffect(() => {
    withTimeout(() => fetchNote(api, { kind, topic }), REPHRASE_TIMEOUT_MS).then(setNote, () =>
      setNote(null),
    )
  }, [api, kind, topic])

  return note
}

async function fetchNote(api: ApiClient, { kind, topic }: Suggestion): Promise<string | null> {
  const body = { kind, topicTitle: topic.title, chapterTitle: getChapter(topic.chapterId).title }
  return readData(await api.POST('/suggest/rephrase', { body })).note
}
