import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'

import { Callout } from '../ui/Callout'
import { TextButton } from '../ui/TextButton'
import { hasEveryCount, toSubjectResults } from './answerCounts'
import { sumAvailableMarks, sumMarks } from './mockTest'
import type { MockTestValues } from './mockTestForm'

/** Offers the total of the answer counts. Any other score is accepted, since bonus marks occur. */
export function MarksTotal({ form }: { form: UseFormReturn<MockTestValues> }): ReactNode {
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const results = toSubjectResults(answerCounts)
  const total = sumMarks(results)
  if (results.length === 0 || Number.isNaN(total)) return null

  const score = String(Math.max(0, total))
  const maxScore = hasEveryCount(answerCounts) ? sumAvailableMarks(results) : null
  const message = `These answers add up to ${total} at +4 / −1.`

  function applyTotal(): void {
    const options = { shouldDirty: true, shouldValidate: true }
    if (maxScore) form.setValue('maxScore', String(maxScore), options)
    form.setValue('score', score, options)
  }

  return (
    <Callout
      message={total < 0 ? `${message} Scores here start at 0.` : message}
      action={
        <TextButton
          label={maxScore ? `Use ${score}/${maxScore}` : `Use ${score}`}
          onPress={applyTotal}
        />
      }
    />
  )
}
