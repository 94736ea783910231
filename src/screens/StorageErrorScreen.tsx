import { useState } from 'react'
import type { ReactNode } from 'react'

import { replaceLocalDatabase, retryStartup } from '../state/authActions'
import { useApp } from '../state/hooks'
import { ConfirmPanel } from '../ui/sheets/ConfirmPanel'
import { ModalLayer } from '../ui/sheets/ModalLayer'
import { TextButton } from '../ui/TextButton'
import { ErrorScreen } from './ErrorScreen'

const REPLACE_WARNING =
  'Restarting your phone may fix this with no loss, so try that first.\n\n' +
  'If you start again, your backed-up progress, notes, tasks and tests come back. Changes and ' +
  'note photos that were not backed up are lost. On the free plan, so are the details of study ' +
  'sessions and revisions older than 30 days.'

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
            message={REPLACE_WARNING}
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
