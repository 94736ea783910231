import type { ReactNode } from 'react'

import { ListCard } from '../ui/ListCard'
import type { StudySession } from './studySession'
import { StudySessionRow } from './StudySessionRow'

interface StudySessionListProps {
  sessions: StudySession[]
  getRowTitle(session: StudySession): string
  onEdit(session: StudySession): void
}

export function StudySessionList({
  sessions,
  getRowTitle,
  onEdit,
}: StudySessionListProps): ReactNode {
  return (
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
  )
}
