import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatCount } from '../text/formatNumber'
import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { countDaysBetween } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { HeroCard } from '../ui/HeroCard'
import { Row } from '../ui/Row'
import { useIsNarrow } from '../ui/useIsNarrow'
import { FINAL_ROUND_DAYS } from './finalRound'
import type { Pace } from './pace'
import { describePace, describePaceBasis } from './paceLabels'
import type { PlanInput } from './planInput'

export function PaceCard({
  pace,
  input: { today, examDate },
}: {
  pace: Pace
  input: PlanInput
}): ReactNode {
  const { colors } = useTheme()
  const dayCount = countDaysBetween(today, examDate)
  const finalRoundDayCount = Math.min(dayCount, FINAL_ROUND_DAYS)
  const phases = [
    {
      name: pace.status === 'before_final_round' ? 'Learning' : 'Until final round',
      dayCount: dayCount - finalRoundDayCount,
    },
    { name: 'Final round', dayCount: finalRoundDayCount },
  ].filter((phase) => phase.dayCount > 0)
  const separator = useIsNarrow() && phases.length > 1 ? '\n' : ' · '

  return (
    <HeroCard>
      <AppText variant="label" color="onHero">
        {describePaceBasis(pace, { today, examDate })}
      </AppText>
      <AppText role="heading" variant="title" color="onHero">
        {describePace(pace, { today, examDate })}
      </AppText>
      {phases.length > 1 && (
        <Row gap="xs">
          {phases.map((phase, index) => (
            <View
              key={phase.name}
              style={[
                styles.phase,
                {
                  flex: phase.dayCount,
                  backgroundColor: index === 0 ? colors.onHero : colors.heroTrack,
                },
              ]}
            />
          ))}
        </Row>
      )}
      <Row justify="space-between">
        {phases.map((phase, index) => (
          <AppText
            key={phase.name}
            variant="detail"
            color="onHero"
            style={index > 0 && styles.endLabel}
          >
            {phase.name + separator + formatCount(phase.dayCount, 'day')}
            {phases.length === 1 && ' left'}
          </AppText>
        ))}
      </Row>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  phase: { minWidth: 10, height: 10, marginTop: SPACING.xs, borderRadius: RADII.full },
  endLabel: { textAlign: 'right' },
})
