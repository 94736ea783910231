import { useEffect } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { DURATIONS_MS, RADII } from '../theme/scales'
import type { Tone } from '../theme/themes'
import { useTheme } from '../theme/useTheme'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const CHECK_PATH = 'M5.5 11.5l3.8 3.8 7.2-8.3'
const DASH_PATH = 'M6 11h10'
const PATH_LENGTH = 18

export interface CheckMarkProps {
  isChecked: boolean | 'mixed'
  tone?: Tone
}

export function CheckMark({ isChecked, tone = 'accent' }: CheckMarkProps): ReactNode {
  const { colors } = useTheme()
  const targetProgress = isChecked ? 1 : 0
  const drawProgress = useSharedValue(targetProgress)
  const strokeProps = useAnimatedProps(() => ({
    strokeDashoffset: PATH_LENGTH * (1 - drawProgress.get()),
  }))

  useEffect(() => {
    drawProgress.set(withTiming(targetProgress, { duration: DURATIONS_MS.move }))
  }, [drawProgress, targetProgress])

  const checkedStyle = { backgroundColor: colors[tone], borderColor: colors[tone] }
  return (
    <View style={[styles.box, isChecked ? checkedStyle : { borderColor: colors.textSecondary }]}>
      <Svg width={22} height={22}>
        <AnimatedPath
          d={isChecked === 'mixed' ? DASH_PATH : CHECK_PATH}
          fill="none"
          stroke={isChecked ? colors.onAccent : 'none'}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={PATH_LENGTH}
          animatedProps={strokeProps}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { width: 26, height: 26, borderWidth: 2, borderRadius: RADII.small },
})
