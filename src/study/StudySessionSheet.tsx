import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { TopicField } from '../syllabus/TopicField'
import { formatDuration, parseDuration } from '../text/duration'
import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { ChipGroup } from '../ui/ChipGroup'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { Row } from '../ui/Row'
import { FormSheet } from '../ui/sheets/FormSheet'
import type { StudySession } from './studySession'
import { createStudySessionSchema } from './studySessionForm'
import type { StudySessionValues } from './studySessionForm'

const PRESET_OPTIONS = [30, 45, 60, 120].map((value) => ({ value, label: formatDuration(value) }))

interface StudySessionSheetProps {
  session: StudySession | undefined
  /** The topic that a new study session starts with. */
  topicId: string | null
  today: LocalDate
  onSave(values: StudySessionValues): Promise<boolean>
  onDelete(): void
  onClose(): void
}

export function StudySessionSheet({
  session,
  topicId,
  today,
  onSave,
  onDelete,
  onClose,
}: StudySessionSheetProps): ReactNode {
  // A later day start can leave a saved study session dated after today. It may keep that date.
  const maximumDate = session && session.recordedOn > today ? session.recordedOn : today
  const form = useForm<StudySessionValues>({
    defaultValues: session
      ? {
          minutes: String(session.minutes),
          recordedOn: session.recordedOn,
          topicId: session.topicId,
        }
      : { minutes: '', recordedOn: today, topicId },
    resolver: yupResolver(createStudySessionSchema(maximumDate)),
  })
  const minutes = useWatch({ control: form.control, name: 'minutes' })
  return (
    <FormSheet
      title={session ? 'Edit study time' : 'Log study time'}
      form={form}
      initialFocusName={session ? undefined : 'minutes'}
      isFullHeight
      onSubmit={onSave}
      onDelete={session && onDelete}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="minutes"
        label="Minutes"
        placeholder="e.g. 45"
        keyboardType="number-pad"
      />
      <Row>
        <ChipGroup
          label="Presets"
          variant="tonal"
          options={PRESET_OPTIONS}
          value={parseDuration(minutes)}
          onChange={(value) =>
            form.setValue('minutes', String(value), { shouldDirty: true, shouldValidate: true })
          }
        />
      </Row>
      <TopicField form={form} name="topicId" label="Topic (optional)" />
      <PickerField
        form={form}
        name="recordedOn"
        label="Date"
        mode="date"
        maximumDate={maximumDate}
        formatValue={(date) => formatRelativeDate(date, today)}
      />
    </FormSheet>
  )
}
