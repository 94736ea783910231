import type { ReactNode } from 'react'

import { SUBJECT_IDS, SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { formatCount, getRatio } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { MeterRow } from '../ui/MeterRow'
import { countRecentlyReviewedTopics, countRoundDays, FINAL_ROUND_DAYS } from './finalRound'
import type { PlanInput } from './planInput'

interface CoverageCardProps {
  input: PlanInput
  /** `ShortfallCard` then states the length of the round. */
  hasShortfall: boolean
}

export function CoverageCard({ input, hasShortfall }: CoverageCardProps): ReactNode {
  const { completedTopics, today, limitMinutes } = input
  const roundLength = formatCount(countRoundDays(completedTopics, limitMinutes), 'day')
  return (
    <GlassCard>
      <Figure
        label={`Studied or revised in the last ${FINAL_ROUND_DAYS} days`}
        value={String(countRecentlyReviewedTopics(completedTopics, today))}
        unit={`of ${formatCount(completedTopics.length, 'completed topic')}`}
      />
      {SUBJECT_IDS.map((subjectId) => {
        const subjectTopics = completedTopics.filter(({ topic }) => topic.subjectId === subjectId)
        const ratio = getRatio(
          countRecentlyReviewedTopics(subjectTopics, today),
          subjectTopics.length,
        )
        return (
          subjectTopics.length > 0 && (
            <MeterRow
              key={subjectId}
              label={SUBJECT_NAMES[subjectId]}
              ratio={ratio}
              tone={subjectId}
            />
          )
        )
      })}
      {!hasShortfall && (
        <AppText variant="detail" color="textSecondary">
          One full round takes {roundLength} at your {formatDuration(limitMinutes)} limit.
        </AppText>
      )}
    </GlassCard>
  )
}
