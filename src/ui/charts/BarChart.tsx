import type { ReactNode } from 'react'
import { G, Line } from 'react-native-svg'

import { useTheme } from '../../theme/useTheme'
import { AxisLabel } from './AxisLabel'
import { ChartBar } from './ChartBar'
import { ChartFrame } from './ChartFrame'
import type { ChartPoint } from './chartPoint'

const TOP_MARGIN = 18
const AXIS_HEIGHT = 20
const MIN_BAR_HEIGHT = 4
const BAR_WIDTH_RATIO = 0.68
// Taller bars are cut off and marked, so that one outlier cannot flatten the target line.
const MAX_TARGET_MULTIPLE = 4
const BREAK_MARK_Y = TOP_MARGIN + 13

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
  // Taller bars separate the line from its label, which then needs a sample of the line.
  const legend = Math.max(...values) > target.value ? `- - - ${target.label}` : target.label

  function renderPlot(width: number, touchedIndex: number | null): ReactNode {
    const columnWidth = width / points.length
    const barWidth = columnWidth * BAR_WIDTH_RATIO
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
              {value < (points[index]?.value ?? 0) && (
                <Line
                  x1={centerX - barWidth / 2}
                  x2={centerX + barWidth / 2}
                  y1={BREAK_MARK_Y + 3}
                  y2={BREAK_MARK_Y - 3}
                  stroke={colors.surface}
                  strokeWidth={3}
                />
              )}
              <AxisLabel
                x={centerX}
                y={height - 4}
                anchor="middle"
                text={points[index]?.axisLabel}
              />
            </G>
          )
        })}
        <Line
          x1={0}
          x2={width}
          y1={targetY}
          y2={targetY}
          stroke={colors.textSecondary}
          strokeDasharray="3 4"
        />
        {touchedIndex === null && (
          <AxisLabel x={width} y={TOP_MARGIN - 6} anchor="end" text={legend} />
        )}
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
