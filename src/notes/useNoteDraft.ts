import { debounce } from 'es-toolkit'
import { useEffect, useMemo, useState } from 'react'

import type { AppLifecycle } from '../services/device'
import type { Note } from './topicNote'

const AUTOSAVE_DELAY_MS = 600

export type DraftStatus = 'saved' | 'saving' | 'failed'

export interface NoteDraftOptions {
  note: Note
  lifecycle: AppLifecycle
  /** Must be memoized. Resolves to `false` when saving fails. */
  onSave(note: Note): Promise<boolean>
}

interface NoteDraft {
  text: string
  status: DraftStatus
  setText(text: string): void
}

/**
 * Saves after a pause in typing, on leaving the screen and on leaving the app. A draft keeps the
 * `sourceVersions` that it started from, so it never supersedes a note that arrives meanwhile.
 */
export function useNoteDraft({ note, lifecycle, onSave }: NoteDraftOptions): NoteDraft {
  const [draft, setDraft] = useState<Note | null>(null)
  const [status, setStatus] = useState<DraftStatus>('saved')
  const saveSoon = useMemo(
    () =>
      debounce(async (pendingDraft: Note) => {
        setStatus((await onSave(pendingDraft)) ? 'saved' : 'failed')
      }, AUTOSAVE_DELAY_MS),
    [onSave],
  )

  useEffect(() => lifecycle.subscribe(saveSoon.flush), [lifecycle, saveSoon])
  useEffect(() => saveSoon.flush, [saveSoon])

  function setText(text: string): void {
    const nextDraft = { ...(draft ?? note), text }
    setDraft(nextDraft)
    setStatus('saving')
    saveSoon(nextDraft)
  }

  return { text: (draft ?? note).text, status, setText }
}
