import type { ReactNode } from 'react'

import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { Callout } from '../ui/Callout'
import { MIN_CHART_POINTS } from '../ui/charts/chartPoint'
import { LineChart } from '../ui/charts/LineChart'
import { GlassCard } from '../ui/GlassCard'
import { findPreviousTest } from './mockTest'
import type { MockTest } from './mockTest'
import { ScoreHeadline } from './ScoreHeadline'

/** `tests` are oldest first. */
export function ScoreTrendCard({
  tests,
  today,
}: {
  tests: MockTest[]
  today: LocalDate
}): ReactNode {
  const latestTest = tests.at(-1)
  const points = tests.map(({ name, takenOn, score, maxScore }) => ({
    value: (score / maxScore) * 100,
    description: `${name}: ${score} of ${maxScore}`,
    axisLabel: formatShortDate(takenOn, today),
  }))
  return (
    <GlassCard>
      {latestTest && (
        <ScoreHeadline
          label="Latest score"
          test={latestTest}
          previousTest={findPreviousTest(tests, latestTest)}
        />
      )}
      {points.length >= MIN_CHART_POINTS ? (
        <LineChart label="Score trend" points={points} />
      ) : (
        <Callout icon="trending-up" message="Your score trend appears after your second test." />
      )}
    </GlassCard>
  )
}
