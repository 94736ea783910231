import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { ErrorScreen } from '../screens/ErrorScreen'
import { WelcomeScreen } from '../screens/WelcomeScreen'
import { retryStartup } from '../state/authActions'
import { AccountContext, useApp } from '../state/hooks'
import { Backdrop } from '../ui/Backdrop'
import { AccountNavigator } from './AccountNavigator'

export function AppNavigator(): ReactNode {
  const app = useApp()
  const { phase } = useStore(app.store)

  switch (phase.name) {
    case 'starting':
      return <Backdrop />
    case 'storage_failed':
      return <ErrorScreen title="Your data could not be opened" onRetry={() => retryStartup(app)} />
    case 'signed_out':
      return <WelcomeScreen reason={phase.reason} isBusy={false} />
    case 'switching':
      return <WelcomeScreen reason={null} isBusy />
    case 'signed_in':
      return (
        <AccountContext value={phase.account}>
          <AccountNavigator />
        </AccountContext>
      )
  }
}
