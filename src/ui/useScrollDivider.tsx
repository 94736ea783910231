import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ScrollViewProps } from 'react-native'

import { useTheme } from '../theme/useTheme'

interface ScrollDivider extends Pick<ScrollViewProps, 'onScroll'> {
  divider: ReactNode
}

/** A line to render above a scroll view. It shows while content is cut off at that edge. */
export function useScrollDivider(): ScrollDivider {
  const { colors } = useTheme()
  const [isScrolled, setIsScrolled] = useState(false)
  return {
    divider: <View style={[styles.divider, isScrolled && { backgroundColor: colors.track }]} />,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  }
}

const styles = StyleSheet.create({
  divider: { height: 1 },
})
