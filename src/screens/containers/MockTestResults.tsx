import { useState } from 'react'
import type { ReactNode } from 'react'

import { MockTestRow } from '../../mockTests/MockTestRow'
import { ScoreTrendCard } from '../../mockTests/ScoreTrendCard'
import { listWeakAreas } from '../../mockTests/weakAreas'
import { useAccountState } from '../../state/hooks'
import { selectProfile, selectProgress, selectToday } from '../../state/selectors'
import { Callout } from '../../ui/Callout'
import { ListCard } from '../../ui/ListCard'
import { SectionHeader } from '../../ui/SectionHeader'
import { TextButton } from '../../ui/TextButton'
import { useRouter } from '../useRouter'
import { WeakAreaList } from './WeakAreaList'

const INITIAL_TEST_COUNT = 3
const TESTS_PER_PAGE = 20

export function MockTestResults(): ReactNode {
  const router = useRouter()
  const today = useAccountState(selectToday)
  const tests = useAccountState((state) => state.mockTests)
  const progressByTopicId = useAccountState(selectProgress)
  const { classLevel } = useAccountState(selectProfile)
  const [visibleCount, setVisibleCount] = useState(INITIAL_TEST_COUNT)
  const weakAreas = listWeakAreas(tests, progressByTopicId, classLevel)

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
      <SectionHeader title="Weak areas" />
      {weakAreas.length > 0 ? (
        <WeakAreaList areas={weakAreas} />
      ) : (
        <Callout
          icon="checkmark-circle"
          message="Nothing stands out. No subject is under 60% accuracy, and every chapter is under way."
        />
      )}
    </>
  )
}
