import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { DotLabel } from '../ui/DotLabel'
import { GlassCard } from '../ui/GlassCard'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { useIsLargeText } from '../ui/useIsNarrow'
import { getSuggestionMinutes } from './suggestions'
import type { Suggestion } from './suggestions'

const CARD_WIDTH = 256

interface SuggestionCardProps {
  suggestion: Suggestion
  note: string | null
  onAdd(): void
  onDismiss(): void
}

export function SuggestionCard({
  suggestion,
  note,
  onAdd,
  onDismiss,
}: SuggestionCardProps): ReactNode {
  const { topic } = suggestion
  const { width, fontScale } = useWindowDimensions()
  const isLargeText = useIsLargeText()
  return (
    <GlassCard style={{ width: Math.min(CARD_WIDTH * fontScale, width * 0.85) }}>
      <Row justify="space-between">
        <DotLabel tone={topic.subjectId} label={describeReason(suggestion)} />
        <IconButton
          icon="close"
          size={18}
          color="textSecondary"
          label={`Dismiss ${topic.title}`}
          onPress={onDismiss}
        />
      </Row>
      <Row canWrap={isLargeText} style={styles.body}>
        <View style={isLargeText ? styles.stackedText : styles.text}>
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

function describeReason({ kind, topic }: Suggestion): string {
  switch (kind) {
    case 'overdue_revision':
      return 'Overdue revision'
    case 'weakest_subject':
      return `Build up ${SUBJECT_NAMES[topic.subjectId]}`
    case 'next_topic':
      return 'Next in your chapter'
  }
}

const styles = StyleSheet.create({
  // Cards share the tallest one's height, so this lines up their text and Add buttons.
  body: { flexGrow: 1 },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between', gap: 2 },
  stackedText: { width: '100%' },
})
