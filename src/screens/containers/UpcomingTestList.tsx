import { useState } from 'react'
import type { ReactNode } from 'react'

import { UpcomingTestRow } from '../../examPlan/UpcomingTestRow'
import type { UpcomingTest } from '../../examPlan/upcomingTests'
import { useAccountState } from '../../state/hooks'
import { selectProgress, selectToday } from '../../state/selectors'
import { ListCard } from '../../ui/ListCard'
import { useRouter } from '../useRouter'
import { MockTestEditor } from './MockTestEditor'

export function UpcomingTestList({ tests }: { tests: UpcomingTest[] }): ReactNode {
  const router = useRouter()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const [selectedTest, setSelectedTest] = useState<UpcomingTest | null>(null)
  return (
    <>
      {tests.length > 0 && (
        <ListCard>
          {tests.map((test) => (
            <UpcomingTestRow
              key={test.id}
              test={test}
              progressByTopicId={progressByTopicId}
              today={today}
              onOpen={() => router.navigate('UpcomingTest', { testId: test.id })}
              onAddScore={() => setSelectedTest(test)}
            />
          ))}
        </ListCard>
      )}
      {selectedTest && (
        <MockTestEditor
          upcomingTest={selectedTest}
          onSaved={(testId) => router.navigate('MockTest', { testId })}
          onClose={() => setSelectedTest(null)}
        />
      )}
    </>
  )
}
