import { useState } from 'react'
import type { ReactNode } from 'react'

import type { Task } from '../planner/task'
import { getDayWorkload } from '../planner/taskSections'
import { WorkloadCard } from '../planner/WorkloadCard'
import { useAccount, useAccountState } from '../state/hooks'
import { selectProfile, selectTaskSections, selectTodayTasks } from '../state/selectors'
import { EmptyState } from '../ui/EmptyState'
import { FloatingButton } from '../ui/FloatingButton'
import { ListScreen } from '../ui/ListScreen'
import { SectionHeader } from '../ui/SectionHeader'
import { SuggestionStrip } from './containers/SuggestionStrip'
import { SyncBadge } from './containers/SyncBadge'
import { TaskEditor } from './containers/TaskEditor'
import { TaskList } from './containers/TaskList'

export function PlannerScreen(): ReactNode {
  const { jobs } = useAccount()
  const { dailyGoalMin } = useAccountState(selectProfile)
  const todayTasks = useAccountState(selectTodayTasks)
  const sections = useAccountState(selectTaskSections)
  const [editedTask, setEditedTask] = useState<Task | null>(null)
  const [isAdding, setIsAdding] = useState(false)

  return (
    <ListScreen
      icon="calendar-outline"
      title="Planner"
      actions={<SyncBadge />}
      items={sections}
      getKey={(section) => section.title}
      renderItem={({ title, tasks }) => (
        <>
          <SectionHeader title={title} />
          <TaskList tasks={tasks} onEdit={setEditedTask} />
        </>
      )}
      onRefresh={jobs.sync.runNow}
      overlay={
        <>
          <FloatingButton label="Add task" onPress={() => setIsAdding(true)} />
          {isAdding && <TaskEditor onClose={() => setIsAdding(false)} />}
          {editedTask && <TaskEditor task={editedTask} onClose={() => setEditedTask(null)} />}
        </>
      }
    >
      {todayTasks.length > 0 && (
        <WorkloadCard workload={getDayWorkload(todayTasks)} goalMinutes={dailyGoalMin} />
      )}
      <SuggestionStrip />
      {sections.length === 0 && (
        <EmptyState
          illustration="tasks"
          title="No tasks — add one or take a suggestion"
          message="Keep your day in one list."
        />
      )}
    </ListScreen>
  )
}
