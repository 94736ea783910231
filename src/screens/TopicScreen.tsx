import type { ReactNode } from 'react'

import { RevisionHistory } from '../progress/RevisionHistory'
import { describeTopicStatus } from '../progress/topicLabels'
import { isCompleted } from '../progress/topicProgress'
import { useAccount, useAccountState } from '../state/hooks'
import { completeRevisions } from '../state/revisionActions'
import { selectIntervals, selectToday } from '../state/selectors'
import { setTopicCompleted } from '../state/topicActions'
import { getEstimateProgress } from '../study/timerProgress'
import { KeywordList } from '../syllabus/KeywordList'
import { SUBJECT_ICONS } from '../syllabus/subjectIcons'
import { getChapter, getTopic } from '../syllabus/syllabus'
import { AppText } from '../ui/AppText'
import { Chip } from '../ui/Chip'
import { GlassCard } from '../ui/GlassCard'
import { Row } from '../ui/Row'
import { Screen } from '../ui/Screen'
import { StudyTimerPanel } from './containers/StudyTimerPanel'
import { TopicNotes } from './containers/TopicNotes'
import { TopicSessions } from './containers/TopicSessions'
import type { ScreenProps } from './routes'
import { useRouter } from './useRouter'

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const topic = getTopic(route.params.topicId)
  const chapter = getChapter(topic.chapterId)
  const today = useAccountState(selectToday)
  const intervals = useAccountState(selectIntervals)
  const progress = useAccountState((state) => state.progressByTopicId.get(topic.id))
  const isChecked = isCompleted(progress)

  return (
    <Screen key={topic.id} title={topic.title} onBack={router.goBack}>
      <Row canWrap>
        <Chip
          icon={SUBJECT_ICONS[topic.subjectId]}
          iconColor={topic.subjectId}
          label={chapter.title}
          onPress={() => router.openChapter(chapter)}
        />
        <Chip
          role="checkbox"
          aria-checked={isChecked}
          icon={isChecked ? 'checkbox' : 'square-outline'}
          iconColor="accent"
          label={isChecked ? describeTopicStatus(progress) : 'Mark completed'}
          onPress={() => setTopicCompleted(account, topic, !isChecked)}
        />
      </Row>
      <StudyTimerPanel
        topicId={topic.id}
        getProgress={(timer, now) => getEstimateProgress(timer, now, topic.estMinutes)}
      />
      <GlassCard>
        <AppText role="heading" variant="label" color="textSecondary">
          What it covers · about {topic.estMinutes} min
        </AppText>
        <KeywordList topic={topic} />
      </GlassCard>
      <TopicNotes topicId={topic.id} />
      <RevisionHistory
        progress={progress}
        today={today}
        intervalCount={intervals.length}
        onRevise={() => completeRevisions(account, [topic])}
      />
      <TopicSessions topicId={topic.id} />
    </Screen>
  )
}
