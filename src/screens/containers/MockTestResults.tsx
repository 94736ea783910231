import { useState } from 'react'
import type { ReactNode } from 'react'

import { MockTestRow } from '../../mockTests/MockTestRow'
import { ScoreTrendCard } from '../../mockTests/ScoreTrendCard'
import { useAccountState } from '../../state/hooks'
import { selectMockTests, selectToday } from '../../state/selectors'
import { ListCard } from '../../ui/ListCard'
import { TextButton } from '../../ui/TextButton'
import { useRouter } from '../useRouter'

const INITIAL_TEST_COUNT = 3
const TESTS_PER_PAGE = 20

export function MockTestResults(): ReactNode {
  const router = useRouter()
  const today = useAccountState(selectToday)
  const tests = useAccountState(selectMockTests)
  const [visibleCount, setVisibleCount] = useState(INITIAL_TEST_COUNT)

  return (
    <>
      <ScoreTrendCard tests={tests} today={today} />
      <ListCard>
        {tests
          .slice(-visibleCount)
          .reverse()
          .map((test) => (
            <MockTestRow
              key={test.id}
              test={test}
              today={today}
              onPress={() => router.navigate('MockTest', { testId: test.id })}
            />
          ))}
      </ListCard>
      {tests.length > visibleCount && (
        <TextButton
          label="Show earlier tests"
          onPress={() => setVisibleCount(visibleCount + TESTS_PER_PAGE)}
        />
      )}
    </>
  )
}
