import type { ReactNode } from 'react'

import type { LocalDate } from '../time/localDate'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { SectionHeader } from '../ui/SectionHeader'
import { TextButton } from '../ui/TextButton'
import { listHistoryEntries } from './topicHistory'
import { canRevise } from './topicProgress'
import type { TopicProgress } from './topicProgress'

interface RevisionHistoryProps {
  progress: TopicProgress | undefined
  today: LocalDate
  intervalCount: number
  onRevise(): void
}

export function RevisionHistory({
  progress,
  today,
  intervalCount,
  onRevise,
}: RevisionHistoryProps): ReactNode {
  return (
    <>
      <SectionHeader
        title="Revision history"
        action={
          progress &&
          canRevise(progress, today) && <TextButton label="Revise now" onPress={onRevise} />
        }
      />
      <ListCard>
        {progress ? (
          listHistoryEntries(progress, today, intervalCount).map(({ key, icon, tone, ...text }) => (
            <ListRow key={key} leading={<IconTile icon={icon} tone={tone} />} {...text} />
          ))
        ) : (
          <ListRow
            leading={<IconTile icon="repeat" />}
            title="No revisions yet"
            detail="They start once you complete this topic"
          />
        )}
      </ListCard>
    </>
  )
}
