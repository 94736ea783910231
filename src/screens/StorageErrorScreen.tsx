import { useState } from 'react'
import type { ReactNode } from 'react'

import { replaceLocalDatabase, retryStartup } from '../state/authActions'
import { useApp } from '../state/hooks'
import { ConfirmPanel } from '../ui/sheets/ConfirmPanel'
import { ModalLayer } from '../ui/sheets/ModalLayer'
import { TextButton } from '../ui/TextButton'
import { ErrorScreen } from './ErrorScreen'

export function StorageErrorScreen(): ReactNode {
  const app = useApp()
  const [isConfirming, setIsConfirming] = useState(false)
  const closeConfirmation = (): void => setIsConfirming(false)
  return (
    <>
      <ErrorScreen title="Your data could not be opened" onRetry={() => retryStartup(app)}>
        <TextButton label="Start again from my backup" onPress={() => setIsConfirming(true)} />
      </ErrorScreen>
      {isConfirming && (
        <ModalLayer onRequestClose={closeConfirmation}>
          <ConfirmPanel
            title="Start again from your backup?"
            message="If you start again, any Smaran work that was not backed up is lost. The free backup keeps your totals, but only the last 30 days of study sessions. Restarting your phone may fix this with no loss, so try that first."
            cancelLabel="Cancel"
            confirmLabel="Start again"
            controller={{ isClosing: false, close: closeConfirmation }}
            onConfirm={() => replaceLocalDatabase(app)}
          />
        </ModalLayer>
      )}
    </>
  )
}
