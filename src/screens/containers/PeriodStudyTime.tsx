import type { ReactNode } from 'react'

import { summarizeStudyTime } from '../../analytics/studyTime'
import { StudyTimeCard } from '../../analytics/StudyTimeCard'
import { SubjectTimeCard } from '../../analytics/SubjectTimeCard'
import { useAccountState } from '../../state/hooks'
import { useStudySessions } from '../../state/queryHooks'
import { selectProfile, selectStudyMinutes, selectToday } from '../../state/selectors'
import type { DateRange } from '../../time/localDate'

export function PeriodStudyTime({ range }: { range: DateRange }): ReactNode {
  const today = useAccountState(selectToday)
  const { dailyGoalMin } = useAccountState(selectProfile)
  const studyMinutesByDate = useAccountState(selectStudyMinutes)
  const sessions = useStudySessions(range)
  const summary = summarizeStudyTime(studyMinutesByDate, sessions ?? [], range, today)
  return (
    <>
      <StudyTimeCard summary={summary} goalMinutes={dailyGoalMin} today={today} />
      {sessions && <SubjectTimeCard summary={summary} />}
    </>
  )
}
