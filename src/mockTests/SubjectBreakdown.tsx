import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { SubjectResult } from '../api/types'
import { AppText } from '../ui/AppText'
import { Columns } from '../ui/Columns'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { SectionHeader } from '../ui/SectionHeader'
import { getLostMarks, LOST_MARKS_PER_QUESTION } from './mockTest'
import { SubjectResultCard } from './SubjectResultCard'

export function SubjectBreakdown({ results }: { results: SubjectResult[] }): ReactNode {
  const { incorrect, unattempted } = getLostMarks(results)
  const isUnattemptedUnknown = results.every((result) => result.unattempted === null)
  return (
    <>
      <SectionHeader title="Marks lost" />
      <Columns>
        <GlassCard style={styles.card}>
          <Figure label="Incorrect" value={String(incorrect)} unit="marks" />
          <AppText variant="detail" color="textSecondary">
            {LOST_MARKS_PER_QUESTION.incorrect} per question, with the negative mark
          </AppText>
        </GlassCard>
        <GlassCard style={styles.card}>
          <Figure
            label="Unattempted"
            value={isUnattemptedUnknown ? '—' : String(unattempted)}
            unit={isUnattemptedUnknown ? '' : 'marks'}
          />
          <AppText variant="detail" color="textSecondary">
            {isUnattemptedUnknown
              ? 'Not entered'
              : `${LOST_MARKS_PER_QUESTION.unattempted} per question`}
          </AppText>
        </GlassCard>
      </Columns>
      <SectionHeader title="By subject" />
      {results.map((result) => (
        <SubjectResultCard key={result.subjectId} result={result} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
})
