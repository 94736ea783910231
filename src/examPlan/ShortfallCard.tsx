import type { ReactNode } from 'react'

import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { GlassCard } from '../ui/GlassCard'
import type { RoundShortfall } from './finalRound'

interface ShortfallCardProps {
  shortfall: RoundShortfall
  onChangeLimit(minutes: number): void
}

export function ShortfallCard({ shortfall, onChangeLimit }: ShortfallCardProps): ReactNode {
  const { requiredDayCount, availableDayCount, requiredLimitMinutes } = shortfall
  return (
    <GlassCard>
      <AppText variant="heading">
        {requiredLimitMinutes ? 'See every topic once more' : 'Your oldest topics come first'}
      </AppText>
      <AppText color="textSecondary">
        The final round needs {formatCount(requiredDayCount, 'day')} at your daily revision limit,
        and you have {availableDayCount}.
        {requiredLimitMinutes && ' A higher limit leaves less of your day for anything else.'}
      </AppText>
      {requiredLimitMinutes && (
        <Button
          variant="tonal"
          size="small"
          label={`Raise my limit to ${formatDuration(requiredLimitMinutes)}`}
          onPress={() => onChangeLimit(requiredLimitMinutes)}
        />
      )}
    </GlassCard>
  )
}
