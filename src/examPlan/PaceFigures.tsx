import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { formatNumber, pluralize } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Callout } from '../ui/Callout'
import { Columns } from '../ui/Columns'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { useIsNarrow } from '../ui/useIsNarrow'
import type { LearningPace } from './pace'
import { describeProjection, getRatePeriod, getRequiredRate } from './paceLabels'
import type { PlanInput } from './planInput'

export function PaceFigures({ pace, input }: { pace: LearningPace; input: PlanInput }): ReactNode {
  const period = getRatePeriod(pace)
  const projection = describeProjection(pace, input)
  const isStacked = useIsNarrow()

  function describeRate(rate: number): { value: string; unit: string } {
    return { value: formatNumber(rate), unit: `${pluralize(rate, 'topic')} a ${period.name}` }
  }

  return (
    <>
      <Columns>
        <GlassCard style={styles.card}>
          <Figure
            label={pace.status === 'partial' ? 'You have time for' : 'You need'}
            isStacked={isStacked}
            {...describeRate(getRequiredRate(pace))}
          />
        </GlassCard>
        <GlassCard style={styles.card}>
          {pace.actualTopicsPerDay === null ? (
            <>
              <AppText variant="label" color="textSecondary">
                Your pace
              </AppText>
              <AppText variant="detail" color="textSecondary">
                Shows after a week of new topics
              </AppText>
            </>
          ) : (
            <Figure
              label={`Your last ${pace.measuredDayCount} days`}
              isStacked={isStacked}
              {...describeRate(pace.actualTopicsPerDay * period.dayCount)}
            />
          )}
        </GlassCard>
      </Columns>
      {projection && <Callout icon="calendar-outline" message={projection} />}
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
})
