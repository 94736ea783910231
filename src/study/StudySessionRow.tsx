import type { ReactNode } from 'react'

import { findTopic } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { formatTime } from '../time/formatDate'
import { toLocalTime } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'
import { DEFAULT_MIN_WIDTH } from '../ui/useIsNarrow'
import type { StudySession } from './studySession'

interface StudySessionRowProps {
  session: StudySession
  title: string
  onPress(): void
}

export function StudySessionRow({ session, title, onPress }: StudySessionRowProps): ReactNode {
  const isTimed = session.source === 'timer'
  return (
    <ListRow
      leading={
        <IconTile
          icon={isTimed ? 'stopwatch-outline' : 'create-outline'}
          tone={findTopic(session.topicId)?.subjectId}
        />
      }
      title={title}
      detail={
        isTimed ? `Timer from ${formatTime(toLocalTime(session.startedAt))}` : 'Logged by you'
      }
      value={<AppText variant="bodyStrong">{formatDuration(session.minutes)}</AppText>}
      minInlineWidth={DEFAULT_MIN_WIDTH}
      hasChevron
      onPress={onPress}
    />
  )
}
