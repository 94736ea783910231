import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import type { ViewStyle } from 'react-native'
import { usePanGesture } from 'react-native-gesture-handler'
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import type { AnimatedStyle } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { DURATIONS_MS } from '../../theme/scales'
import type { SheetController } from './useSheet'

const TIMING = { duration: DURATIONS_MS.move, reduceMotion: ReduceMotion.Never }
const CLOSE_DRAG_DISTANCE = 80

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>
  panelStyle: AnimatedStyle<ViewStyle>
  dragGesture: ReturnType<typeof usePanGesture>
}

/** The panel slides, or only fades when the student has asked for reduced motion. */
export function useSheetMotion({ isClosing, close }: SheetController): SheetMotion {
  const isMotionReduced = useReducedMotion()
  const { height } = useWindowDimensions()
  const slideDistance = isMotionReduced ? 0 : height
  const openProgress = useSharedValue(0)
  const dragOffset = useSharedValue(0)

  useEffect(() => {
    openProgress.set(withTiming(isClosing ? 0 : 1, TIMING))
  }, [isClosing, openProgress])

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }))
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? openProgress.get() : 1,
    transform: [{ translateY: (1 - openProgress.get()) * slideDistance + dragOffset.get() }],
  }))
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY))
    },
    onDeactivate: ({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(close)
      dragOffset.set(withTiming(0, TIMING))
    },
  })
  return { scrimStyle, panelStyle, dragGesture }
}
