import type { ReactNode } from 'react'

import { listWeakAreas, WEAK_ACCURACY_RATIO } from '../../mockTests/weakAreas'
import { useAccountState } from '../../state/hooks'
import { selectMockTests, selectProfile, selectProgress } from '../../state/selectors'
import { formatPercent } from '../../text/formatNumber'
import { Callout } from '../../ui/Callout'
import { SectionHeader } from '../../ui/SectionHeader'
import { WeakAreaList } from './WeakAreaList'

export function WeakAreasSection(): ReactNode {
  const tests = useAccountState(selectMockTests)
  const progressByTopicId = useAccountState(selectProgress)
  const { classLevel } = useAccountState(selectProfile)
  // With nothing recorded, every chapter would count as weak.
  if (tests.length === 0 && progressByTopicId.size === 0) return null

  const weakAreas = listWeakAreas(tests, progressByTopicId, classLevel)
  return (
    <>
      <SectionHeader title="Weak areas" />
      {weakAreas.length > 0 ? (
        <WeakAreaList areas={weakAreas} />
      ) : (
        <Callout
          icon="checkmark-circle"
          message={`Nothing stands out. No subject is under ${formatPercent(WEAK_ACCURACY_RATIO)} accuracy, and every chapter is under way.`}
        />
      )}
    </>
  )
}
