import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeLastReview } from '../progress/topicLabels'
import { isCompleted } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { SUBJECT_ICONS } from '../syllabus/subjectIcons'
import { SUBJECT_NAMES } from '../syllabus/syllabus'
import type { Chapter, Topic } from '../syllabus/syllabus'
import { formatShortDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { DividedList } from '../ui/DividedList'
import { Icon } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'
import { ListRow } from '../ui/ListRow'
import { useIsLargeText } from '../ui/useIsNarrow'
import { getReadinessStartDate, listUnreadyTopics } from './upcomingTests'
import type { UpcomingTest } from './upcomingTests'

interface ChapterReadinessProps {
  test: UpcomingTest
  chapter: Chapter
  progressByTopicId: ProgressByTopicId
  today: LocalDate
  onOpenChapter(chapter: Chapter): void
  onOpenTopic(topic: Topic): void
}

/** A row that expands to the chapter's topics that are not ready for `test`. */
export function ChapterReadiness({
  test,
  chapter,
  progressByTopicId,
  today,
  onOpenChapter,
  onOpenTopic,
}: ChapterReadinessProps): ReactNode {
  const isLargeText = useIsLargeText()
  const [isExpanded, setIsExpanded] = useState(false)
  const { title, subjectId, topics } = chapter
  const unreadyTopics = listUnreadyTopics(test, progressByTopicId, today, topics)

  function describeTopic(topic: Topic): string {
    const progress = progressByTopicId.get(topic.id)
    if (!progress || !isCompleted(progress)) return `To study · ${topic.estMinutes} min`
    const startDate = getReadinessStartDate(test)
    if (today < startDate) return `Revise from ${formatShortDate(startDate, today)}`
    return `To revise · ${describeLastReview(progress, today)}`
  }

  const rowProps = {
    leading: <IconTile icon={SUBJECT_ICONS[subjectId]} tone={subjectId} />,
    title,
    detail: `${SUBJECT_NAMES[subjectId]} · ${topics.length - unreadyTopics.length} of ${topics.length} ready`,
  }
  if (unreadyTopics.length === 0) {
    return <ListRow {...rowProps} hasChevron onPress={() => onOpenChapter(chapter)} />
  }
  return (
    <DividedList>
      <ListRow
        {...rowProps}
        isEmphasized={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={!isLargeText && styles.indent}>
          <DividedList>
            {unreadyTopics.map((topic) => (
              <ListRow
                key={topic.id}
                title={topic.title}
                detail={describeTopic(topic)}
                hasChevron
                onPress={() => onOpenTopic(topic)}
              />
            ))}
            <ListRow
              title="Open chapter"
              titleColor="accent"
              onPress={() => onOpenChapter(chapter)}
            />
          </DividedList>
        </View>
      )}
    </DividedList>
  )
}

const styles = StyleSheet.create({
  indent: { paddingLeft: 48 },
})
