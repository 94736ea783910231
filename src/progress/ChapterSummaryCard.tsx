import type { ReactNode } from 'react'

import { describeQuestionFrequency } from '../syllabus/questionFrequency'
import { SUBJECT_NAMES } from '../syllabus/syllabus'
import type { Chapter } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { joinDetails } from '../text/joinDetails'
import { AppText } from '../ui/AppText'
import { DotLabel } from '../ui/DotLabel'
import { Figure } from '../ui/Figure'
import { GlassCard } from '../ui/GlassCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Row } from '../ui/Row'
import type { Completion } from './completion'

export function ChapterSummaryCard({
  chapter,
  completion,
}: {
  chapter: Chapter
  completion: Completion
}): ReactNode {
  const { subjectId, classLevel, ncertChapterNumber } = chapter
  const { completedCount, totalCount, ratio, remainingMinutes } = completion
  const location = joinDetails([
    SUBJECT_NAMES[subjectId],
    `Class ${classLevel}`,
    ncertChapterNumber !== null && `Chapter ${ncertChapterNumber}`,
  ])
  return (
    <GlassCard>
      <DotLabel tone={subjectId} label={location} />
      <Row justify="space-between" align="baseline" canWrap>
        <Figure value={`${completedCount} of ${totalCount}`} unit="topics" />
        <AppText variant="detail" color="textSecondary">
          {remainingMinutes > 0 ? `${formatDuration(remainingMinutes)} left` : 'All covered'}
        </AppText>
      </Row>
      <ProgressBar ratio={ratio} tone={subjectId} />
      <AppText variant="detail" color="textSecondary">
        {describeQuestionFrequency(chapter)} in recent years
      </AppText>
    </GlassCard>
  )
}
