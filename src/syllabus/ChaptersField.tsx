import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'

import { FieldError } from '../ui/fields/FieldError'
import type { FieldProps } from '../ui/fields/fieldProps'
import { SectionHeader } from '../ui/SectionHeader'
import { ChapterPicker } from './ChapterPicker'

export function ChaptersField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name })
  return (
    <>
      <SectionHeader title={`${label} · ${value.length} picked`} />
      <FieldError message={fieldState.error?.message} />
      <ChapterPicker selectedIds={value} onChange={onChange} />
    </>
  )
}
