import type { ReactNode } from 'react'
import { G, Line } from 'react-native-svg'

import { formatCompactDuration } from '../../text/duration'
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
// An upper bound for the target's label, which SVG cannot measure before it draws.
const CHARACTER_WIDTH = 6

interface BarChartProps {
  label: string
  points: ChartPoint[]
  height: number
  /** Drawn as a dashed line with a label at its end. `minutes` must be positive. */
  target: { minutes: number; name: string }
  highlightedIndex: number
}

/** The value of each point is in minutes. */
export function BarChart({
  label,
  points,
  height,
  target,
  highlightedIndex,
}: BarChartProps): ReactNode {
  const { colors } = useTheme()
  const values = points.map((point) => Math.min(point.value, target.minutes * MAX_TARGET_MULTIPLE))
  const baselineY = height - AXIS_HEIGHT
  const scale = (baselineY - TOP_MARGIN) / Math.max(target.minutes, ...values)
  const targetY = baselineY - target.minutes * scale
  const targetDuration = formatCompactDuration(target.minutes)
  const gutterWidth = Math.max(target.name.length + 1, targetDuration.length) * CHARACTER_WIDTH

  function getColumnWidth(width: number): number {
    return (width - gutterWidth) / points.length
  }

  function renderPlot(width: number, touchedIndex: number | null): ReactNode {
    const columnWidth = getColumnWidth(width)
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
                color={value > 0 || index === touchedIndex ? barColor : colors.track}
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
          x2={width - gutterWidth}
          y1={targetY}
          y2={targetY}
          stroke={colors.textSecondary}
          strokeDasharray="3 4"
        />
        <AxisLabel x={width} y={targetY - 2} anchor="end" text={target.name} />
        <AxisLabel x={width} y={targetY + 11} anchor="end" text={targetDuration} />
      </>
    )
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      height={height}
      rightInset={gutterWidth}
      getIndexAt={({ x }, width) => Math.floor(x / getColumnWidth(width))}
      renderPlot={renderPlot}
    />
  )
}
