import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { preventLineBreaks } from '../text/preventLineBreaks'
import { RADII, SPACING } from '../theme/scales'
import { getTint } from '../theme/themes'
import { useTheme } from '../theme/useTheme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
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
  const backgroundColor = getTint(useTheme(), 'accent')
  const answerCounts = useWatch({ control: form.control, name: 'answerCounts' })
  const [score, maxScore] = useWatch({ control: form.control, name: ['score', 'maxScore'] })
  const total = getAnswerTotal(answerCounts)
  if (!total) return null

  const offer = { score: String(total.score), maxScore: String(total.maxScore ?? maxScore) }
  const isApplied = offer.score === score && offer.maxScore === maxScore
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <AppText>
        These answers add up to <AppText variant="bodyStrong">{formatMarks(total.marks)}</AppText>{' '}
        {preventLineBreaks('at +4 / −1.')}
      </AppText>
      {total.marks < 0 && <AppText variant="detail">Scores here start at 0.</AppText>}
      {total.maxScore === null && (
        <AppText variant="detail">Add Unattempted, and we can work out the maximum too.</AppText>
      )}
      {!isApplied && (
        <Button
          variant="tonal"
          size="small"
          label={total.maxScore ? `Use ${offer.score}/${offer.maxScore}` : `Use ${offer.score}`}
          onPress={() => {
            onApply(offer)
            if (total.maxScore === null) form.setFocus('maxScore')
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.medium },
})
