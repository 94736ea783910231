import { useState } from 'react'
import type { ReactNode } from 'react'

import { CountdownCard } from '../../home/CountdownCard'
import { GettingStartedCard } from '../../home/GettingStartedCard'
import { RevisionSummaryCard } from '../../home/RevisionSummaryCard'
import { SubjectRings } from '../../home/SubjectRings'
import { useAccountState } from '../../state/hooks'
import {
  selectDailyPlan,
  selectOverallCompletion,
  selectPace,
  selectPlanInput,
  selectProgress,
} from '../../state/selectors'
import { useRouter } from '../useRouter'
import { SettingEditor } from './SettingEditor'

export function ExamOverview(): ReactNode {
  const router = useRouter()
  const { today, examDate } = useAccountState(selectPlanInput)
  const progressByTopicId = useAccountState(selectProgress)
  const completion = useAccountState(selectOverallCompletion)
  const pace = useAccountState(selectPace)
  const plan = useAccountState(selectDailyPlan)
  const [isEditingDate, setIsEditingDate] = useState(false)
  const openSyllabus = (): void => router.openTab({ screen: 'Syllabus' })

  return (
    <>
      <CountdownCard
        today={today}
        examDate={examDate}
        completionRatio={completion.ratio}
        pace={pace}
        onOpenExamPlan={() => router.navigate('ExamPlan')}
        onOpenSyllabus={openSyllabus}
        onChangeExamDate={() => setIsEditingDate(true)}
      />
      <SubjectRings
        progressByTopicId={progressByTopicId}
        onOpenSubject={(subjectId) => router.openTab({ screen: 'Syllabus', params: { subjectId } })}
      />
      {completion.completedCount === 0 && (
        <GettingStartedCard
          onOpenSyllabus={openSyllabus}
          onOpenPriorStudy={() => router.navigate('PriorStudy')}
        />
      )}
      <RevisionSummaryCard plan={plan} onOpen={() => router.openTab({ screen: 'Revisions' })} />
      {isEditingDate && <SettingEditor name="examDate" onClose={() => setIsEditingDate(false)} />}
    </>
  )
}
