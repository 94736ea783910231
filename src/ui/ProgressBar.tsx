import { useState } from 'react'
import type { ReactNode } from 'react'
import { Easing, StyleSheet, View } from 'react-native'
import { Bar } from 'react-native-progress'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { DURATIONS_MS, RADII } from '../theme/scales'
import type { ColorName } from '../theme/themes'
import { useTheme } from '../theme/useTheme'

const HEIGHT = 6
const TIMING = { duration: DURATIONS_MS.move, easing: Easing.linear }

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  ratio,
  tone = 'accent',
}: {
  ratio: number
  tone?: ColorName
}): ReactNode {
  const { colors } = useTheme()
  const isAnimated = !useReducedMotion()
  // `Bar` centres its fill until it knows its width.
  const [isMeasured, setIsMeasured] = useState(false)
  const fillColor = isMeasured && ratio > 0 ? colors[tone] : 'transparent'
  return (
    <View
      aria-hidden
      onLayout={() => setIsMeasured(true)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={styles.fill}>
        <Bar
          animated={isAnimated}
          useNativeDriver
          animationType="timing"
          animationConfig={TIMING}
          progress={ratio}
          width={null}
          height={HEIGHT}
          color={fillColor}
          borderWidth={0}
        />
        <Animated.View
          style={[
            styles.roundedEnd,
            {
              left: `${Math.min(ratio, 1) * 100}%`,
              backgroundColor: fillColor,
              transitionProperty: 'left',
              transitionDuration: isAnimated ? TIMING.duration : 0,
              transitionTimingFunction: 'linear',
            },
          ]}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.full, overflow: 'hidden' },
  // Shifted by the length of the rounded end, so that its tip marks the ratio.
  fill: { left: -HEIGHT / 2 },
  // `Bar` draws a square end. This overlaps the fill so that the two stay joined while they move.
  roundedEnd: {
    position: 'absolute',
    width: HEIGHT * 5,
    height: HEIGHT,
    marginLeft: -HEIGHT * 4.5,
    borderRadius: RADII.full,
  },
})
