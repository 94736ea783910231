import type { ReactNode } from 'react'

import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'

export function TestActions({ onEdit, onDelete }: { onEdit(): void; onDelete(): void }): ReactNode {
  return (
    <Row gap="xl">
      <IconButton icon="create-outline" label="Edit test" onPress={onEdit} />
      <IconButton icon="trash-outline" label="Delete test" onPress={onDelete} />
    </Row>
  )
}
