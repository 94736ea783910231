import type { ReactNode } from 'react'

import { formatCompactDuration } from '../text/duration'
import { formatDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { Callout } from '../ui/Callout'
import { BarChart } from '../ui/charts/BarChart'
import { createDurationPoint, MIN_CHART_POINTS } from '../ui/charts/chartPoint'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import type { StudyTimeSummary } from './studyTime'

interface StudyTimeCardProps {
  summary: StudyTimeSummary
  goalMinutes: number
  today: LocalDate
}

export function StudyTimeCard({
  summary: { days, countedDayCount, averageMinutes },
  goalMinutes,
  today,
}: StudyTimeCardProps): ReactNode {
  const points = days.map((day, index) => {
    const point = createDurationPoint(day, today)
    if (days.length <= 7) return point
    // A month has room for one label a week.
    return { ...point, axisLabel: index % 7 === 4 ? formatDate(day.date, 'dayMonth') : '' }
  })
  const studyDayCount = days.filter(({ minutes }) => minutes > 0).length

  return (
    <GlassCard>
      <Figure
        label="Study time"
        value={formatCompactDuration(averageMinutes)}
        unit={
          countedDayCount > 1 && averageMinutes > 0
            ? `a day over ${countedDayCount} days`
            : 'a day on average'
        }
      />
      {studyDayCount >= MIN_CHART_POINTS ? (
        <BarChart
          label="Study time by day"
          points={points}
          height={130}
          target={{ minutes: goalMinutes, name: 'Goal' }}
          highlightedIndex={days.findIndex(({ date }) => date === today)}
        />
      ) : (
        <Callout
          icon="stats-chart-outline"
          message="Your chart appears after two days of study in this period."
        />
      )}
    </GlassCard>
  )
}
