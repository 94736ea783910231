import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Columns } from '../ui/Columns'
import { Field } from '../ui/fields/Field'
import { FieldError } from '../ui/fields/FieldError'
import { FormInput } from '../ui/fields/FormInput'
import type { MockTestValues } from './mockTestForm'

interface ScoreFieldsProps {
  form: UseFormReturn<MockTestValues>
  onChangeScore(text: string): void
  onChangeMaxScore(text: string): void
}

/** The score and its maximum side by side, with their errors across both. */
export function ScoreFields({
  form,
  onChangeScore,
  onChangeMaxScore,
}: ScoreFieldsProps): ReactNode {
  const { errors } = useFormState({ control: form.control })
  return (
    <View style={styles.fields}>
      <Columns>
        <Field label="Total score">
          <FormInput
            form={form}
            name="score"
            label="Total score"
            keyboardType="number-pad"
            nextName="maxScore"
            onChangeText={onChangeScore}
          />
        </Field>
        <Field label="Maximum score">
          <FormInput
            form={form}
            name="maxScore"
            label="Maximum score"
            keyboardType="number-pad"
            nextName="percentile"
            dependentName="score"
            onChangeText={onChangeMaxScore}
          />
        </Field>
      </Columns>
      <FieldError message={errors.score?.message} />
      <FieldError message={errors.maxScore?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
})
