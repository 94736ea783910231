import { BlurView } from 'expo-blur'
import { use } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { BlurTargetContext } from './blurTarget'

interface BlurProps {
  intensity: number
  /** Drawn over the blur. Android before version 12 shows only this. */
  fill: ColorName
  borderRadius?: number
}

export function Blur({ intensity, fill, borderRadius }: BlurProps): ReactNode {
  const { colors, colorScheme } = useTheme()
  const blurTarget = use(BlurTargetContext)
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <BlurView
        blurTarget={blurTarget}
        blurMethod={blurTarget ? 'dimezisBlurViewSdk31Plus' : 'none'}
        intensity={intensity}
        tint={colorScheme}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[fill] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
})
