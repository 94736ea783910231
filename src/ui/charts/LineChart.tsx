import type { ReactNode } from 'react'
import { Circle, G, Line, Polygon, Polyline } from 'react-native-svg'

import { getTint } from '../../theme/themes'
import { useTheme } from '../../theme/useTheme'
import { AxisLabel } from './AxisLabel'
import { ChartFrame } from './ChartFrame'
import type { ChartPoint } from './chartPoint'
import { getPercentAxis } from './percentAxis'

const HEIGHT = 120
const PLOT = { left: 40, right: 8, top: 12, bottom: HEIGHT - 24 }

/** Plots at least two percentages. */
export function LineChart({ label, points }: { label: string; points: ChartPoint[] }): ReactNode {
  const theme = useTheme()
  const { colors } = theme
  const { min, max } = getPercentAxis(points.map((point) => point.value))
  const lastIndex = points.length - 1

  function getPointSpacing(width: number): number {
    return (width - PLOT.left - PLOT.right) / lastIndex
  }

  function getY(value: number): number {
    return PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top)
  }

  function renderPlot(width: number, touchedIndex: number | null): ReactNode {
    const endX = width - PLOT.right
    const positions = points.map(({ value }, index) => ({
      cx: PLOT.left + index * getPointSpacing(width),
      cy: getY(value),
    }))
    const line = positions.map(({ cx, cy }) => `${cx},${cy}`).join(' ')
    return (
      <>
        {[min, (min + max) / 2, max].map((value) => (
          <G key={value}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.divider}
            />
            <AxisLabel x={0} y={getY(value) + 4} anchor="start" text={`${value}%`} />
          </G>
        ))}
        <Polygon
          points={`${PLOT.left},${PLOT.bottom} ${line} ${endX},${PLOT.bottom}`}
          fill={getTint(theme, 'accent')}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          {...positions[touchedIndex ?? lastIndex]}
          r={5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <AxisLabel x={PLOT.left} y={HEIGHT - 4} anchor="start" text={points[0]?.axisLabel} />
        <AxisLabel x={width} y={HEIGHT - 4} anchor="end" text={points[lastIndex]?.axisLabel} />
      </>
    )
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      height={HEIGHT}
      getIndexAt={({ x }, width) => Math.round((x - PLOT.left) / getPointSpacing(width))}
      renderPlot={renderPlot}
    />
  )
}
