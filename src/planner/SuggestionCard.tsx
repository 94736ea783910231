import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { SuggestionKind } from '../api/types'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { DotLabel } from '../ui/DotLabel'
import { GlassCard } from '../ui/GlassCard'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { getSuggestionMinutes } from './suggestions'
import type { Suggestion } from './suggestions'

const CARD_WIDTH = 256
const KIND_LABELS: Record<SuggestionKind, string> = {
  overdue_revision: 'Overdue revision',
  weakest_subject: 'Your weakest subject',
  next_topic: 'Next in your chapter',
}

interface SuggestionCardProps {
  suggestion: Suggestion
  /** Without a completed topic, no subject is the weakest. */
  hasProgress: boolean
  note: string | null
  onAdd(): void
  onDismiss(): void
}

export function SuggestionCard({
  suggestion,
  hasProgress,
  note,
  onAdd,
  onDismiss,
}: SuggestionCardProps): ReactNode {
  const { kind, topic } = suggestion
  const { width, fontScale } = useWindowDimensions()
  return (
    <GlassCard style={{ width: Math.min(CARD_WIDTH * fontScale, width * 0.85) }}>
      <Row justify="space-between">
        <DotLabel
          tone={topic.subjectId}
          label={hasProgress ? KIND_LABELS[kind] : 'A good place to start'}
        />
        <IconButton
          icon="close"
          size={18}
          color="textSecondary"
          label={`Dismiss ${topic.title}`}
          onPress={onDismiss}
        />
      </Row>
      <Row>
        <View style={styles.text}>
          <AppText variant="rowTitle">{topic.title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {getSuggestionMinutes(suggestion)} min
          </AppText>
        </View>
        <Button
          variant="tonal"
          size="small"
          label="Add"
          accessibilityLabel={`Add ${topic.title}`}
          onPress={onAdd}
        />
      </Row>
      {note && (
        <AppText variant="detail" color="accent">
          {note}
        </AppText>
      )}
    </GlassCard>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
})
