import { capitalize } from 'es-toolkit'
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

const LOSS_KINDS = ['incorrect', 'unattempted'] as const

export function SubjectBreakdown({ results }: { results: SubjectResult[] }): ReactNode {
  const lostMarks = getLostMarks(results)
  return (
    <>
      <SectionHeader title="Marks lost" />
      <Columns>
        {LOSS_KINDS.map((kind) => (
          <GlassCard key={kind}>
            <Figure label={capitalize(kind)} value={String(lostMarks[kind])} unit="marks" />
            <AppText variant="detail" color="textSecondary">
              {LOST_MARKS_PER_QUESTION[kind]} for each question
            </AppText>
          </GlassCard>
        ))}
      </Columns>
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
