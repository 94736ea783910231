import { useEffect, useEffectEvent, useState } from 'react'

import type { AppLifecycle } from '../services/device'
import type { Note } from './topicNote'

export type DraftStatus = 'saved' | 'saving' | 'failed'

const AUTOSAVE_INTERVAL_MS = 600
const RETRY_INTERVAL_MS = 10_000
/** The time before a saved draft is replaced by the stored note. */
const DRAFT_RETENTION_MS = 3000

export interface NoteDraftOptions {
  note: Note
  lifecycle: AppLifecycle
  /** Resolves to `false` when saving fails. */
  onSave(note: Note): Promise<boolean>
}

interface NoteDraft {
  text: string
  status: DraftStatus
  setText(text: string): void
}

/**
 * Saves while the student types, on leaving the screen, and on leaving or resuming the app. A draft
 * keeps the `sourceVersions` that it started from, so it never supersedes a note that arrives
 * meanwhile. That note appears once typing has stopped.
 */
export function useNoteDraft({ note, lifecycle, onSave }: NoteDraftOptions): NoteDraft {
  const [draft, setDraft] = useState<{ note: Note; status: DraftStatus } | null>(null)
  const visibleNote = draft?.note ?? note
  const draftStatus = draft?.status

  const saveDraft = useEffectEvent(async () => {
    if (draft === null || draft.status === 'saved') return
    const status = (await onSave(draft.note)) ? 'saved' : 'failed'
    // Text typed during the save is a newer draft, which is still unsaved.
    setDraft((currentDraft) => (currentDraft === draft ? { ...draft, status } : currentDraft))
  })

  useEffect(() => {
    if (draftStatus !== 'saving' && draftStatus !== 'failed') return
    const intervalMs = draftStatus === 'saving' ? AUTOSAVE_INTERVAL_MS : RETRY_INTERVAL_MS
    const interval = setInterval(() => void saveDraft(), intervalMs)
    return () => clearInterval(interval)
  }, [draftStatus])

  useEffect(() => {
    if (draftStatus !== 'saved') return
    const timeout = setTimeout(() => setDraft(null), DRAFT_RETENTION_MS)
    return () => clearTimeout(timeout)
  }, [draftStatus])

  useEffect(() => lifecycle.subscribe(() => void saveDraft()), [lifecycle])
  useEffect(() => () => void saveDraft(), [])

  return {
    text: visibleNote.text,
    status: draft?.status ?? 'saved',
    setText: (text) => setDraft({ note: { ...visibleNote, text }, status: 'saving' }),
  }
}
