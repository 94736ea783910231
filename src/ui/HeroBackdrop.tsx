import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '../theme/useTheme'
import { Glow } from './Glow'

export function HeroBackdrop(): ReactNode {
  const { colors } = useTheme()
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Glow color={colors.heroGlow} area={{ cx: '100%', cy: '0%', r: '70%' }} />
    </LinearGradient>
  )
}
