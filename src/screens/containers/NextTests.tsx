import type { ReactNode } from 'react'

import { useAccountState } from '../../state/hooks'
import { selectPendingTests, selectToday } from '../../state/selectors'
import { UpcomingTestList } from './UpcomingTestList'

/** The latest test that still needs its score, and the next one to come. */
export function NextTests(): ReactNode {
  const today = useAccountState(selectToday)
  const pendingTests = useAccountState(selectPendingTests)
  const unscoredTest = pendingTests.findLast((test) => test.scheduledOn < today)
  const nextTest = pendingTests.find((test) => test.scheduledOn >= today)
  return <UpcomingTestList tests={[unscoredTest, nextTest].filter((test) => test !== undefined)} />
}
