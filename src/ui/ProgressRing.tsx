import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'

import { formatPercent } from '../text/formatNumber'
import type { ColorName } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from './AppText'

// In a smaller ring, "100%" at label size touches the track.
const MIN_SIZE_FOR_LABEL_TEXT = 50

interface ProgressRingProps {
  label: string
  ratio: number
  size: number
  color?: ColorName
  trackColor?: ColorName
  /** Replaces the percentage in the centre. */
  children?: ReactNode
}

export function ProgressRing({
  label,
  ratio,
  size,
  color = 'accent',
  trackColor = 'track',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme()
  const percent = formatPercent(ratio)
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={percent}>
      <Circle
        animated={!useReducedMotion()}
        progress={ratio}
        size={size}
        thickness={Math.min(12, Math.round(size / 11))}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
        borderWidth={0}
        strokeCap={ratio > 0 ? 'round' : 'butt'}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {children ?? (
          <AppText
            variant={size < MIN_SIZE_FOR_LABEL_TEXT ? 'captionStrong' : 'labelStrong'}
            maxFontSizeMultiplier={1.1}
          >
            {percent}
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
})
