import type { ReactNode } from 'react'

import type { UpcomingTest } from '../../examPlan/upcomingTests'
import { UpcomingTestSheet } from '../../examPlan/UpcomingTestSheet'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { saveUpcomingTest } from '../../state/mockTestActions'
import { selectToday } from '../../state/selectors'

/** Without `test`, adds a new one. */
export function UpcomingTestEditor({
  test,
  onClose,
}: {
  test?: UpcomingTest
  onClose(): void
}): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const id = useRecordId(test?.id)
  return (
    <UpcomingTestSheet
      test={test}
      today={today}
      onSave={(details) => saveUpcomingTest(account, id, details)}
      onClose={onClose}
    />
  )
}
