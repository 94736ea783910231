import { findFocusedRoute } from '@react-navigation/native'
import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AccountSnackbar } from '../screens/containers/AccountSnackbar'
import { MilestoneOverlay } from '../screens/containers/MilestoneOverlay'
import { TimerOverlay } from '../screens/containers/TimerOverlay'
import type { RouteTarget } from '../screens/containers/TimerOverlay'
import type { TabScreenName } from '../screens/routes'
import { SPACING } from '../theme/scales'
import { BlurScope } from '../ui/BlurScope'
import { BottomOverlayContext } from '../ui/bottomOverlay'
import { BottomFade } from './BottomFade'
import { TabBar } from './TabBar'

interface TabLayoutProps {
  state: NavigationState
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>
  children: ReactNode
}

/** Floats the snackbar, the timer bar and the tab bar over the current tab. */
export function TabLayout({ state, navigation, children }: TabLayoutProps): ReactNode {
  const gapHeight = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md)
  const [overlayHeight, setOverlayHeight] = useState(0)

  function selectTab(screen: TabScreenName, index: number): void {
    // Selecting the current tab again returns to its first screen.
    navigation.navigate(
      `${screen}Tab`,
      index === state.index ? { screen, pop: true, merge: true } : undefined,
    )
  }

  function openInCurrentTab({ name, params }: RouteTarget): void {
    const route = state.routes[state.index]
    if (route) navigation.navigate(route.name, { screen: name, params })
  }

  const overlay = (
    <>
      <BottomFade gapHeight={gapHeight} />
      <View
        style={[styles.bottomOverlay, { bottom: gapHeight }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        <AccountSnackbar />
        <TimerOverlay focusedRoute={findFocusedRoute(state)} onNavigate={openInCurrentTab} />
        <TabBar selectedIndex={state.index} onSelect={selectTab} />
      </View>
      <MilestoneOverlay />
    </>
  )
  return (
    <BlurScope style={styles.content} overlay={overlay}>
      <BottomOverlayContext value={overlayHeight + gapHeight}>{children}</BottomOverlayContext>
    </BlurScope>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  bottomOverlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
})
