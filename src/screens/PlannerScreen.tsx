import { useState } from 'react'
import type { ReactNode } from 'react'

import { isOverdue } from '../planner/task'
import type { Task } from '../planner/task'
import { getDayWorkload } from '../planner/taskSections'
import { WorkloadCard } from '../planner/WorkloadCard'
import { useAccount, useAccountState } from '../state/hooks'
import {
  selectProfile,
  selectTaskSections,
  selectToday,
  selectTodayTasks,
} from '../state/selectors'
import { rescheduleOverdueTasks } from '../state/taskActions'
import { EmptyState } from '../ui/EmptyState'
import { FloatingButton } from '../ui/FloatingButton'
import { ListScreen } from '../ui/ListScreen'
import { SectionHeader } from '../ui/SectionHeader'
import { TextButton } from '../ui/TextButton'
import { SuggestionStrip } from './containers/SuggestionStrip'
import { SyncBadge } from './containers/SyncBadge'
import { TaskEditor } from './containers/TaskEditor'
import { TaskList } from './containers/TaskList'

export function PlannerScreen(): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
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
          <SectionHeader
            title={title}
            action={
              tasks.some((task) => isOverdue(task, today)) && (
                <TextButton label="Move to today" onPress={() => rescheduleOverdueTasks(account)} />
              )
            }
          />
          <TaskList tasks={tasks} onEdit={setEditedTask} />
        </>
      )}
      onRefresh={account.jobs.sync.runNow}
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
      <SuggestionStrip key={today} />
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
