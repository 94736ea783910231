import type { ReactNode } from 'react'

import type { LocalDate } from '../time/localDate'
import { BarChart } from '../ui/charts/BarChart'
import { createDurationPoint } from '../ui/charts/chartPoint'
import type { DailyLoad } from './forecast'

interface ForecastChartProps {
  forecast: DailyLoad[]
  limitMinutes: number
  today: LocalDate
  height: number
}

export function ForecastChart({
  forecast,
  limitMinutes,
  today,
  height,
}: ForecastChartProps): ReactNode {
  return (
    <BarChart
      label="Revision time for the next 7 days"
      points={forecast.map((day) => createDurationPoint(day, today))}
      target={{ minutes: limitMinutes, name: 'Limit' }}
      highlightedIndex={0}
      height={height}
    />
  )
}
