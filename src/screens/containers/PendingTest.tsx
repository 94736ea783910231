import { useState } from 'react'
import type { ReactNode } from 'react'

import { ChapterReadiness } from '../../examPlan/ChapterReadiness'
import { ReadinessCard } from '../../examPlan/ReadinessCard'
import { getDefaultTestDate } from '../../examPlan/upcomingTestForm'
import type { UpcomingTest } from '../../examPlan/upcomingTests'
import { TestActions } from '../../mockTests/TestActions'
import { useAccount, useAccountState } from '../../state/hooks'
import { deleteUpcomingTest } from '../../state/mockTestActions'
import { selectProgress, selectToday } from '../../state/selectors'
import { findChapters } from '../../syllabus/syllabus'
import { formatDate } from '../../time/formatDate'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { IconTile } from '../../ui/IconTile'
import { ListCard } from '../../ui/ListCard'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { SectionHeader } from '../../ui/SectionHeader'
import { MockTestEditor } from './MockTestEditor'
import { UpcomingTestEditor } from './UpcomingTestEditor'
import { useRouter } from '../useRouter'

/** The screen of an upcoming test that has no result. */
export function PendingTest({ test }: { test: UpcomingTest }): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const [openEditor, setOpenEditor] = useState<'test' | 'reschedule' | 'score' | null>(null)

  const closeEditor = (): void => setOpenEditor(null)
  const deleteTest = (): Promise<boolean> => deleteUpcomingTest(account, test.id)
  const scoreButton = <Button icon="add" label="Add score" onPress={() => setOpenEditor('score')} />
  return (
    <Screen
      title={test.name}
      onBack={router.goBack}
      actions={<TestActions onEdit={() => setOpenEditor('test')} onDelete={deleteTest} />}
    >
      {test.scheduledOn < today ? (
        <>
          <EmptyState
            illustration="trend"
            title="How did it go?"
            message={`This test was on ${formatDate(test.scheduledOn, 'weekdayDayMonth')}.`}
            action={scoreButton}
          />
          <SectionHeader title="No score to add?" />
          <ListCard>
            <ListRow
              leading={<IconTile icon="calendar-outline" />}
              title="Take it on a later date"
              hasChevron
              onPress={() => setOpenEditor('reschedule')}
            />
            <ListRow
              leading={<IconTile icon="close" />}
              title="Remove it from my list"
              onPress={deleteTest}
            />
          </ListCard>
        </>
      ) : (
        <>
          <ReadinessCard test={test} progressByTopicId={progressByTopicId} today={today} />
          {test.scheduledOn === today && scoreButton}
          <SectionHeader title="Chapters" />
          <ListCard>
            {findChapters(test.chapterIds).map((chapter) => (
              <ChapterReadiness
                key={chapter.id}
                test={test}
                chapter={chapter}
                progressByTopicId={progressByTopicId}
                today={today}
                onOpenChapter={router.openChapter}
                onOpenTopic={router.openTopic}
              />
            ))}
          </ListCard>
        </>
      )}
      {openEditor === 'test' && <UpcomingTestEditor test={test} onClose={closeEditor} />}
      {openEditor === 'reschedule' && (
        <UpcomingTestEditor
          test={{ ...test, scheduledOn: getDefaultTestDate(today) }}
          onClose={closeEditor}
        />
      )}
      {openEditor === 'score' && <MockTestEditor upcomingTest={test} onClose={closeEditor} />}
    </Screen>
  )
}
