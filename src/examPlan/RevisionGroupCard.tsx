import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { describeDelay, describeLastReview, describeStage } from '../progress/topicLabels'
import { RevisionRow } from '../revisions/RevisionRow'
import type { RevisionHandlers } from '../revisions/RevisionRow'
import { SPACING } from '../theme/scales'
import type { LocalDate } from '../time/localDate'
import { DotLabel } from '../ui/DotLabel'
import { ListCard } from '../ui/ListCard'
import { Pill } from '../ui/Pill'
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
        <Row justify="space-between" canWrap style={styles.heading}>
          <DotLabel tone={chapter.subjectId} label={chapter.title} />
          {dueOn && dueOn < today && <Pill tone="danger" label={describeDelay(dueOn, today)} />}
        </Row>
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
