import type { ReactNode } from 'react'

import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ProgressRing } from '../ui/ProgressRing'
import type { Adherence } from './adherence'

export function AdherenceCard({
  adherence: { onTimeCount, dueCount },
}: {
  adherence: Adherence
}): ReactNode {
  const hasData = dueCount > 0
  return (
    <ListCard>
      <ListRow
        leading={
          hasData ? (
            <ProgressRing label="On time" ratio={onTimeCount / dueCount} size={56} />
          ) : (
            <IconTile icon="repeat" />
          )
        }
        title="Revisions on time"
        detail={
          hasData ? `${onTimeCount} of ${dueCount} in this period` : 'No revisions in this period'
        }
      />
    </ListCard>
  )
}
