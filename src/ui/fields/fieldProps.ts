import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'

export interface FieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>
  name: FieldPath<Values>
  label: string
}
