import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccountState } from '../../state/hooks'
import { useStudySessions } from '../../state/queryHooks'
import { selectToday } from '../../state/selectors'
import type { StudySession } from '../../study/studySession'
import { StudySessionList } from '../../study/StudySessionList'
import { formatRelativeDate } from '../../time/formatDate'
import { StudySessionEditor } from './StudySessionEditor'

export function TopicSessions({ topicId }: { topicId: string }): ReactNode {
  const today = useAccountState(selectToday)
  const sessions = useStudySessions({ topicId }) ?? []
  const [editedSession, setEditedSession] = useState<StudySession | null>(null)
  return (
    <>
      {sessions.length > 0 && (
        <StudySessionList
          title="Study sessions"
          sessions={sessions}
          getRowTitle={(session) => formatRelativeDate(session.recordedOn, today)}
          onEdit={setEditedSession}
        />
      )}
      {editedSession && (
        <StudySessionEditor session={editedSession} onClose={() => setEditedSession(null)} />
      )}
    </>
  )
}
