import type { ReactNode } from 'react'

import { SUBJECT_NAMES } from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { formatCount } from '../text/formatNumber'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { ProgressRing } from '../ui/ProgressRing'
import type { Completion } from './completion'

export function SubjectSummaryCard({
  subjectId,
  completion,
}: {
  subjectId: SubjectId
  completion: Completion
}): ReactNode {
  const { completedCount, totalCount, ratio, remainingMinutes } = completion
  const remainingHours = formatCount(Math.ceil(remainingMinutes / 60), 'hour')
  return (
    <ListCard>
      <ListRow
        leading={
          <ProgressRing
            label={SUBJECT_NAMES[subjectId]}
            ratio={ratio}
            size={56}
            color={subjectId}
          />
        }
        title={`${completedCount} of ${totalCount} topics`}
        isEmphasized
        detail={
          remainingMinutes > 0 ? `About ${remainingHours} of study left` : 'Every topic is covered'
        }
      />
    </ListCard>
  )
}
