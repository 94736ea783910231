import type { ReactNode } from 'react'

import { formatCount } from '../text/formatNumber'
import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { SectionHeader } from '../ui/SectionHeader'
import { listRevisionDates } from './intervals'

export function IntervalPreview({
  intervals,
  today,
}: {
  intervals: number[]
  today: LocalDate
}): ReactNode {
  return (
    <>
      <SectionHeader title="A topic you finish today comes back" />
      <ListCard>
        {listRevisionDates(intervals, today).map((date, index) => (
          <ListRow
            key={index}
            leading={<IconTile text={String(index + 1)} />}
            title={formatRelativeDate(date, today)}
            detail={`${formatCount(intervals[index] ?? 0, 'day')} after ${index === 0 ? 'you finish it' : `revision ${index}`}`}
          />
        ))}
      </ListCard>
    </>
  )
}
