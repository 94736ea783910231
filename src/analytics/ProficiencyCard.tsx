import { useState } from 'react'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RECENT_TEST_COUNT } from '../mockTests/mockTest'
import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatPercent } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { SPACING } from '../theme/scales'
import { AppText } from '../ui/AppText'
import { Callout } from '../ui/Callout'
import { CardHeader } from '../ui/CardHeader'
import { GlassCard } from '../ui/GlassCard'
import { MeterRow } from '../ui/MeterRow'
import { TextButton } from '../ui/TextButton'
import { DAYS_PER_PERIOD } from './period'
import { PROFICIENCY_WEIGHTS } from './proficiency'
import type { Proficiency } from './proficiency'

const EXPLANATION =
  `${formatPercent(PROFICIENCY_WEIGHTS.completion)} comes from topics completed, ` +
  `${formatPercent(PROFICIENCY_WEIGHTS.adherence)} from revising on time (last ${DAYS_PER_PERIOD.month} days) ` +
  `and ${formatPercent(PROFICIENCY_WEIGHTS.accuracy)} from accuracy (last ${RECENT_TEST_COUNT} tests). ` +
  'Only scheduled revisions, done by their date, count as on time.'

export function ProficiencyCard({ proficiencies }: { proficiencies: Proficiency[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <GlassCard>
      <CardHeader
        title="Proficiency"
        action={
          <TextButton
            label={isExpanded ? 'Hide breakdown' : 'Show breakdown'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {proficiencies.map((proficiency) => (
        <View key={proficiency.subjectId} style={isExpanded && styles.expandedRow}>
          <MeterRow
            label={SUBJECT_NAMES[proficiency.subjectId]}
            ratio={proficiency.score}
            tone={proficiency.subjectId}
          />
          {isExpanded && (
            <AppText variant="detail" color="textSecondary">
              {describeParts(proficiency)}
            </AppText>
          )}
        </View>
      ))}
      {isExpanded && <Callout message={EXPLANATION} />}
    </GlassCard>
  )
}

function describeParts({ completion, adherence, accuracy }: Proficiency): string {
  return joinDetails([
    `${formatPercent(completion)} completed`,
    adherence === null ? 'no scheduled revisions, so 0%' : `${formatPercent(adherence)} on time`,
    accuracy === null ? 'no recent test answers, so 0%' : `${formatPercent(accuracy)} accuracy`,
  ])
}

const styles = StyleSheet.create({
  expandedRow: { marginBottom: SPACING.sm },
})
