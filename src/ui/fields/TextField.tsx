import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'

import { Field } from './Field'
import { FormInput } from './FormInput'
import type { FormInputProps } from './FormInput'

export function TextField<Values extends FieldValues>(props: FormInputProps<Values>): ReactNode {
  const { form, name, label } = props
  const { error } = form.getFieldState(name, useFormState({ control: form.control }))
  return (
    <Field label={label} error={error?.message}>
      <FormInput {...props} />
    </Field>
  )
}
