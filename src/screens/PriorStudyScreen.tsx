import { useState } from 'react'
import type { ReactNode } from 'react'

import { countRoundDays } from '../examPlan/finalRound'
import { listRemainingTopics } from '../progress/topicProgress'
import { useAccount, useAccountState } from '../state/hooks'
import { selectPlanInput, selectProgress } from '../state/selectors'
import { recordPriorStudy } from '../state/topicActions'
import { ChapterPicker } from '../syllabus/ChapterPicker'
import { findChapters, listTopics } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { SaveFailure } from '../ui/SaveFailure'
import { Screen } from '../ui/Screen'
import { DiscardGuard } from './containers/DiscardGuard'
import { useRouter } from './useRouter'

export function PriorStudyScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const progressByTopicId = useAccountState(selectProgress)
  const { limitMinutes } = useAccountState(selectPlanInput)
  const [chapterIds, setChapterIds] = useState<string[]>([])
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saved' | 'failed'>('idle')
  const topics = listRemainingTopics(progressByTopicId, listTopics(findChapters(chapterIds)))
  const dayCount = countRoundDays(
    topics.map((topic) => ({ topic })),
    limitMinutes,
  )

  async function saveTopics(): Promise<void> {
    const isSaved = await recordPriorStudy(account, topics)
    setSaveStatus(isSaved ? 'saved' : 'failed')
  }

  const footer = (
    <>
      {saveStatus === 'failed' && <SaveFailure />}
      {topics.length > 0 && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {formatCount(chapterIds.length, 'chapter')} · about {formatCount(dayCount, 'day')} to
          revise at your {formatDuration(limitMinutes)} limit
        </AppText>
      )}
      <Button
        label={
          topics.length > 0
            ? `Mark ${formatCount(topics.length, 'topic')} as studied`
            : 'Pick chapters to continue'
        }
        isDisabled={topics.length === 0}
        onPress={saveTopics}
      />
    </>
  )
  return (
    <Screen
      title="Already studied"
      onBack={router.goBack}
      footer={footer}
      overlay={<DiscardGuard isDirty={topics.length > 0} isSaved={saveStatus === 'saved'} />}
    >
      <AppText variant="paragraph" color="textSecondary">
        Pick what you have covered before. It comes back for revision a little each day.
      </AppText>
      <ChapterPicker
        selectedIds={chapterIds}
        getChapterDetail={(chapter) =>
          listRemainingTopics(progressByTopicId, chapter.topics).length === 0
            ? 'Already complete'
            : undefined
        }
        onChange={setChapterIds}
      />
    </Screen>
  )
}
