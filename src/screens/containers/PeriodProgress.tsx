import type { ReactNode } from 'react'

import { getAdherence } from '../../analytics/adherence'
import { AdherenceCard } from '../../analytics/AdherenceCard'
import { buildCompletionTrend } from '../../analytics/completionTrend'
import { CompletionTrendCard } from '../../analytics/CompletionTrendCard'
import { useAccountState } from '../../state/hooks'
import { useRevisionOutcomes } from '../../state/queryHooks'
import { selectPlanInput } from '../../state/selectors'
import type { DateRange } from '../../time/localDate'

export function PeriodProgress({ range }: { range: DateRange }): ReactNode {
  const { today, completedTopics } = useAccountState(selectPlanInput)
  const outcomes = useRevisionOutcomes(range)
  return (
    <>
      {outcomes && <AdherenceCard adherence={getAdherence(outcomes)} />}
      <CompletionTrendCard trend={buildCompletionTrend(completedTopics, range)} today={today} />
    </>
  )
}
