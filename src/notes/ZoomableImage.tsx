import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import type { SharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MAX_SCALE = 5

export function ZoomableImage({
  uri,
  scale,
}: {
  uri: string
  scale: SharedValue<number>
}): ReactNode {
  const { width, height } = useSafeAreaFrame()
  // From -1 to 1 on each axis: the share of the overflow that is panned into view.
  const position = useSharedValue({ x: 0, y: 0 })

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
    },
  })
  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      const overflow = (scale.get() - 1) / 2
      if (overflow === 0) return
      const { x, y } = position.get()
      position.set({
        x: clamp(x + changeX / (width * overflow), -1, 1),
        y: clamp(y + changeY / (height * overflow), -1, 1),
      })
    },
  })
  const gesture = useSimultaneousGestures(pinchGesture, panGesture)
  const transformStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2
    const { x, y } = position.get()
    return {
      transform: [
        { translateX: x * width * overflow },
        { translateY: y * height * overflow },
        { scale: scale.get() },
      ],
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.Image
          accessible
          aria-label="Your photo"
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
})
