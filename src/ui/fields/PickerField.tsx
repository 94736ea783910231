import { useRef, useState } from 'react'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { AppText } from '../AppText'
import { Field } from './Field'
import type { FieldProps } from './fieldProps'
import { LocalPicker } from './LocalPicker'
import type { LocalPickerProps } from './LocalPicker'
import { SelectBox } from './SelectBox'

interface PickerFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<LocalPickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** Lets the field be `null`. Opening it while empty selects `initialValue`. */
  optional?: { placeholder: string; initialValue: string }
  hint?: string
  formatValue(value: string): string
  onValueChange?(value: string | null): void
}

/** A date or a time of day. */
export function PickerField<Values extends FieldValues>({
  form,
  name,
  optional,
  hint,
  formatValue,
  onValueChange,
  ...pickerProps
}: PickerFieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name })
  const [isOpen, setIsOpen] = useState(false)
  // True while the field holds `initialValue` only because its picker was opened.
  const isProvisionalRef = useRef(false)

  function changeValue(nextValue: string | null): void {
    onChange(nextValue)
    onValueChange?.(nextValue)
  }

  function togglePicker(): void {
    Keyboard.dismiss()
    isProvisionalRef.current = value === null
    if (value === null && optional) changeValue(optional.initialValue)
    setIsOpen(!isOpen)
  }

  function selectValue(selectedValue: string): void {
    isProvisionalRef.current = false
    changeValue(selectedValue)
  }

  function closePicker(): void {
    if (isProvisionalRef.current) changeValue(null)
    setIsOpen(false)
  }

  function clearValue(): void {
    setIsOpen(false)
    changeValue(null)
  }

  return (
    <Field label={pickerProps.label} error={fieldState.error?.message}>
      <SelectBox
        label={pickerProps.label}
        icon={pickerProps.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value === null ? null : formatValue(value)}
        placeholder={optional?.placeholder}
        isOpen={isOpen}
        hasError={fieldState.invalid}
        onPress={togglePicker}
        onClear={optional && clearValue}
      />
      {hint && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
      {isOpen && value !== null && (
        <LocalPicker {...pickerProps} value={value} onChange={selectValue} onClose={closePicker} />
      )}
    </Field>
  )
}
