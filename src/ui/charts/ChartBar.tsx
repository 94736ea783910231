import { useEffect } from 'react'
import type { ReactNode } from 'react'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import { Rect } from 'react-native-svg'

import { DURATIONS_MS, RADII } from '../../theme/scales'

const AnimatedRect = Animated.createAnimatedComponent(Rect)

interface ChartBarProps {
  centerX: number
  baselineY: number
  width: number
  height: number
  color: string
}

/** Grows from the baseline when it appears, and moves to each new height. */
export function ChartBar({ centerX, baselineY, width, height, color }: ChartBarProps): ReactNode {
  const drawnHeight = useSharedValue(0)
  const sizeProps = useAnimatedProps(() => ({
    y: baselineY - drawnHeight.get(),
    height: drawnHeight.get(),
  }))

  useEffect(() => {
    drawnHeight.set(withTiming(height, { duration: DURATIONS_MS.emphasis }))
  }, [drawnHeight, height])

  return (
    <AnimatedRect
      x={centerX - width / 2}
      width={width}
      rx={Math.min(RADII.small, width / 2, height / 2)}
      fill={color}
      animatedProps={sizeProps}
    />
  )
}
