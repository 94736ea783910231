import type { ReactNode } from 'react'
import { G, Line, Rect } from 'react-native-svg'

import { RADII } from '../../theme/scales'
import { useTheme } from '../../theme/useTheme'
import { AxisLabel } from './AxisLabel'
import { ChartFrame } from './ChartFrame'
import type { ChartPoint } from './chartPoint'

const TOP_MARGIN = 18
const AXIS_HEIGHT = 20
const MIN_BAR_HEIGHT = 4
const BAR_WIDTH_RATIO = 0.68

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
  const baselineY = height - AXIS_HEIGHT
  const scale =
    (baselineY - TOP_MARGIN) / Math.max(target.value, ...points.map((point) => point.value))
  const targetY = baselineY - target.value * scale

  function renderPlot(width: number, touchedIndex: number | null): ReactNode {
    const columnWidth = width / points.length
    const barWidth = columnWidth * BAR_WIDTH_RATIO
    return (
      <>
        {points.map(({ value, axisLabel }, index) => {
          const centerX = columnWidth * (index + 0.5)
          const barHeight = Math.max(MIN_BAR_HEIGHT, value * scale)
          const barColor =
            index === (touchedIndex ?? highlightedIndex) ? colors.accent : colors.chartBar
          return (
            <G key={index}>
              <Rect
                x={centerX - barWidth / 2}
                y={baselineY - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(RADII.small, barWidth / 2, barHeight / 2)}
                fill={value > 0 ? barColor : colors.track}
              />
              <AxisLabel x={centerX} y={height - 4} anchor="middle" text={axisLabel} />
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
        <AxisLabel x={width} y={TOP_MARGIN - 6} anchor="end" text={target.label} />
      </>
    )
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      height={height}
      getIndexAt={(x, width) => Math.floor((x / width) * points.length)}
      renderPlot={renderPlot}
    />
  )
}
