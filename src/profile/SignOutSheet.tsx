import type { ReactNode } from 'react'

import { formatCount } from '../text/formatNumber'
import { ConfirmPanel } from '../ui/sheets/ConfirmPanel'
import { ModalLayer } from '../ui/sheets/ModalLayer'
import { useSheet } from '../ui/sheets/useSheet'

interface SignOutSheetProps {
  unsyncedCount: number
  onConfirm(): void
  onClose(): void
}

export function SignOutSheet({ unsyncedCount, onConfirm, onClose }: SignOutSheetProps): ReactNode {
  const sheet = useSheet(onClose)
  const message =
    unsyncedCount > 0
      ? `This phone has ${formatCount(unsyncedCount, 'change')} not backed up yet. Nothing is lost: syncing carries on when you sign in here again.`
      : 'Your work stays on this phone and in your backup. Reminders stop until you sign in again.'
  return (
    <ModalLayer onRequestClose={sheet.close}>
      <ConfirmPanel
        title="Sign out?"
        message={message}
        cancelLabel="Stay"
        confirmLabel="Sign out now"
        controller={sheet}
        onConfirm={onConfirm}
      />
    </ModalLayer>
  )
}
