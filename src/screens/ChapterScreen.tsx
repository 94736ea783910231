import { useCallback } from 'react'
import type { ReactNode } from 'react'

import { ChapterSummaryCard } from '../progress/ChapterSummaryCard'
import { getCompletion } from '../progress/completion'
import { TopicRow } from '../progress/TopicRow'
import { useAccount, useAccountState } from '../state/hooks'
import { selectProgress, selectToday } from '../state/selectors'
import { setTopicCompleted } from '../state/topicActions'
import { getChapter } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import { ListCard } from '../ui/ListCard'
import { Screen } from '../ui/Screen'
import { ChapterMenu } from './containers/ChapterMenu'
import type { ScreenProps } from './routes'
import { useRouter } from './useRouter'

export function ChapterScreen({ route }: ScreenProps<'Chapter'>): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const progressByTopicId = useAccountState(selectProgress)
  const chapter = getChapter(route.params.chapterId)
  const toggleTopic = useCallback(
    (topic: Topic, isChecked: boolean) => setTopicCompleted(account, topic, isChecked),
    [account],
  )

  return (
    <Screen
      title={chapter.title}
      actions={<ChapterMenu chapter={chapter} />}
      onBack={router.goBack}
    >
      <ChapterSummaryCard
        chapter={chapter}
        completion={getCompletion(progressByTopicId, chapter.topics)}
      />
      <ListCard>
        {chapter.topics.map((topic) => (
          <TopicRow
            key={topic.id}
            topic={topic}
            progress={progressByTopicId.get(topic.id)}
            today={today}
            onToggle={toggleTopic}
            onOpen={router.openTopic}
          />
        ))}
      </ListCard>
    </Screen>
  )
}
