import type { ReactNode } from 'react'

import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { PriorStudyRow } from './PriorStudyRow'

interface GettingStartedCardProps {
  onOpenSyllabus(): void
  onOpenPriorStudy(): void
}

export function GettingStartedCard({
  onOpenSyllabus,
  onOpenPriorStudy,
}: GettingStartedCardProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="checkbox-outline" />}
        title="Tick your first topic"
        detail="Its revisions are planned for you"
        hasChevron
        onPress={onOpenSyllabus}
      />
      <PriorStudyRow onPress={onOpenPriorStudy} />
    </ListCard>
  )
}
