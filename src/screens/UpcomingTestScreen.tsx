import { useState } from 'react'
import type { ReactNode } from 'react'

import { ChapterReadiness } from '../examPlan/ChapterReadiness'
import { ReadinessCard } from '../examPlan/ReadinessCard'
import { getDefaultTestDate } from '../examPlan/upcomingTestForm'
import { isResultOf } from '../examPlan/upcomingTests'
import { TestActions } from '../mockTests/TestActions'
import { useAccount, useAccountState } from '../state/hooks'
import { deleteUpcomingTest } from '../state/mockTestActions'
import { selectMockTests, selectProgress, selectToday } from '../state/selectors'
import { findChapters } from '../syllabus/syllabus'
import { formatDate } from '../time/formatDate'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { DeletedRecordRedirect } from './containers/DeletedRecordRedirect'
import { MockTestEditor } from './containers/MockTestEditor'
import { MockTestReport } from './containers/MockTestReport'
import { UpcomingTestEditor } from './containers/UpcomingTestEditor'
import type { ScreenProps } from './routes'
import { useRouter } from './useRouter'

export function UpcomingTestScreen({ route }: ScreenProps<'UpcomingTest'>): ReactNode {
  const { testId } = route.params
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const test = useAccountState((state) => state.upcomingTests).find(({ id }) => id === testId)
  const result = useAccountState(selectMockTests).find(
    (candidate) => test && isResultOf(candidate, test),
  )
  const [openEditor, setOpenEditor] = useState<'test' | 'reschedule' | 'score' | null>(null)
  if (result) return <MockTestReport testId={result.id} />
  if (!test) return <DeletedRecordRedirect />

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
      {openEditor === 'score' && (
        <MockTestEditor upcomingTest={test} onSaved={closeEditor} onClose={closeEditor} />
      )}
    </Screen>
  )
}
