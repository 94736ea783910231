import type { ReactNode } from 'react'

import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatCompactDuration } from '../text/duration'
import { Callout } from '../ui/Callout'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { MeterRow } from '../ui/MeterRow'
import type { StudyTimeSummary } from './studyTime'

export function SubjectTimeCard({ summary }: { summary: StudyTimeSummary }): ReactNode {
  const { totalMinutes, subjects, unassignedMinutes } = summary
  if (totalMinutes === 0) return null
  if (unassignedMinutes === totalMinutes) {
    return <Callout icon="bulb-outline" message="Time a topic to see your hours by subject." />
  }
  return (
    <GlassCard>
      <Figure label="Time by subject" value={formatCompactDuration(totalMinutes)} unit="in all" />
      {subjects.map(({ subjectId, minutes }) => (
        <MeterRow
          key={subjectId}
          label={SUBJECT_NAMES[subjectId]}
          tone={subjectId}
          ratio={minutes / totalMinutes}
          value={formatCompactDuration(minutes)}
        />
      ))}
      {unassignedMinutes > 0 && (
        <MeterRow
          label="General"
          tone="placeholder"
          ratio={unassignedMinutes / totalMinutes}
          value={formatCompactDuration(unassignedMinutes)}
        />
      )}
    </GlassCard>
  )
}
