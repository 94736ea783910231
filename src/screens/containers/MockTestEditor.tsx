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
  /** The planned test that a new result belongs to. */
  upcomingTest?: UpcomingTest
  onSaved?(testId: string): void
  onClose(): void
}

export function MockTestEditor({
  test,
  upcomingTest,
  onSaved,
  onClose,
}: MockTestEditorProps): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const tests = useAccountState(selectMockTests)
  const todayTest = useAccountState(selectPendingTests).find(
    ({ scheduledOn }) => scheduledOn === today,
  )
  const id = useRecordId(test?.id)
  // Only the name is suggested, so a result that the student renames is not taken for that test.
  const newValues = upcomingTest
    ? createMockTestValues(today, tests, upcomingTest)
    : { ...createMockTestValues(today, tests), name: todayTest?.name ?? '' }

  async function saveResult(input: MockTestInput): Promise<boolean> {
    const isSaved = await saveMockTest(account, id, input)
    if (isSaved) onSaved?.(id)
    return isSaved
  }

  return (
    <MockTestSheet
      title={test ? 'Edit mock test' : 'Add mock test'}
      initialValues={test ? toMockTestValues(test, tests) : newValues}
      testChapterIds={upcomingTest?.chapterIds}
      today={today}
      onSave={saveResult}
      onClose={onClose}
    />
  )
}
