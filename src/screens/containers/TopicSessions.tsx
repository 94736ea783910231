import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccountState } from '../../state/hooks'
import { useStudySessions } from '../../state/queryHooks'
import { selectToday } from '../../state/selectors'
import { sumMinutes } from '../../study/studySession'
import type { StudySession } from '../../study/studySession'
import { StudySessionList } from '../../study/StudySessionList'
import { getTopic } from '../../syllabus/syllabus'
import { formatCompactDuration } from '../../text/duration'
import { formatRelativeDate } from '../../time/formatDate'
import { Figure } from '../../ui/Figure'
import { GlassCard } from '../../ui/GlassCard'
import { ProgressBar } from '../../ui/ProgressBar'
import { SectionHeader } from '../../ui/SectionHeader'
import { StudySessionEditor } from './StudySessionEditor'

export function TopicSessions({ topicId }: { topicId: string }): ReactNode {
  const today = useAccountState(selectToday)
  const sessions = useStudySessions({ topicId }) ?? []
  const [editedSession, setEditedSession] = useState<StudySession | null>(null)
  const { estMinutes } = getTopic(topicId)
  const totalMinutes = sumMinutes(sessions)
  return (
    <>
      {sessions.length > 0 && (
        <>
          <SectionHeader title="Study sessions" />
          <GlassCard>
            <Figure
              value={formatCompactDuration(totalMinutes)}
              unit={`in all · estimate ${estMinutes} min`}
            />
            <ProgressBar ratio={totalMinutes / estMinutes} />
          </GlassCard>
          <StudySessionList
            sessions={sessions}
            getRowTitle={(session) => formatRelativeDate(session.recordedOn, today)}
            onEdit={setEditedSession}
          />
        </>
      )}
      {editedSession && (
        <StudySessionEditor session={editedSession} onClose={() => setEditedSession(null)} />
      )}
    </>
  )
}
