import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { StorageErrorScreen } from '../screens/StorageErrorScreen'
import { WelcomeScreen } from '../screens/WelcomeScreen'
import { AccountContext, useApp } from '../state/hooks'
import { Backdrop } from '../ui/Backdrop'
import { HeroBackdrop } from '../ui/HeroBackdrop'
import { AccountNavigator } from './AccountNavigator'

export function AppNavigator(): ReactNode {
  const app = useApp()
  const { phase } = useStore(app.store)

  switch (phase.name) {
    case 'starting':
      return <Backdrop />
    case 'storage_failed':
      return <StorageErrorScreen />
    case 'signed_out':
      return <WelcomeScreen reason={phase.reason} isBusy={false} />
    case 'signing_out':
      return <HeroBackdrop />
    case 'signing_in':
      return <WelcomeScreen reason={null} isBusy />
    case 'signed_in':
      return (
        <AccountContext value={phase.account}>
          <AccountNavigator />
        </AccountContext>
      )
  }
}
