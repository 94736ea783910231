import type { ReactNode } from 'react'

import { signOut } from '../state/authActions'
import { useAccount, useAccountState, useApp } from '../state/hooks'
import { selectIsDisconnected } from '../state/selectors'
import { formatCount } from '../text/formatNumber'
import { Button } from '../ui/Button'
import { Spinner } from '../ui/Spinner'
import { StatusScreen } from '../ui/StatusScreen'
import { TextButton } from '../ui/TextButton'

/** Shown until a new database has pulled the account's last page. */
export function RestoreScreen(): ReactNode {
  const app = useApp()
  const account = useAccount()
  const pulledRecordCount = useAccountState((state) => state.pulledRecordCount)
  const isSyncing = useAccountState((state) => state.isSyncing)
  const isDisconnected = useAccountState(selectIsDisconnected)
  const isReceiving = isSyncing && pulledRecordCount > 0

  if (isDisconnected && !isReceiving) {
    return (
      <StatusScreen
        illustration="cloudWarning"
        title="Your backup has not arrived yet"
        message="Check your connection. We will carry on from where we stopped."
        action={
          <>
            <Button
              icon="refresh"
              label="Retry"
              isBusy={isSyncing}
              onPress={account.jobs.sync.runNow}
            />
            <TextButton label="Sign out" onPress={() => signOut(app, account)} />
          </>
        }
      />
    )
  }
  return (
    <StatusScreen
      illustration="cloud"
      title="Getting your account ready"
      message={
        pulledRecordCount > 0
          ? `${formatCount(pulledRecordCount, 'item')} restored so far`
          : 'Looking for your backup'
      }
      action={<Spinner label="Restoring" />}
    />
  )
}
