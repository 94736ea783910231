import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { formatRelativeDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import { PickerField } from '../ui/fields/PickerField'
import { TextField } from '../ui/fields/TextField'
import { FormSheet } from '../ui/sheets/FormSheet'
import { AnswerCountGrid } from './AnswerCountGrid'
import { MarksTotal } from './MarksTotal'
import type { MockTestInput } from './mockTest'
import { createMockTestSchema, toMockTestInput } from './mockTestForm'
import type { MockTestValues } from './mockTestForm'
import { ScoreFields } from './ScoreFields'
import { useScoreAutofill } from './useScoreAutofill'
import { WeakChaptersField } from './WeakChaptersField'

interface MockTestSheetProps {
  title: string
  initialValues: MockTestValues
  /** The chapters of the planned test that this result belongs to. */
  testChapterIds?: string[]
  today: LocalDate
  onSave(input: MockTestInput): Promise<boolean>
  onClose(): void
}

export function MockTestSheet({
  title,
  initialValues,
  testChapterIds,
  today,
  onSave,
  onClose,
}: MockTestSheetProps): ReactNode {
  const form = useForm<MockTestValues>({
    defaultValues: initialValues,
    resolver: yupResolver(createMockTestSchema(today)),
  })
  const { enterScore, enterMaxScore, enterValues } = useScoreAutofill(form)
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
        multiline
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
      <MarksTotal form={form} onApply={enterValues} />
      <ScoreFields form={form} onChangeScore={enterScore} onChangeMaxScore={enterMaxScore} />
      <TextField
        form={form}
        name="percentile"
        label="Percentile (optional)"
        keyboardType="decimal-pad"
      />
      <WeakChaptersField form={form} testChapterIds={testChapterIds} />
    </FormSheet>
  )
}
