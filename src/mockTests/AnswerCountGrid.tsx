import { capitalize } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Callout } from '../ui/Callout'
import { DotLabel } from '../ui/DotLabel'
import { FieldError } from '../ui/fields/FieldError'
import { FormInput } from '../ui/fields/FormInput'
import { Row } from '../ui/Row'
import { TextButton } from '../ui/TextButton'
import { useIsNarrow } from '../ui/useIsNarrow'
import {
  ANSWER_KINDS,
  combineBiologyCounts,
  hasHiddenBiologyCounts,
  listVisibleSubjectIds,
} from './answerCounts'
import type { MockTestValues } from './mockTestForm'

export function AnswerCountGrid({ form }: { form: UseFormReturn<MockTestValues> }): ReactNode {
  const formState = useFormState({ control: form.control })
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const isNarrow = useIsNarrow()
  const labelStyle = isNarrow ? styles.stackedLabel : styles.label
  const subjectIds = listVisibleSubjectIds(answerCounts)
  const fieldNames = subjectIds.flatMap((id) =>
    ANSWER_KINDS.map((kind) => `answerCounts.${id}.${kind}` as const),
  )
  const error = fieldNames.map((name) => form.getFieldState(name, formState).error).find(Boolean)
  const columnLabels = ANSWER_KINDS.map((kind) => (
    <AppText
      key={kind}
      variant="caption"
      color="textSecondary"
      isCentered
      maxFontSizeMultiplier={1.15}
      style={styles.cell}
    >
      {capitalize(kind)}
    </AppText>
  ))

  function toggleBiologyLayout(): void {
    const isCombined = !answerCounts.isBiologyCombined
    if (isCombined) form.setValue('answerCounts.biology', combineBiologyCounts(answerCounts))
    form.setValue('answerCounts.isBiologyCombined', isCombined, { shouldDirty: true })
  }

  return (
    <View style={styles.grid}>
      <Row aria-hidden canWrap>
        <AppText variant="label" color="textSecondary" style={labelStyle}>
          Answers (optional)
        </AppText>
        {!isNarrow && columnLabels}
      </Row>
      {subjectIds.map((subjectId) => (
        <Row key={subjectId} canWrap>
          <View style={labelStyle}>
            <DotLabel
              variant="bodyMedium"
              color="text"
              tone={subjectId}
              label={SUBJECT_NAMES[subjectId]}
            />
            {isNarrow && <Row aria-hidden>{columnLabels}</Row>}
          </View>
          {ANSWER_KINDS.map((kind) => {
            const name = `answerCounts.${subjectId}.${kind}` as const
            const nextName = fieldNames[fieldNames.indexOf(name) + 1] ?? 'score'
            return (
              <FormInput
                key={kind}
                form={form}
                name={name}
                nextName={nextName}
                label={`${SUBJECT_NAMES[subjectId]} ${kind}`}
                keyboardType="number-pad"
                selectTextOnFocus
                style={styles.cell}
              />
            )
          })}
        </Row>
      ))}
      <FieldError message={error?.message} />
      {hasHiddenBiologyCounts(answerCounts) && (
        <Callout
          tone="warning"
          message="Biology now counts as empty. Fill in Botany and Zoology, or go back to one section."
        />
      )}
      <TextButton
        label={
          answerCounts.isBiologyCombined
            ? 'Split Biology into Botany and Zoology'
            : 'My test has one Biology section'
        }
        onPress={toggleBiologyLayout}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  label: { width: 88 },
  stackedLabel: { width: '100%', gap: SPACING.xs },
  cell: { flex: 1, minWidth: 0, paddingHorizontal: 0, textAlign: 'center' },
})
