import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeLastReview, describeStage } from '../progress/topicLabels'
import { RevisionRow } from '../revisions/RevisionRow'
import type { RevisionHandlers } from '../revisions/RevisionRow'
import { SPACING } from '../theme/scales'
import type { LocalDate } from '../time/localDate'
import { DotLabel } from '../ui/DotLabel'
import { ListCard } from '../ui/ListCard'
import { Row } from '../ui/Row'
import { TextButton } from '../ui/TextButton'
import type { RevisionGroup } from './revisionGroups'

interface RevisionGroupCardProps {
  group: RevisionGroup
  today: LocalDate
  intervalCount: number
  handlers: RevisionHandlers
}

export function RevisionGroupCard({
  group,
  today,
  intervalCount,
  handlers,
}: RevisionGroupCardProps): ReactNode {
  const { chapter, items, dueOn } = group
  return (
    <ListCard>
      <Row justify="space-between" style={styles.header}>
        <View style={styles.heading}>
          <DotLabel tone={chapter.subjectId} label={chapter.title} />
        </View>
        {items.length > 1 && (
          <TextButton
            label="Mark all done"
            accessibilityLabel={`Mark all done: ${chapter.title}`}
            onPress={() => handlers.onComplete(items.map(({ topic }) => topic))}
          />
        )}
      </Row>
      {items.map(({ topic, progress }) => (
        <RevisionRow
          key={topic.id}
          topic={topic}
          status={
            dueOn
              ? describeStage(progress.stage, intervalCount)
              : describeLastReview(progress, today)
          }
          canSnooze={dueOn !== null}
          handlers={handlers}
        />
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 40, paddingVertical: SPACING.sm },
  heading: { flex: 1 },
})
