import type { ReactNode } from 'react'

import type { SubjectResult } from '../api/types'
import { SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatPercent } from '../text/formatNumber'
import { AppText } from '../ui/AppText'
import { Columns } from '../ui/Columns'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'
import { SectionHeader } from '../ui/SectionHeader'
import {
  getAccuracy,
  getLostMarks,
  getMarksRatio,
  LOST_MARKS_PER_QUESTION,
  sumAvailableMarks,
  sumMarks,
} from './mockTest'

export function SubjectBreakdown({ results }: { results: SubjectResult[] }): ReactNode {
  const { incorrect, unattempted } = getLostMarks(results)
  return (
    <>
      <SectionHeader title="Marks lost" />
      <Columns>
        <GlassCard>
          <Figure label="Incorrect" value={String(incorrect)} unit="marks" />
        </GlassCard>
        <GlassCard>
          <Figure label="Unattempted" value={String(unattempted)} unit="marks" />
        </GlassCard>
      </Columns>
      <AppText variant="detail" color="textSecondary" isCentered>
        An incorrect answer costs {LOST_MARKS_PER_QUESTION.incorrect} marks, and an unattempted
        question {LOST_MARKS_PER_QUESTION.unattempted}.
      </AppText>
      <SectionHeader title="By subject" />
      {results.map(renderResult)}
    </>
  )
}

function renderResult(result: SubjectResult): ReactNode {
  const { subjectId, correct, incorrect, unattempted } = result
  const accuracy = getAccuracy([result])
  return (
    <GlassCard key={subjectId}>
      <Row justify="space-between" canWrap>
        <AppText variant="rowTitle">{SUBJECT_NAMES[subjectId]}</AppText>
        <AppText variant="heading">
          {sumMarks([result])}
          <AppText
            variant="detail"
            color="textSecondary"
          >{` of ${sumAvailableMarks([result])} marks`}</AppText>
        </AppText>
      </Row>
      <ProgressBar ratio={getMarksRatio(result)} tone={subjectId} />
      <Row justify="space-between" canWrap>
        <AppText variant="detail" color="textSecondary">
          {correct} correct · {incorrect} incorrect · {unattempted} unattempted
        </AppText>
        {accuracy !== null && <AppText variant="label">{formatPercent(accuracy)} accuracy</AppText>}
      </Row>
    </GlassCard>
  )
}
