import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'

import { FieldError } from '../ui/fields/FieldError'
import type { FieldProps } from '../ui/fields/fieldProps'
import { SectionHeader } from '../ui/SectionHeader'
import { TextButton } from '../ui/TextButton'
import { ChapterPicker } from './ChapterPicker'
import { CHAPTERS } from './syllabus'

export function ChaptersField<Values extends FieldValues>({
  form,
  name,
  label,
  canSelectAll,
}: FieldProps<Values> & { canSelectAll?: boolean }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name })
  const isAllSelected = value.length === CHAPTERS.length
  return (
    <>
      <SectionHeader
        title={`${label} · ${value.length} picked`}
        action={
          canSelectAll && (
            <TextButton
              label={isAllSelected ? 'Clear all' : 'Full syllabus'}
              onPress={() => onChange(isAllSelected ? [] : CHAPTERS.map(({ id }) => id))}
            />
          )
        }
      />
      <FieldError message={fieldState.error?.message} />
      <ChapterPicker selectedIds={value} onChange={onChange} />
    </>
  )
}
