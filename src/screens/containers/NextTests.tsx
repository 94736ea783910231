import type { ReactNode } from 'react'

import { listNextTests } from '../../examPlan/upcomingTests'
import { useAccountState } from '../../state/hooks'
import { selectPendingTests, selectToday } from '../../state/selectors'
import { UpcomingTestList } from './UpcomingTestList'

/** Hiding it, unlike unmounting it, keeps an open score form. */
export function NextTests({ isHidden }: { isHidden?: boolean }): ReactNode {
  const today = useAccountState(selectToday)
  const pendingTests = useAccountState(selectPendingTests)
  return <UpcomingTestList tests={isHidden ? [] : listNextTests(pendingTests, today)} />
}
