import { useMemo, useState } from 'react'
import type { ReactNode } from 'react'

import { BacklogCard } from '../examPlan/BacklogCard'
import { BacklogSheet } from '../examPlan/BacklogSheet'
import { DueStatus } from '../examPlan/DueStatus'
import { ForecastCard } from '../examPlan/ForecastCard'
import { RevisionGroupCard } from '../examPlan/RevisionGroupCard'
import { listRevisionGroups } from '../examPlan/revisionGroups'
import { describeDelay } from '../progress/topicLabels'
import type { RevisionHandlers } from '../revisions/RevisionRow'
import { useAccount, useAccountState } from '../state/hooks'
import { completeRevisions, rescheduleBacklog, snoozeRevision } from '../state/revisionActions'
import { selectDailyPlan, selectIntervals, selectPlanInput } from '../state/selectors'
import type { Topic } from '../syllabus/syllabus'
import { AppText } from '../ui/AppText'
import { playLightHaptic } from '../ui/haptics'
import { IconButton } from '../ui/IconButton'
import { ListScreen } from '../ui/ListScreen'
import { SectionHeader } from '../ui/SectionHeader'
import { NextTests } from './containers/NextTests'
import { ReminderPermission } from './containers/ReminderPermission'
import { RevisionDetails } from './containers/RevisionDetails'
import { SyncBadge } from './containers/SyncBadge'
import { useRouter } from './useRouter'

export function RevisionsScreen(): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const input = useAccountState(selectPlanInput)
  const plan = useAccountState(selectDailyPlan)
  const intervals = useAccountState(selectIntervals)
  const [selectedTopic, setSelectedTopic] = useState<Topic | null>(null)
  const [isBacklogOpen, setIsBacklogOpen] = useState(false)
  const groups = listRevisionGroups(plan, input.today)
  const handlers = useMemo(
    (): RevisionHandlers => ({
      onOpen: setSelectedTopic,
      onSnooze: (topic) => snoozeRevision(account, topic),
      onComplete(topics) {
        playLightHaptic()
        void completeRevisions(account, topics)
      },
    }),
    [account],
  )

  return (
    <ListScreen
      icon="repeat"
      title="Revisions"
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon="options-outline"
            label="Revision intervals"
            onPress={() => router.openPremiumScreen('Intervals')}
          />
        </>
      }
      items={groups}
      getKey={(group) => group.key}
      renderItem={(group, index) => (
        <>
          {group.sectionTitle !== groups[index - 1]?.sectionTitle && (
            <SectionHeader
              title={group.sectionTitle}
              action={
                group.dueOn &&
                group.dueOn < input.today && (
                  <AppText variant="labelStrong" color="danger">
                    {describeDelay(group.dueOn, input.today)}
                  </AppText>
                )
              }
            />
          )}
          <RevisionGroupCard
            group={group}
            today={input.today}
            intervalCount={intervals.length}
            handlers={handlers}
          />
        </>
      )}
      onRefresh={account.jobs.sync.runNow}
      overlay={
        <>
          {selectedTopic && (
            <RevisionDetails topic={selectedTopic} onClose={() => setSelectedTopic(null)} />
          )}
          {isBacklogOpen && (
            <BacklogSheet
              input={input}
              onConfirm={() => rescheduleBacklog(account)}
              onClose={() => setIsBacklogOpen(false)}
            />
          )}
        </>
      }
    >
      {plan.hasBacklog && <BacklogCard plan={plan} onOpen={() => setIsBacklogOpen(true)} />}
      {!plan.hasBacklog && input.completedTopics.length > 0 && (
        <ForecastCard
          input={input}
          plan={plan}
          onOpenExamPlan={() => router.navigate('ExamPlan')}
        />
      )}
      <ReminderPermission />
      {plan.dueRevisions.length === 0 && (
        <DueStatus
          input={input}
          plan={plan}
          onOpenSyllabus={() => router.openTab({ screen: 'Syllabus' })}
        />
      )}
      <NextTests isHidden={plan.remainingCount > 0} />
    </ListScreen>
  )
}
