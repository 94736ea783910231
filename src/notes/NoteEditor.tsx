import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatNumber } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { RADII, SPACING, TEXT_STYLES } from '../theme/scales'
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
  const limit = formatNumber(MAX_NOTE_LENGTH)

  function editText(nextText: string): void {
    const isAllowed = isNoteEditAllowed(text, nextText)
    setIsEditRefused(!isAllowed)
    if (isAllowed) setText(nextText)
  }

  return (
    <View style={styles.editor}>
      <Input
        aria-label="Notes"
        placeholder="Formulae, mnemonics, mistakes to avoid"
        value={text}
        multiline
        scrollEnabled={false}
        hasError={isEditRefused || status === 'failed'}
        onChangeText={editText}
        style={styles.input}
      />
      <FieldError
        message={isEditRefused ? `That does not fit. A note holds ${limit} characters.` : undefined}
      />
      <AppText variant="detail" color="textSecondary" style={styles.status}>
        {joinDetails([
          text !== '' && STATUS_LABELS[status],
          `${formatNumber(text.length)} / ${limit}`,
        ])}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.xs },
  input: {
    minHeight: 120,
    paddingHorizontal: SPACING.edge,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    lineHeight: TEXT_STYLES.paragraph.lineHeight,
    textAlignVertical: 'top',
  },
  status: { textAlign: 'right' },
})
