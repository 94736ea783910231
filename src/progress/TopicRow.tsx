import { memo } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { Topic } from '../syllabus/syllabus'
import { joinDetails } from '../text/joinDetails'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Checkbox } from '../ui/Checkbox'
import { ListRow } from '../ui/ListRow'
import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import { describeDelay, describeLastReview, describeNextRevision } from './topicLabels'
import { getDueDate, isCompleted, isMastered, isPriorStudy } from './topicProgress'
import type { TopicProgress } from './topicProgress'

interface TopicRowProps {
  topic: Topic
  progress: TopicProgress | undefined
  today: LocalDate
  onToggle(topic: Topic, isChecked: boolean): void
  onOpen(topic: Topic): void
}

export const TopicRow = memo(function TopicRow({
  topic,
  progress,
  today,
  onToggle,
  onOpen,
}: TopicRowProps): ReactNode {
  const dueOn = progress && getDueDate(progress, today)
  const detail = joinDetails([
    `${topic.estMinutes} min`,
    dueOn && dueOn > today && describeNextRevision(dueOn, today),
    progress && isPriorStudy(progress) && describeLastReview(progress, today),
  ])
  const openTopic = (): void => onOpen(topic)

  return (
    <ListRow
      title={topic.title}
      detail={
        <Row canWrap style={styles.detail}>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
          {dueOn === today && <Pill tone="warning" label="Due today" />}
          {dueOn && dueOn < today && <Pill tone="danger" label={describeDelay(dueOn, today)} />}
          {progress && isMastered(progress) && <Pill icon="ribbon-outline" label="Mastered" />}
        </Row>
      }
      leadingControl={
        <Checkbox
          label={topic.title}
          tone={topic.subjectId}
          isChecked={isCompleted(progress)}
          onChange={(isChecked) => onToggle(topic, isChecked)}
          onLongPress={openTopic}
        />
      }
      hasChevron
      onPress={openTopic}
      onLongPress={openTopic}
    />
  )
})

const styles = StyleSheet.create({
  detail: { marginTop: 2 },
})
