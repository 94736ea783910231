import type { ReactNode } from 'react'

import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { GlassCard } from '../ui/GlassCard'
import { IconTile } from '../ui/IconTile'
import { Row } from '../ui/Row'
import { getDailyQuote } from './dailyQuote'

export function QuoteCard({ today }: { today: LocalDate }): ReactNode {
  return (
    <GlassCard>
      <Row gap="md">
        <IconTile icon="sparkles-outline" />
        <AppText color="textSecondary">{getDailyQuote(today)}</AppText>
      </Row>
    </GlassCard>
  )
}
