import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccount, useAccountState } from '../state/hooks'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Analytics } from './containers/Analytics'
import { MockTestEditor } from './containers/MockTestEditor'
import { MockTestResults } from './containers/MockTestResults'
import { SyncBadge } from './containers/SyncBadge'
import { UpcomingTestsSection } from './containers/UpcomingTestsSection'
import { WeakAreasSection } from './containers/WeakAreasSection'
import type { ProgressSection, ScreenProps } from './routes'
import { useRouter } from './useRouter'

const SECTION_OPTIONS: { value: ProgressSection; label: string }[] = [
  { value: 'analytics', label: 'Analytics' },
  { value: 'mockTests', label: 'Mock tests' },
]

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactNode {
  const { jobs } = useAccount()
  const router = useRouter()
  const hasTests = useAccountState((state) => state.mockTests.length > 0)
  const [isAddingTest, setIsAddingTest] = useState(false)
  const section = route.params?.section ?? 'analytics'
  const openTestEditor = (): void => setIsAddingTest(true)

  const actions = (
    <>
      <SyncBadge isCompact />
      {section === 'mockTests' && hasTests && (
        <Chip icon="add" label="Add test" onPress={openTestEditor} />
      )}
    </>
  )
  return (
    <Screen
      icon="stats-chart-outline"
      title="Progress"
      actions={actions}
      onRefresh={jobs.sync.runNow}
      overlay={isAddingTest && <MockTestEditor onClose={() => setIsAddingTest(false)} />}
    >
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === 'analytics' && <Analytics />}
      {section === 'mockTests' && (
        <>
          {hasTests ? (
            <MockTestResults />
          ) : (
            <EmptyState
              illustration="trend"
              title="Add your first mock test"
              message="See your score trend and the subjects that cost you the most marks."
              action={<Button icon="add" label="Add test" onPress={openTestEditor} />}
            />
          )}
          <WeakAreasSection />
          <UpcomingTestsSection />
        </>
      )}
    </Screen>
  )
}
