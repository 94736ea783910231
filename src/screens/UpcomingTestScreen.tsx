import type { ReactNode } from 'react'

import { isResultOf } from '../examPlan/upcomingTests'
import { useAccountState } from '../state/hooks'
import { selectMockTests } from '../state/selectors'
import { DeletedRecordRedirect } from './containers/DeletedRecordRedirect'
import { MockTestReport } from './containers/MockTestReport'
import { PendingTest } from './containers/PendingTest'
import type { ScreenProps } from './routes'

export function UpcomingTestScreen({ route }: ScreenProps<'UpcomingTest'>): ReactNode {
  const { testId } = route.params
  const test = useAccountState((state) => state.upcomingTests).find(({ id }) => id === testId)
  const results = useAccountState(selectMockTests)
  if (!test) return <DeletedRecordRedirect />

  const result = results.find((candidate) => isResultOf(candidate, test))
  return result ? <MockTestReport testId={result.id} /> : <PendingTest test={test} />
}
