import { yupResolver } from '@hookform/resolvers/yup'
import { useState } from 'react'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { ChaptersField } from '../syllabus/ChaptersField'
import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { Button } from '../ui/Button'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { FormSheet } from '../ui/sheets/FormSheet'
import { AnswerCountGrid } from './AnswerCountGrid'
import { MarksTotal } from './MarksTotal'
import type { MockTestInput } from './mockTest'
import { createMockTestSchema, toMockTestInput } from './mockTestForm'
import type { MockTestValues } from './mockTestForm'
import { ScoreFields } from './ScoreFields'

interface MockTestSheetProps {
  title: string
  initialValues: MockTestValues
  today: LocalDate
  onSave(input: MockTestInput): Promise<boolean>
  onClose(): void
}

export function MockTestSheet({
  title,
  initialValues,
  today,
  onSave,
  onClose,
}: MockTestSheetProps): ReactNode {
  const form = useForm<MockTestValues>({
    defaultValues: initialValues,
    resolver: yupResolver(createMockTestSchema(today)),
  })
  const [showsChapters, setShowsChapters] = useState(initialValues.weakChapterIds.length > 0)
  return (
    <FormSheet
      title={title}
      submitLabel="Save test"
      form={form}
      isFullHeight
      onSubmit={(values) => onSave(toMockTestInput(values))}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="e.g. Full test 1"
        nextName="answerCounts.physics.correct"
      />
      <PickerField
        form={form}
        name="takenOn"
        label="Date"
        mode="date"
        maximumDate={today}
        formatValue={(date) => formatRelativeDate(date, today)}
      />
      <AnswerCountGrid form={form} />
      <MarksTotal form={form} />
      <ScoreFields form={form} />
      <TextField
        form={form}
        name="percentile"
        label="Percentile (optional)"
        keyboardType="decimal-pad"
      />
      {showsChapters ? (
        <ChaptersField form={form} name="weakChapterIds" label="Chapters that cost you marks" />
      ) : (
        <Button
          variant="tonal"
          size="small"
          icon="add"
          label="Add weak chapters"
          onPress={() => setShowsChapters(true)}
        />
      )}
    </FormSheet>
  )
}
