import { LinearGradient } from 'expo-linear-gradient'
import { memo } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '../theme/useTheme'
import { Glow } from './Glow'

export const Backdrop = memo(function Backdrop(): ReactNode {
  const { colors } = useTheme()
  return (
    <LinearGradient
      colors={[colors.backgroundStart, colors.backgroundEnd]}
      locations={[0, 0.6]}
      style={StyleSheet.absoluteFill}
    >
      <Glow color={colors.primaryGlow} area={{ cx: '100%', cy: '0%', r: '65%' }} />
      <Glow color={colors.secondaryGlow} area={{ cx: '0%', cy: '62%', r: '55%' }} />
    </LinearGradient>
  )
})
