import { xor } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { FieldValues } from 'react-hook-form'

import { CheckboxRow } from '../ui/CheckboxRow'
import { FieldError } from '../ui/fields/FieldError'
import type { FieldProps } from '../ui/fields/fieldProps'
import { ListCard } from '../ui/ListCard'
import { SectionHeader } from '../ui/SectionHeader'
import { TextButton } from '../ui/TextButton'
import { ChapterPicker } from './ChapterPicker'
import { CHAPTERS, findChapters, SUBJECT_NAMES } from './syllabus'

const MAX_FLAT_LIST_LENGTH = 15

interface ChaptersFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** When few enough, only these chapters are listed, without the class and subject groups. */
  candidateIds?: string[]
  canSelectAll?: boolean
}

export function ChaptersField<Values extends FieldValues>({
  form,
  name,
  label,
  candidateIds,
  canSelectAll,
}: ChaptersFieldProps<Values>): ReactNode {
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
      {candidateIds && candidateIds.length <= MAX_FLAT_LIST_LENGTH ? (
        <ListCard>
          {findChapters(candidateIds).map(({ id, title, subjectId }) => (
            <CheckboxRow
              key={id}
              label={title}
              detail={SUBJECT_NAMES[subjectId]}
              tone={subjectId}
              isChecked={value.includes(id)}
              onChange={() => onChange(xor(value, [id]))}
            />
          ))}
        </ListCard>
      ) : (
        <ChapterPicker selectedIds={value} onChange={onChange} />
      )}
    </>
  )
}
