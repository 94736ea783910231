import type { ReactNode } from 'react'

import { listNextTests } from '../../examPlan/upcomingTests'
import { useAccountState } from '../../state/hooks'
import { selectPendingTests, selectToday } from '../../state/selectors'
import { UpcomingTestList } from './UpcomingTestList'

export function NextTests(): ReactNode {
  const today = useAccountState(selectToday)
  const pendingTests = useAccountState(selectPendingTests)
  return <UpcomingTestList tests={listNextTests(pendingTests, today)} />
}
