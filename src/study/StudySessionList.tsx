import type { ReactNode } from 'react'

import { formatDuration } from '../text/duration'
import { ListCard } from '../ui/ListCard'
import { SectionHeader } from '../ui/SectionHeader'
import { sumMinutes } from './studySession'
import type { StudySession } from './studySession'
import { StudySessionRow } from './StudySessionRow'

interface StudySessionListProps {
  title: string
  sessions: StudySession[]
  getRowTitle(session: StudySession): string
  onEdit(session: StudySession): void
}

export function StudySessionList({
  title,
  sessions,
  getRowTitle,
  onEdit,
}: StudySessionListProps): ReactNode {
  const totalMinutes = sumMinutes(sessions)
  return (
    <>
      <SectionHeader title={`${title} · ${formatDuration(totalMinutes)}`} />
      <ListCard>
        {sessions.map((session) => (
          <StudySessionRow
            key={session.id}
            session={session}
            title={getRowTitle(session)}
            onPress={() => onEdit(session)}
          />
        ))}
      </ListCard>
    </>
  )
}
