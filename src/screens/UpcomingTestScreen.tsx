import { useState } from 'react'
import type { ReactNode } from 'react'

import { getReadiness, getReadinessDayCount } from '../examPlan/upcomingTests'
import { TestActions } from '../mockTests/TestActions'
import { useAccount, useAccountState } from '../state/hooks'
import { deleteUpcomingTest } from '../state/mockTestActions'
import { selectPendingTests, selectProgress, selectToday } from '../state/selectors'
import { SUBJECT_ICONS } from '../syllabus/subjectIcons'
import { findChapters } from '../syllabus/syllabus'
import { getRatio } from '../text/formatNumber'
import { formatDate } from '../time/formatDate'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ProgressBar } from '../ui/ProgressBar'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { DeletedRecordRedirect } from './containers/DeletedRecordRedirect'
import { MockTestEditor } from './containers/MockTestEditor'
import { UpcomingTestEditor } from './containers/UpcomingTestEditor'
import type { ScreenProps } from './routes'
import { useRouter } from './useRouter'

export function UpcomingTestScreen({ route }: ScreenProps<'UpcomingTest'>): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const test = useAccountState(selectPendingTests).find(({ id }) => id === route.params.testId)
  const [openEditor, setOpenEditor] = useState<'test' | 'score' | null>(null)
  if (!test) return <DeletedRecordRedirect />

  const { readyTopicCount, topicCount } = getReadiness(test, progressByTopicId, today)
  return (
    <Screen
      title={test.name}
      onBack={router.goBack}
      actions={
        <TestActions
          onEdit={() => setOpenEditor('test')}
          onDelete={() => deleteUpcomingTest(account, test.id)}
        />
      }
    >
      <GlassCard>
        <Figure
          label={formatDate(test.scheduledOn, 'full')}
          value={`${readyTopicCount} of ${topicCount}`}
          unit="topics ready"
        />
        <ProgressBar ratio={getRatio(readyTopicCount, topicCount)} />
        <AppText variant="detail" color="textSecondary">
          A topic is ready once you study or revise it in the {getReadinessDayCount(test)} days
          before the test.
        </AppText>
      </GlassCard>
      {test.scheduledOn <= today && (
        <Button icon="add" label="Add score" onPress={() => setOpenEditor('score')} />
      )}
      <SectionHeader title="Chapters" />
      <ListCard>
        {findChapters(test.chapterIds).map((chapter) => (
          <ListRow
            key={chapter.id}
            leading={<IconTile icon={SUBJECT_ICONS[chapter.subjectId]} tone={chapter.subjectId} />}
            title={chapter.title}
            detail={`${getReadiness(test, progressByTopicId, today, chapter.topics).readyTopicCount} of ${chapter.topics.length} ready`}
            hasChevron
            onPress={() => router.openChapter(chapter)}
          />
        ))}
      </ListCard>
      {openEditor === 'test' && (
        <UpcomingTestEditor test={test} onClose={() => setOpenEditor(null)} />
      )}
      {openEditor === 'score' && (
        <MockTestEditor upcomingTest={test} onClose={() => setOpenEditor(null)} />
      )}
    </Screen>
  )
}
