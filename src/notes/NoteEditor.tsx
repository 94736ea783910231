import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatNumber } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { RADII, SPACING, TEXT_STYLES } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { FieldError } from '../ui/fields/FieldError'
import { Input } from '../ui/fields/Input'
import { isNoteEditAllowed, MAX_NOTE_LENGTH } from './topicNote'
import { useNoteDraft } from './useNoteDraft'
import type { DraftStatus, NoteDraftOptions } from './useNoteDraft'

const STATUS_LABELS: Record<DraftStatus, string> = {
  saved: 'Saved',
  saving: 'Saving',
  failed: 'Not saved',
}

export function NoteEditor(props: NoteDraftOptions): ReactNode {
  const { text, status, setText } = useNoteDraft(props)
  const [isEditRefused, setIsEditRefused] = useState(false)
  const { colors } = useTheme()
  const hasError = isEditRefused || status === 'failed'
  const limit = formatNumber(MAX_NOTE_LENGTH)

  function editText(nextText: string): void {
    const isAllowed = isNoteEditAllowed(text, nextText)
    setIsEditRefused(!isAllowed)
    if (isAllowed) setText(nextText)
  }

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : colors.cardBorder,
        },
      ]}
    >
      <Input
        aria-label="Notes"
        placeholder="Formulae, mnemonics, mistakes to avoid"
        value={text}
        multiline
        scrollEnabled={false}

        onChangeText={editText}
        style={styles.input}
      />
      <View style={styles.footer}>
        <FieldError
          message={
            isEditRefused ? `That does not fit. A note holds ${limit} characters.` : undefined
          }
        />
        <AppText
          variant="detail"
          color={status === 'failed' ? 'danger' : 'textSecondary'}
          style={styles.status}
        >
          {joinDetails([
            text !== '' && STATUS_LABELS[status],
            `${formatNumber(text.length)} / ${limit}`,
          ])}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  input: {
    minHeight: 88,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderWidth: 0,
    outlineWidth: 0,
    backgroundColor: 'transparent',
    lineHeight: TEXT_STYLES.paragraph.lineHeight,
    textAlignVertical: 'top',
  },
  footer: { paddingHorizontal: SPACING.edge, paddingBottom: SPACING.md },
  status: { textAlign: 'right' },
})
