import { clamp } from 'es-toolkit'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GestureResponderEvent } from 'react-native'
import Svg from 'react-native-svg'

import { RADII, SPACING } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'
import { AppText } from '../AppText'
import { useTimeout } from '../useTimeout'
import type { ChartPoint } from './chartPoint'

const TOOLTIP_VISIBLE_MS = 4000

interface ChartFrameProps {
  label: string
  points: Pick<ChartPoint, 'description'>[]
  height: number
  /** The width on the right that holds no points. */
  rightInset?: number
  getIndexAt(position: { x: number; y: number }, width: number): number
  renderPlot(width: number, touchedIndex: number | null): ReactNode
}

/** Measures a chart, shows the value under a touch, and gives it a text alternative. */
export function ChartFrame({
  label,
  points,
  height,
  rightInset = 0,
  getIndexAt,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null)
  useTimeout(() => setTouchedIndex(null), TOOLTIP_VISIBLE_MS, touchedIndex)

  function selectPoint({ nativeEvent }: GestureResponderEvent): void {
    const position = { x: nativeEvent.locationX, y: nativeEvent.locationY }
    setTouchedIndex(clamp(getIndexAt(position, width), 0, points.length - 1))
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...points.map((point) => point.description)].join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectPoint}
      onResponderMove={selectPoint}
      style={[styles.frame, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {renderPlot(width, touchedIndex)}
        </Svg>
      )}
      {touchedIndex !== null && (
        <View style={[styles.tooltipTrack, { right: rightInset }]}>
          <View style={{ flexGrow: touchedIndex }} />
          <View style={[styles.tooltip, { backgroundColor: colors.inverseSurface }]}>
            <AppText variant="label" color="onInverseSurface">
              {points[touchedIndex]?.description}
            </AppText>
          </View>
          <View style={{ flexGrow: points.length - 1 - touchedIndex }} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // `box-only` makes `locationX` relative to the frame, not to the shape under the touch.
  frame: { pointerEvents: 'box-only' },
  tooltipTrack: { position: 'absolute', top: -SPACING.sm, left: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
  },
})
