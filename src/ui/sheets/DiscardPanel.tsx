import type { ReactNode } from 'react'

import { ConfirmPanel } from './ConfirmPanel'
import type { SheetController } from './useSheet'

export function DiscardPanel({
  controller,
  onDiscard,
}: {
  controller: SheetController
  onDiscard(): void
}): ReactNode {
  return (
    <ConfirmPanel
      title="Discard your changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      controller={controller}
      onConfirm={onDiscard}
    />
  )
}
