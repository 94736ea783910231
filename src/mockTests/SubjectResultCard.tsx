import type { ReactNode } from 'react'

import type { SubjectResult } from '../api/types'
import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatPercent } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { AppText } from '../ui/AppText'
import { DotLabel } from '../ui/DotLabel'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'
import { getAccuracy, getMarksRatio, sumAvailableMarks, sumMarks } from './mockTest'
import { formatMarks } from './scoreText'

export function SubjectResultCard({ result }: { result: SubjectResult }): ReactNode {
  const { subjectId, correct, incorrect, unattempted } = result
  // Without the unattempted count, the subject's maximum is unknown.
  const isComplete = unattempted !== null
  const accuracy = getAccuracy([result])
  return (
    <GlassCard>
      <Row justify="space-between" canWrap>
        <DotLabel
          variant="rowTitle"
          color="text"
          tone={subjectId}
          label={SUBJECT_NAMES[subjectId]}
        />
        <AppText variant="heading">
          {formatMarks(sumMarks([result]))}
          <AppText variant="detail" color="textSecondary">
            {isComplete ? ` of ${sumAvailableMarks([result])} marks` : ' marks'}
          </AppText>
        </AppText>
      </Row>
      {isComplete && <ProgressBar ratio={getMarksRatio(result)} tone={subjectId} />}
      <Row justify="space-between" canWrap>
        <AppText variant="detail" color="textSecondary">
          {joinDetails([
            `${correct} correct`,
            `${incorrect} incorrect`,
            isComplete && `${unattempted} unattempted`,
          ])}
        </AppText>
        {accuracy !== null && <AppText variant="label">{formatPercent(accuracy)} accuracy</AppText>}
      </Row>
    </GlassCard>
  )
}
