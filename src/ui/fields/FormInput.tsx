import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldPath, FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { Input } from './Input'
import type { InputProps } from './Input'

export interface FormInputProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** The field that the keyboard's Next key moves to. */
  nextName?: FieldPath<Values>
  /** A field whose validity depends on this one. */
  dependentName?: FieldPath<Values>
}

/** An input bound to a form, without a visible label or error. */
export function FormInput<Values extends FieldValues>({
  form,
  name,
  label,
  nextName,
  dependentName,
  onChangeText,
  ...inputProps
}: FormInputProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: dependentName } })
  return (
    <Input
      ref={ref}
      aria-label={label}
      value={value}
      hasError={fieldState.invalid}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={(text) => {
        onChange(text)
        onChangeText?.(text)
      }}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...inputProps}
    />
  )
}
