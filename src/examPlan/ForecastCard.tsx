import { maxBy } from 'es-toolkit'
import type { ReactNode } from 'react'

import { formatDuration } from '../text/duration'
import { formatRelativeDate } from '../time/formatDate'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { Row } from '../ui/Row'
import { TextButton } from '../ui/TextButton'
import type { DailyPlan } from './dailyPlan'
import { buildForecast } from './forecast'
import { ForecastChart } from './ForecastChart'
import type { PlanInput } from './planInput'

interface ForecastCardProps {
  input: PlanInput
  plan: DailyPlan
  onOpenExamPlan(): void
}

export function ForecastCard({ input, plan, onOpenExamPlan }: ForecastCardProps): ReactNode {
  const { remainingCount, remainingMinutes } = plan
  const forecast = buildForecast(input, plan)
  const peakDay = maxBy(forecast.slice(1), ({ minutes }) => minutes)
  return (
    <GlassCard>
      <Row justify="space-between">
        <Figure
          value={`${remainingCount} left`}
          unit={remainingCount > 0 ? `about ${formatDuration(remainingMinutes)}` : 'today'}
        />
        <TextButton label="Exam plan" onPress={onOpenExamPlan} />
      </Row>
      <ForecastChart
        forecast={forecast}
        limitMinutes={input.limitMinutes}
        today={input.today}
        height={84}
      />
      {peakDay && peakDay.minutes > input.limitMinutes && (
        <AppText variant="detail" color="warning">
          {`${formatRelativeDate(peakDay.date, input.today)} is over your limit, at ${formatDuration(peakDay.minutes)}.`}
          <AppText variant="detail" color="textSecondary">
            {'\nWe will help you spread the load that day.'}
          </AppText>
        </AppText>
      )}
      {plan.extraRevisions.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          Extra revisions are added on the day itself.
        </AppText>
      )}
    </GlassCard>
  )
}
