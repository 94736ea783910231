import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { DURATIONS_MS, MIN_TOUCH_SIZE } from '../theme/scales'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const TIMING = { duration: DURATIONS_MS.press }

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a full-size touch target with press feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  const pressedScaleDelta = useReducedMotion() ? 0 : 0.03
  const baseOpacity = disabled && !props['aria-busy'] ? 0.5 : 1
  const pressProgress = useSharedValue(0)
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * pressedScaleDelta }],
  }))

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING))}
      style={[styles.target, style, feedbackStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})
