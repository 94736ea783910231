import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '../theme/useTheme'

const FADE_HEIGHT = 72

/** Fades the content out behind the tab bar, so that none shows in the gap below it. */
export function BottomFade({ gapHeight }: { gapHeight: number }): ReactNode {
  const { backgroundEnd } = useTheme().colors
  const height = FADE_HEIGHT + gapHeight
  return (
    <LinearGradient
      colors={[`${backgroundEnd}00`, backgroundEnd]}
      locations={[0, FADE_HEIGHT / height]}
      style={[styles.fade, { height }]}
    />
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
})
