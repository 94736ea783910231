import { memo } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Topic } from '../syllabus/syllabus'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { Row } from '../ui/Row'
import { Touchable } from '../ui/Touchable'
import { useIsNarrow } from '../ui/useIsNarrow'
import { getRevisionMinutes } from './dueRevisions'

export interface RevisionHandlers {
  onOpen(topic: Topic): void
  onComplete(topics: Topic[]): void
  onSnooze(topic: Topic): void
}

interface RevisionRowProps {
  topic: Topic
  status: string
  canSnooze: boolean
  handlers: RevisionHandlers
}

export const RevisionRow = memo(function RevisionRow({
  topic,
  status,
  canSnooze,
  handlers,
}: RevisionRowProps): ReactNode {
  const isNarrow = useIsNarrow()
  const actions = (
    <Row style={isNarrow && styles.stackedActions}>
      {canSnooze && (
        <Touchable
          aria-label={`Snooze 1 day: ${topic.title}`}
          onPress={() => handlers.onSnooze(topic)}
          style={styles.snooze}
        >
          <Icon name="alarm-outline" color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            Snooze
          </AppText>
        </Touchable>
      )}
      <Button
        variant="tonal"
        size="small"
        icon="checkmark"
        label="Done"
        accessibilityLabel={`Done: ${topic.title}`}
        onPress={() => handlers.onComplete([topic])}
      />
    </Row>
  )
  return (
    <View>
      <ListRow
        title={topic.title}
        detail={`${status} · ${getRevisionMinutes(topic)} min`}
        trailingControl={!isNarrow && actions}
        onPress={() => handlers.onOpen(topic)}
      />
      {isNarrow && actions}
    </View>
  )
})

const styles = StyleSheet.create({
  snooze: { alignItems: 'center' },
  stackedActions: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: SPACING.xs },
})
