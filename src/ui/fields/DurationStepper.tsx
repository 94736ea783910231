import { clamp } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { formatCompactDuration, parseDuration } from '../../text/duration'
import { SPACING, TEXT_STYLES } from '../../theme/scales'
import { ChipGroup } from '../ChipGroup'
import { IconTile } from '../IconTile'
import { Row } from '../Row'
import { Touchable } from '../Touchable'
import { useIsNarrow } from '../useIsNarrow'
import { FieldError } from './FieldError'
import type { FieldProps } from './fieldProps'
import { Input } from './Input'

/** All in minutes. */
export interface DurationOptions {
  limits: { min: number; max: number }
  step: number
  presets: number[]
}

/** A duration that can be typed, stepped or picked from presets. The form holds it as text. */
export function DurationStepper<Values extends FieldValues>({
  form,
  name,
  label,
  limits,
  step,
  presets,
}: FieldProps<Values> & DurationOptions): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name })
  const minutes = parseDuration(value) || 0
  const { fontFamily, fontSize } = TEXT_STYLES[useIsNarrow() ? 'figure' : 'figureLarge']

  function setMinutes(nextMinutes: number): void {
    onChange(formatCompactDuration(clamp(nextMinutes, limits.min, limits.max)))
  }

  return (
    <View style={styles.stepper}>
      <Row gap="md">
        <Touchable
          aria-label={`${step} minutes less`}
          disabled={minutes === limits.min}
          onPress={() => setMinutes(minutes - step)}
        >
          <IconTile icon="remove" size="large" />
        </Touchable>
        <Input
          aria-label={label}
          value={value}
          hasError={fieldState.invalid}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.15}
          onChangeText={onChange}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        <Touchable
          aria-label={`${step} minutes more`}
          disabled={minutes === limits.max}
          onPress={() => setMinutes(minutes + step)}
        >
          <IconTile icon="add" size="large" />
        </Touchable>
      </Row>
      {fieldState.error && (
        <View style={styles.error}>
          <FieldError message={fieldState.error.message} />
        </View>
      )}
      <ChipGroup
        label="Presets"
        variant="tonal"
        options={presets.map((preset) => ({ value: preset, label: formatCompactDuration(preset) }))}
        value={minutes}
        onChange={setMinutes}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.sm },
  error: { alignSelf: 'center', maxWidth: '100%' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    textAlign: 'center',
    paddingHorizontal: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    outlineWidth: 0,
    backgroundColor: 'transparent',
  },
})
