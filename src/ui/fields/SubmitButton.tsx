import { use, useEffect, useState } from 'react'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { Button } from '../Button'
import { FormScrollerContext } from '../formScroller'
import { SaveFailure } from '../SaveFailure'

interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>
  label: string
  /** Resolves to `false` when saving fails. */
  onSubmit(values: Values): Promise<boolean>
}

export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  onSubmit,
}: SubmitButtonProps<Values>): ReactNode {
  const formScroller = use(FormScrollerContext)
  const { isSubmitting, submitCount } = useFormState({ control: form.control })
  const [hasFailed, setHasFailed] = useState(false)
  const submitForm = form.handleSubmit(async (values) => setHasFailed(!(await onSubmit(values))))

  useEffect(() => {
    void formScroller?.scrollToFirstError()
  }, [formScroller, submitCount])

  return (
    <>
      {hasFailed && <SaveFailure />}
      <Button label={label} isBusy={isSubmitting} onPress={submitForm} />
    </>
  )
}
