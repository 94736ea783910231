import { useEffect, useRef } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'

import type { MockTestValues } from './mockTestForm'
import { resolveScoreValues, toEnteredValues } from './scoreAutofill'
import type { ScoreValues } from './scoreAutofill'

interface ScoreAutofill {
  enterScore(score: string): void
  enterMaxScore(maxScore: string): void
  enterValues(values: ScoreValues): void
}

/** Fills the score fields when an answer count changes, and never replaces an entered value. */
export function useScoreAutofill(form: UseFormReturn<MockTestValues>): ScoreAutofill {
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const enteredRef = useRef(toEnteredValues(form.getValues()))

  useEffect(() => {
    setScoreValues(form, resolveScoreValues(enteredRef.current, answerCounts))
  }, [answerCounts, form])

  return {
    enterScore(score) {
      enteredRef.current.score = score
      // A cleared score stays blank until a count changes, so that it can be retyped.
      setScoreValues(form, { ...resolveScoreValues(enteredRef.current, answerCounts), score })
    },
    enterMaxScore(maxScore) {
      enteredRef.current.maxScore = maxScore
    },
    enterValues(values) {
      setScoreValues(form, values)
      enteredRef.current.score = values.score
      if (enteredRef.current.maxScore !== '') enteredRef.current.maxScore = values.maxScore
    },
  }
}

function setScoreValues(form: UseFormReturn<MockTestValues>, values: ScoreValues): void {
  for (const name of ['maxScore', 'score'] as const) {
    const shouldValidate = form.getFieldState(name).invalid
    form.setValue(name, values[name], { shouldDirty: true, shouldValidate })
  }
}
