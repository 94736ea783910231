import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'

import { preventLineBreaks } from '../text/preventLineBreaks'
import { Callout } from '../ui/Callout'
import { TextButton } from '../ui/TextButton'
import { getAnswerTotal } from './answerTotals'
import type { MockTestValues } from './mockTestForm'

/** Offers the total of the answer counts. Any other score is accepted, since bonus marks occur. */
export function MarksTotal({ form }: { form: UseFormReturn<MockTestValues> }): ReactNode {
  const total = getAnswerTotal(useWatch({ control: form.control, name: 'answerCounts' }))
  if (!total) return null

  const { marks, score, maxScore } = total
  const message = `These answers add up to ${marks} ${preventLineBreaks('at +4 / −1')}.`

  function applyTotal(): void {
    const options = { shouldDirty: true, shouldValidate: true }
    if (maxScore) form.setValue('maxScore', String(maxScore), options)
    form.setValue('score', String(score), options)
  }

  return (
    <Callout
      message={marks < 0 ? `${message} Scores here start at 0.` : message}
      action={
        <TextButton
          label={maxScore ? `Use ${score}/${maxScore}` : `Use ${score}`}
          onPress={applyTotal}
        />
      }
    />
  )
}
