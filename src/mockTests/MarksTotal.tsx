import { cloneDeep, compact } from 'es-toolkit'
import { useEffect, useRef } from 'react'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'

import { preventLineBreaks } from '../text/preventLineBreaks'
import { Callout } from '../ui/Callout'
import { TextButton } from '../ui/TextButton'
import { getAnswerTotal } from './answerTotals'
import { updateScoreFields } from './mockTestForm'
import type { MockTestValues, ScoreValues } from './mockTestForm'
import { formatMarks } from './scoreText'

/** Fills in the total of the answer counts. Any other score is accepted, since bonus marks occur. */
export function MarksTotal({ form }: { form: UseFormReturn<MockTestValues> }): ReactNode {
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const [score, maxScore] = useWatch({ control: form.control, name: ['score', 'maxScore'] })
  const previousCountsRef = useRef(cloneDeep(answerCounts))

  useEffect(() => {
    setScoreFields(form, updateScoreFields(form.getValues(), previousCountsRef.current))
    // The form mutates its values in place.
    previousCountsRef.current = cloneDeep(answerCounts)
  }, [answerCounts, form])

  const total = getAnswerTotal(answerCounts)
  if (!total) return null

  const offer = { score: String(total.score), maxScore: String(total.maxScore ?? maxScore) }
  const isApplied = offer.score === score && offer.maxScore === maxScore
  const sentences = [
    `These answers add up to ${formatMarks(total.marks)} ${preventLineBreaks('at +4 / −1')}.`,
    total.marks < 0 && 'Scores here start at 0.',
    total.maxScore === null && 'Check the maximum below.',
  ]
  return (
    <Callout
      message={compact(sentences).join(' ')}
      action={
        !isApplied && (
          <TextButton
            label={total.maxScore ? `Use ${offer.score}/${offer.maxScore}` : `Use ${offer.score}`}
            onPress={() => setScoreFields(form, offer)}
          />
        )
      }
    />
  )
}

function setScoreFields(form: UseFormReturn<MockTestValues>, values: ScoreValues): void {
  for (const name of ['maxScore', 'score'] as const) {
    const shouldValidate = form.getFieldState(name).invalid
    form.setValue(name, values[name], { shouldDirty: true, shouldValidate })
  }
}
