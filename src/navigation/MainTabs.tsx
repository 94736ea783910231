import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useEffect } from 'react'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { TabParams } from '../screens/routes'
import { useRouter } from '../screens/useRouter'
import { useAccount, useAccountState } from '../state/hooks'
import { clearRequestedScreen } from '../state/overlayActions'
import { modalCountStore } from '../ui/sheets/modalCount'
import { TabLayout } from './TabLayout'
import { TABS } from './tabs'
import { TabStack } from './TabStack'

const Tab = createBottomTabNavigator<TabParams>()

export function MainTabs(): ReactNode {
  useRequestedScreen()
  return (
    <Tab.Navigator
      initialRouteName="HomeTab"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      // Android can blur the screens only from outside them, so `TabLayout` draws the tab bar.
      tabBar={() => null}
      layout={(props) => <TabLayout {...props} />}
    >
      {TABS.map(({ screen }) => (
        <Tab.Screen key={screen} name={`${screen}Tab`}>
          {() => <TabStack firstScreen={screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}

function useRequestedScreen(): void {
  const account = useAccount()
  const router = useRouter()
  const screen = useAccountState((state) => state.requestedScreen)
  // An open sheet would cover the requested screen, and may hold unsaved input.
  const isDeferred = useStore(modalCountStore, (count) => screen !== null && count > 0)

  useEffect(() => {
    if (screen === null || isDeferred) return
    clearRequestedScreen(account)
    if (screen === 'Paywall') router.navigate(screen)
    else router.openTab({ screen })
  }, [account, isDeferred, router, screen])
}
