import { memo } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { Topic } from '../syllabus/syllabus'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { Row } from '../ui/Row'
import { Touchable } from '../ui/Touchable'
import { DEFAULT_MIN_WIDTH } from '../ui/useIsNarrow'
import { getRevisionMinutes } from './revisionMinutes'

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
  const actions = (
    <Row>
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
    <ListRow
      title={topic.title}
      detail={`${status} · ${getRevisionMinutes(topic)} min`}
      trailingControl={actions}
      minInlineWidth={canSnooze ? DEFAULT_MIN_WIDTH : undefined}
      onPress={() => handlers.onOpen(topic)}
    />
  )
})

const styles = StyleSheet.create({
  snooze: { alignItems: 'center' },
})
