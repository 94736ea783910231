import { useState } from 'react'
import type { ReactNode } from 'react'

import { describeAnswerMismatch } from '../../mockTests/answerTotals'
import { findPreviousTest } from '../../mockTests/mockTest'
import { ScoreHeadline } from '../../mockTests/ScoreHeadline'
import { formatPercentile } from '../../mockTests/scoreText'
import { SubjectBreakdown } from '../../mockTests/SubjectBreakdown'
import { TestActions } from '../../mockTests/TestActions'
import { listReportedWeakAreas } from '../../mockTests/weakAreas'
import { useAccount, useAccountState } from '../../state/hooks'
import { deleteMockTest } from '../../state/mockTestActions'
import { selectMockTests } from '../../state/selectors'
import { formatPercent } from '../../text/formatNumber'
import { joinDetails } from '../../text/joinDetails'
import { formatDate } from '../../time/formatDate'
import { AppText } from '../../ui/AppText'
import { Button } from '../../ui/Button'
import { Callout } from '../../ui/Callout'
import { EmptyState } from '../../ui/EmptyState'
import { GlassCard } from '../../ui/GlassCard'
import { ProgressBar } from '../../ui/ProgressBar'
import { Screen } from '../../ui/Screen'
import { SectionHeader } from '../../ui/SectionHeader'
import { DeletedRecordRedirect } from './DeletedRecordRedirect'
import { MockTestEditor } from './MockTestEditor'
import { WeakAreaList } from './WeakAreaList'
import { useRouter } from '../useRouter'

export function MockTestReport({ testId }: { testId: string }): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const tests = useAccountState(selectMockTests)
  const [isEditing, setIsEditing] = useState(false)
  const test = tests.find(({ id }) => id === testId)
  if (!test) return <DeletedRecordRedirect />

  const previousTest = findPreviousTest(tests, test)
  const ratio = test.score / test.maxScore
  const mismatch = describeAnswerMismatch(test)
  const weakAreas = listReportedWeakAreas(test)
  return (
    <Screen
      title={test.name}
      onBack={router.goBack}
      actions={
        <TestActions
          onEdit={() => setIsEditing(true)}
          onDelete={() => deleteMockTest(account, test.id)}
        />
      }
      overlay={isEditing && <MockTestEditor test={test} onClose={() => setIsEditing(false)} />}
    >
      <GlassCard>
        <ScoreHeadline
          label={formatDate(test.takenOn, 'full')}
          test={test}
          previousTest={previousTest}
        />
        <ProgressBar ratio={ratio} />
        <AppText variant="detail" color="textSecondary">
          {joinDetails([
            `${formatPercent(ratio)} of the marks`,
            test.percentile !== null && `${formatPercentile(test.percentile)} percentile`,
          ])}
        </AppText>
        {previousTest && (
          <AppText variant="detail" color="textSecondary">
            Compared with {previousTest.score} of {previousTest.maxScore} in {previousTest.name}
          </AppText>
        )}
      </GlassCard>
      {mismatch && <Callout icon="information-circle-outline" message={mismatch} />}
      {test.subjects.length > 0 ? (
        <SubjectBreakdown results={test.subjects} />
      ) : (
        <EmptyState
          illustration="tasks"
          title="See where the marks went"
          message="Add your correct, incorrect and unattempted answers for each subject."
          action={<Button variant="tonal" label="Add answers" onPress={() => setIsEditing(true)} />}
        />
      )}
      {weakAreas.length > 0 && (
        <>
          <SectionHeader title="Chapters to work on" />
          <WeakAreaList areas={weakAreas} />
        </>
      )}
    </Screen>
  )
}
