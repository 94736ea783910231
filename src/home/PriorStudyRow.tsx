import type { ReactNode } from 'react'

import { IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'

export function PriorStudyRow({ onPress }: { onPress(): void }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="checkmark-done" />}
      title="Already studied some chapters?"
      detail="Add them all at once"
      hasChevron
      onPress={onPress}
    />
  )
}
