import { useState } from 'react'
import type { ReactNode } from 'react'

import type { UpcomingTest } from '../../examPlan/upcomingTests'
import type { MockTest, MockTestInput } from '../../mockTests/mockTest'
import { createMockTestValues, toMockTestValues } from '../../mockTests/mockTestForm'
import { MockTestSheet } from '../../mockTests/MockTestSheet'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { saveMockTest } from '../../state/mockTestActions'
import { selectMockTests, selectPendingTests, selectToday } from '../../state/selectors'

interface MockTestEditorProps {
  /** Without one, adds a new test. */
  test?: MockTest
  /** The planned test that a new result belongs to. Without one, today's is suggested. */
  upcomingTest?: UpcomingTest
  onClose(): void
}

export function MockTestEditor({ test, upcomingTest, onClose }: MockTestEditorProps): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const tests = useAccountState(selectMockTests)
  const todayTest = useAccountState(selectPendingTests).find(
    ({ scheduledOn }) => scheduledOn === today,
  )
  const id = useRecordId(test?.id)
  const [initialValues] = useState(() =>
    test ? toMockTestValues(test) : createMockTestValues(today, tests, upcomingTest ?? todayTest),
  )

  function saveResult(input: MockTestInput): Promise<boolean> {
    const isSuggestionDeclined = !test && !upcomingTest && input.takenOn !== initialValues.takenOn
    return saveMockTest(
      account,
      id,
      isSuggestionDeclined ? { ...input, upcomingTestId: null } : input,
    )
  }

  return (
    <MockTestSheet
      title={test ? 'Edit mock test' : 'Add mock test'}
      initialValues={initialValues}
      today={today}
      onSave={saveResult}
      onClose={onClose}
    />
  )
}
