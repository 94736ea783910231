import type { ReactNode } from 'react'

import type { ProgressByTopicId } from '../progress/topicProgress'
import { getRatio } from '../text/formatNumber'
import { formatDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { describeCountdown, getReadiness, getReadinessDayCount } from './upcomingTests'
import type { UpcomingTest } from './upcomingTests'

interface ReadinessCardProps {
  test: UpcomingTest
  progressByTopicId: ProgressByTopicId
  today: LocalDate
}

export function ReadinessCard({ test, progressByTopicId, today }: ReadinessCardProps): ReactNode {
  const { readyTopicCount, topicCount } = getReadiness(test, progressByTopicId, today)
  return (
    <GlassCard>
      <Figure
        label={`${describeCountdown(test, today)} · ${formatDate(test.scheduledOn, 'weekdayDayMonth')}`}
        value={`${readyTopicCount} of ${topicCount}`}
        unit="topics ready"
      />
      <ProgressBar ratio={getRatio(readyTopicCount, topicCount)} />
      <AppText variant="detail" color="textSecondary">
        A topic is ready once you complete or revise it in the {getReadinessDayCount(test)} days
        before the test.
      </AppText>
    </GlassCard>
  )
}
