import type { ReactNode } from 'react'

import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { selectToday } from '../../state/selectors'
import { deleteStudySession, saveStudySession } from '../../state/studyActions'
import type { StudySession } from '../../study/studySession'
import { applySessionValues } from '../../study/studySessionForm'
import type { StudySessionValues } from '../../study/studySessionForm'
import { StudySessionSheet } from '../../study/StudySessionSheet'

interface StudySessionEditorProps {
  /** Without one, logs a new study session for `topicId`. */
  session?: StudySession
  topicId?: string | null
  onClose(): void
}

export function StudySessionEditor({
  session,
  topicId = null,
  onClose,
}: StudySessionEditorProps): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const id = useRecordId(session?.id)

  function saveValues(values: StudySessionValues): Promise<boolean> {
    const newSession = {
      id,
      source: 'manual',
      startedAt: account.services.clock.now(),
      recordedOn: today,
    } as const
    return saveStudySession(account, applySessionValues(session ?? newSession, values))
  }

  return (
    <StudySessionSheet
      session={session}
      topicId={topicId}
      today={today}
      onSave={saveValues}
      onDelete={() => deleteStudySession(account, id)}
      onClose={onClose}
    />
  )
}
