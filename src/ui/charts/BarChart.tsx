import type { ReactNode } from 'react'
import { G, Line } from 'react-native-svg'

import { SPACING } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'
import { AxisLabel } from './AxisLabel'
import { ChartBar } from './ChartBar'
import { ChartFrame } from './ChartFrame'
import type { ChartPoint } from './chartPoint'

const TOP_MARGIN = 18
const AXIS_HEIGHT = 20
const MIN_BAR_HEIGHT = 4
const BAR_WIDTH_RATIO = 0.68
// Taller bars are cut off, so that one outlier cannot flatten the target line.
const MAX_TARGET_MULTIPLE = 4
const LABEL_CHARACTER_WIDTH = 5.5
const LABEL_Y = TOP_MARGIN - 6
const LEGEND_LINE_WIDTH = 17

interface BarChartProps {
  label: string
  points: ChartPoint[]
  height: number
  /** Drawn as a dashed line. Its value must be positive. */
  target: { value: number; label: string }
  highlightedIndex: number
}

export function BarChart({
  label,
  points,
  height,
  target,
  highlightedIndex,
}: BarChartProps): ReactNode {
  const { colors } = useTheme()
  const values = points.map((point) => Math.min(point.value, target.value * MAX_TARGET_MULTIPLE))
  const baselineY = height - AXIS_HEIGHT
  const scale = (baselineY - TOP_MARGIN) / Math.max(target.value, ...values)
  const targetY = baselineY - target.value * scale
  // Bars then come between the line and its label, which therefore gets a sample of the line.
  const isTargetExceeded = values.some((value) => value > target.value)

  function renderPlot(width: number, touchedIndex: number | null): ReactNode {
    const columnWidth = width / points.length
    const barWidth = columnWidth * BAR_WIDTH_RATIO
    const legendEndX = width - target.label.length * LABEL_CHARACTER_WIDTH - SPACING.xs
    return (
      <>
        {values.map((value, index) => {
          const centerX = columnWidth * (index + 0.5)
          const barColor =
            index === (touchedIndex ?? highlightedIndex) ? colors.accent : colors.chartBar
          return (
            <G key={index}>
              <ChartBar
                centerX={centerX}
                baselineY={baselineY}
                width={barWidth}
                height={Math.max(MIN_BAR_HEIGHT, value * scale)}
                color={value > 0 ? barColor : colors.track}
              />
              <AxisLabel
                x={centerX}
                y={height - 4}
                anchor="middle"
                text={points[index]?.axisLabel}
              />
            </G>
          )
        })}
        <G stroke={colors.textSecondary} strokeDasharray="3 4">
          <Line x1={0} x2={width} y1={targetY} y2={targetY} />
          {isTargetExceeded && (
            <Line
              x1={legendEndX - LEGEND_LINE_WIDTH}
              x2={legendEndX}
              y1={LABEL_Y - 4}
              y2={LABEL_Y - 4}
            />
          )}
        </G>
        <AxisLabel x={width} y={LABEL_Y} anchor="end" text={target.label} />
      </>
    )
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      height={height}
      getIndexAt={({ x }, width) => Math.floor((x / width) * points.length)}
      renderPlot={renderPlot}
    />
  )
}
