import type { ReactNode } from 'react'

import { AppText } from '../AppText'
import { Button } from '../Button'
import { Columns } from '../Columns'
import { SheetPanel } from './SheetPanel'
import type { SheetController } from './useSheet'

interface ConfirmPanelProps {
  title: string
  message: string
  cancelLabel: string
  confirmLabel: string
  controller: SheetController
  onConfirm(): void
}

/** Asks before a destructive step. Render it inside a `ModalLayer`. */
export function ConfirmPanel({
  title,
  message,
  cancelLabel,
  confirmLabel,
  controller,
  onConfirm,
}: ConfirmPanelProps): ReactNode {
  return (
    <SheetPanel
      title={title}
      controller={controller}
      footer={
        <Columns>
          <Button variant="tonal" label={cancelLabel} onPress={controller.close} />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </Columns>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </SheetPanel>
  )
}
