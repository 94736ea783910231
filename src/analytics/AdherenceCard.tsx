import type { ReactNode } from 'react'

import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ProgressRing } from '../ui/ProgressRing'
import type { Adherence } from './adherence'

export function AdherenceCard({ adherence }: { adherence: Adherence }): ReactNode {
  const { onTimeCount, dueCount } = adherence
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
        detail={describeAdherence(adherence)}
      />
    </ListCard>
  )
}

function describeAdherence({ onTimeCount, dueCount }: Adherence): string {
  if (dueCount === 0) return 'No revisions were due in this period'
  const summary = `${onTimeCount} of ${dueCount} in this period`
  if (onTimeCount === dueCount) return summary
  return `${summary}. A snoozed or moved revision counts as late, and is due again on its new date.`
}
