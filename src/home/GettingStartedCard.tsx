import type { ReactNode } from 'react'

import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'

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
      <ListRow
        leading={<IconTile icon="checkmark-done" />}
        title="Already studied some chapters?"
        detail="Add them all at once"
        hasChevron
        onPress={onOpenPriorStudy}
      />
    </ListCard>
  )
}
