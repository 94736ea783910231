import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { IntervalsScreen } from '../screens/IntervalsScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { PaywallScreen } from '../screens/PaywallScreen'
import { PriorStudyScreen } from '../screens/PriorStudyScreen'
import { RestoreScreen } from '../screens/RestoreScreen'
import type { RootParams } from '../screens/routes'
import { useAccountState } from '../state/hooks'
import { useTheme } from '../theme/useTheme'
import { MainTabs } from './MainTabs'

const Stack = createNativeStackNavigator<RootParams>()

export function AccountNavigator(): ReactNode {
  const { colors } = useTheme()
  const isRestored = useAccountState((state) => state.localState.lastSyncedAt !== null)
  const isOnboarded = useAccountState((state) => state.profile.examDate !== null)

  if (!isRestored) return <RestoreScreen />
  if (!isOnboarded) return <OnboardingScreen />
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.backgroundEnd },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Intervals" component={IntervalsScreen} />
        <Stack.Screen name="PriorStudy" component={PriorStudyScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
