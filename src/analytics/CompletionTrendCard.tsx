import type { ReactNode } from 'react'

import { TOPICS } from '../syllabus/syllabus'
import { formatCount } from '../text/formatNumber'
import { formatRelativeDate, formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { Callout } from '../ui/Callout'
import { MIN_CHART_POINTS } from '../ui/charts/chartPoint'
import { LineChart } from '../ui/charts/LineChart'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import type { CompletionTrend } from './completionTrend'

export function CompletionTrendCard({
  trend,
  today,
}: {
  trend: CompletionTrend
  today: LocalDate
}): ReactNode {
  const points = trend.days.map(({ date, completedCount }) => ({
    value: (completedCount / TOPICS.length) * 100,
    description: `${formatRelativeDate(date, today)}: ${completedCount} of ${TOPICS.length} topics`,
    axisLabel: formatShortDate(date, today),
  }))
  return (
    <GlassCard>
      <Figure
        label="Syllabus completion"
        value={formatCount(trend.addedCount, 'topic')}
        unit="finished in this period"
      />
      {points.filter(({ value }) => value > 0).length >= MIN_CHART_POINTS ? (
        <LineChart label="Syllabus completion by day" points={points} />
      ) : (
        <Callout icon="trending-up" message="This trend starts the day after your first topic." />
      )}
    </GlassCard>
  )
}
