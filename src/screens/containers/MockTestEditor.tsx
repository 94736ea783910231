import type { ReactNode } from 'react'

import type { UpcomingTest } from '../../examPlan/upcomingTests'
import type { MockTest } from '../../mockTests/mockTest'
import { createMockTestValues, toMockTestValues } from '../../mockTests/mockTestForm'
import { MockTestSheet } from '../../mockTests/MockTestSheet'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { saveMockTest } from '../../state/mockTestActions'
import { selectMockTests, selectToday } from '../../state/selectors'

interface MockTestEditorProps {
  /** Without one, adds a new test. */
  test?: MockTest
  /** The planned test that a new result belongs to. */
  upcomingTest?: UpcomingTest
  onClose(): void
}

export function MockTestEditor({ test, upcomingTest, onClose }: MockTestEditorProps): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const tests = useAccountState(selectMockTests)
  const id = useRecordId(test?.id)
  return (
    <MockTestSheet
      title={test ? 'Edit mock test' : 'Add mock test'}
      initialValues={
        test ? toMockTestValues(test) : createMockTestValues(today, tests, upcomingTest)
      }
      today={today}
      onSave={(input) => saveMockTest(account, id, input)}
      onClose={onClose}
    />
  )
}
