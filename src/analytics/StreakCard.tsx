import type { ReactNode } from 'react'

import { MIN_STREAK_MINUTES } from '../progress/streak'
import { formatCount } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { Row } from '../ui/Row'

interface StreakCardProps {
  streak: number
  longestStreak: number
  children: ReactNode
}

export function StreakCard({ streak, longestStreak, children }: StreakCardProps): ReactNode {
  return (
    <GlassCard>
      <Row justify="space-between" align="baseline" canWrap>
        <Figure value={formatCount(streak, 'day')} unit="in a row" />
        <AppText variant="detail" color="textSecondary">
          Best: {longestStreak}
        </AppText>
      </Row>
      {children}
      <AppText variant="detail" color="textSecondary">
        A day counts with {MIN_STREAK_MINUTES} minutes of study or one revision.
      </AppText>
    </GlassCard>
  )
}
