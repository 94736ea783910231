import type { ReactNode } from 'react'

import {
  describeNextLevel,
  getLevelProgress,
  STUDY_MINUTES_PER_XP,
  XP_PER_REVISION,
  XP_PER_TOPIC,
} from '../progress/xp'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'

export function LevelCard({ totalXp }: { totalXp: number }): ReactNode {
  const { level, ratio } = getLevelProgress(totalXp)
  return (
    <GlassCard>
      <Row justify="space-between" align="baseline" canWrap>
        <Figure value={`Level ${level}`} unit="" />
        <AppText variant="detail" color="textSecondary">
          {describeNextLevel(totalXp)}
        </AppText>
      </Row>
      <ProgressBar ratio={ratio} />
      <AppText variant="detail" color="textSecondary">
        You earn {XP_PER_TOPIC} XP for a topic, {XP_PER_REVISION} for a revision and 1 for every{' '}
        {STUDY_MINUTES_PER_XP} minutes of study.
      </AppText>
    </GlassCard>
  )
}
