import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'

import { preventLineBreaks } from '../text/preventLineBreaks'
import { Callout } from '../ui/Callout'
import { TextButton } from '../ui/TextButton'
import { getAnswerTotal } from './answerTotals'
import type { MockTestValues } from './mockTestForm'
import type { ScoreValues } from './scoreAutofill'
import { formatMarks } from './scoreText'

interface MarksTotalProps {
  form: UseFormReturn<MockTestValues>
  onApply(values: ScoreValues): void
}

/** Offers the total of the answer counts. Any other score is accepted, since bonus marks occur. */
export function MarksTotal({ form, onApply }: MarksTotalProps): ReactNode {
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const [score, maxScore] = useWatch({ control: form.control, name: ['score', 'maxScore'] })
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
            onPress={() => {
              onApply(offer)
              if (total.maxScore === null) form.setFocus('maxScore')
            }}
          />
        )
      }
    />
  )
}
