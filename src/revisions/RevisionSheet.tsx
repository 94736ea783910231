import type { ReactNode } from 'react'

import { getReviewDate } from '../progress/topicEvents'
import { describeDueDate, describeLastReview } from '../progress/topicLabels'
import type { TopicProgress } from '../progress/topicProgress'
import { KeywordList } from '../syllabus/KeywordList'
import { getChapter } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { CardHeader } from '../ui/CardHeader'
import { Columns } from '../ui/Columns'
import { DotLabel } from '../ui/DotLabel'
import { GlassCard } from '../ui/GlassCard'
import { Sheet } from '../ui/sheets/Sheet'
import { useSheet } from '../ui/sheets/useSheet'
import { TextButton } from '../ui/TextButton'
import { useIsNarrow } from '../ui/useIsNarrow'

interface RevisionSheetProps {
  topic: Topic
  progress: TopicProgress | undefined
  /** `undefined` while it loads. */
  noteText: string | undefined
  today: LocalDate
  intervals: number[]
  onComplete(): void
  onReset(): void
  onOpenTopic(): void
  onClose(): void
}

export function RevisionSheet({
  topic,
  progress,
  noteText,
  today,
  intervals,
  onComplete,
  onReset,
  onOpenTopic,
  onClose,
}: RevisionSheetProps): ReactNode {
  const sheet = useSheet(onClose)
  const isNarrow = useIsNarrow()
  const chapterTitle = getChapter(topic.chapterId).title
  const restartDate = getReviewDate(0, { today, intervals })

  function runAndClose(action: () => void): void {
    sheet.close()
    action()
  }

  const footer = (
    <>
      <Columns>
        <Button
          variant="tonal"
          icon={isNarrow ? undefined : 'refresh'}
          label="I forgot this"
          onPress={() => runAndClose(onReset)}
        />
        <Button icon="checkmark" label="Done" onPress={() => runAndClose(onComplete)} />
      </Columns>
      {restartDate !== null && (
        <AppText variant="detail" color="textSecondary" isCentered>
          Forgot it? It comes back {describeDueDate(restartDate, today)} and starts again.
        </AppText>
      )}
    </>
  )
  return (
    <Sheet title={topic.title} controller={sheet} footer={footer}>
      <DotLabel
        tone={topic.subjectId}
        label={progress ? `${chapterTitle}\n${describeLastReview(progress, today)}` : chapterTitle}
      />
      <KeywordList topic={topic} />
      <GlassCard>
        <CardHeader
          title="Your notes"
          action={<TextButton label="Open topic" onPress={() => runAndClose(onOpenTopic)} />}
        />
        {noteText === '' ? (
          <AppText color="textSecondary">No notes yet. Try recalling each point above.</AppText>
        ) : (
          <AppText variant="paragraph">{noteText}</AppText>
        )}
      </GlassCard>
    </Sheet>
  )
}
