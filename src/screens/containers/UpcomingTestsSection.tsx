import { useState } from 'react'
import type { ReactNode } from 'react'

import { useAccountState } from '../../state/hooks'
import { selectPendingTests } from '../../state/selectors'
import { IconTile } from '../../ui/IconTile'
import { ListCard } from '../../ui/ListCard'
import { ListRow } from '../../ui/ListRow'
import { SectionHeader } from '../../ui/SectionHeader'
import { TextButton } from '../../ui/TextButton'
import { UpcomingTestEditor } from './UpcomingTestEditor'
import { UpcomingTestList } from './UpcomingTestList'

export function UpcomingTestsSection(): ReactNode {
  const tests = useAccountState(selectPendingTests)
  const [isAdding, setIsAdding] = useState(false)
  return (
    <>
      <SectionHeader
        title="On your calendar"
        action={
          tests.length > 0 && (
            <TextButton label="Add upcoming test" onPress={() => setIsAdding(true)} />
          )
        }
      />
      <UpcomingTestList tests={tests} />
      {tests.length === 0 && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="document-text-outline" />}
            title="Add upcoming test"
            detail="Its chapters are revised first"
            hasChevron
            onPress={() => setIsAdding(true)}
          />
        </ListCard>
      )}
      {isAdding && <UpcomingTestEditor onClose={() => setIsAdding(false)} />}
    </>
  )
}
