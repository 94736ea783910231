import { useState } from 'react'
import type { ReactNode } from 'react'

import { CoverageCard } from '../examPlan/CoverageCard'
import { findRoundShortfall, getFinalRoundStartDate } from '../examPlan/finalRound'
import { PaceCard } from '../examPlan/PaceCard'
import { PaceFigures } from '../examPlan/PaceFigures'
import { ShortfallCard } from '../examPlan/ShortfallCard'
import { GettingStartedCard } from '../home/GettingStartedCard'
import { PriorStudyRow } from '../home/PriorStudyRow'
import { useAccount, useAccountState } from '../state/hooks'
import { saveSetting } from '../state/profileActions'
import { selectPace, selectPlanInput } from '../state/selectors'
import { formatRelativeDate } from '../time/formatDate'
import { Button } from '../ui/Button'
import { Callout } from '../ui/Callout'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { IconTile } from '../ui/IconTile'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Screen } from '../ui/Screen'
import { SettingEditor } from './containers/SettingEditor'
import type { EditableSetting } from './containers/SettingEditor'
import { UpcomingTestsSection } from './containers/UpcomingTestsSection'
import { useRouter } from './useRouter'

export function ExamPlanScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const input = useAccountState(selectPlanInput)
  const pace = useAccountState(selectPace)
  const [editedSetting, setEditedSetting] = useState<EditableSetting | null>(null)
  const { today, examDate, completedTopics } = input
  const finalRoundStartDate = getFinalRoundStartDate(examDate)
  const shortfall = findRoundShortfall(input)
  const openPriorStudy = (): void => router.navigate('PriorStudy')

  return (
    <Screen
      title="Exam plan"
      onBack={router.goBack}
      actions={
        <IconButton
          icon="options-outline"
          label="Daily revision limit"
          onPress={() => setEditedSetting('dailyRevisionLimitMin')}
        />
      }
      overlay={
        editedSetting && (
          <SettingEditor name={editedSetting} onClose={() => setEditedSetting(null)} />
        )
      }
    >
      {pace.status === 'exam_reached' ? (
        <EmptyState
          illustration="calendar"
          title={
            today === examDate
              ? 'It’s exam day. All the best!'
              : 'Exam day passed — update\u00A0date'
          }
          message="Your progress stays. A new date gives you a new plan at once."
          action={
            <Button
              icon="calendar-outline"
              label="Pick a new date"
              onPress={() => setEditedSetting('examDate')}
            />
          }
        />
      ) : (
        <PaceCard pace={pace} input={input} />
      )}
      {'targetDate' in pace && <PaceFigures pace={pace} input={input} />}
      {pace.status === 'partial' && (
        <Callout icon="bulb-outline" message="Every topic you finish earns marks." />
      )}
      {pace.status === 'partial' && completedTopics.length > 0 && (
        <ListCard>
          <PriorStudyRow onPress={openPriorStudy} />
        </ListCard>
      )}
      {completedTopics.length > 0 ? (
        <CoverageCard input={input} hasShortfall={shortfall !== null} />
      ) : (
        <GettingStartedCard
          onOpenSyllabus={() => router.openTab({ screen: 'Syllabus' })}
          onOpenPriorStudy={openPriorStudy}
        />
      )}
      {shortfall && (
        <ShortfallCard
          shortfall={shortfall}
          onChangeLimit={(value) => saveSetting(account, { name: 'dailyRevisionLimitMin', value })}
        />
      )}
      <UpcomingTestsSection />
      {today < finalRoundStartDate && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="flag-outline" />}
            title="Final round starts"
            detail={`${formatRelativeDate(finalRoundStartDate, today)} · revise finished topics`}
          />
        </ListCard>
      )}
    </Screen>
  )
}
