import { useState } from 'react'
import type { ReactNode } from 'react'

import type { Task } from '../../planner/task'
import { limitTasks } from '../../planner/taskSections'
import { useAccountState } from '../../state/hooks'
import { selectTodayTasks } from '../../state/selectors'
import { IconTile } from '../../ui/IconTile'
import { ListCard } from '../../ui/ListCard'
import { ListRow } from '../../ui/ListRow'
import { SectionHeader } from '../../ui/SectionHeader'
import { TextButton } from '../../ui/TextButton'
import { useRouter } from '../useRouter'
import { TaskEditor } from './TaskEditor'
import { TaskList } from './TaskList'

const MAX_TASK_COUNT = 4

export function TodayTasks(): ReactNode {
  const router = useRouter()
  const tasks = useAccountState(selectTodayTasks)
  const [editedTask, setEditedTask] = useState<Task | null>(null)
  const openPlanner = (): void => router.openTab({ screen: 'Planner' })

  return (
    <>
      <SectionHeader
        title="Today’s tasks"
        action={
          <TextButton
            label={tasks.length > MAX_TASK_COUNT ? `See all ${tasks.length} tasks` : 'Open planner'}
            onPress={openPlanner}
          />
        }
      />
      {tasks.length > 0 ? (
        <TaskList tasks={limitTasks(tasks, MAX_TASK_COUNT)} onEdit={setEditedTask} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title="Plan your day"
            detail="Add a task or take a suggestion"
            hasChevron
            onPress={openPlanner}
          />
        </ListCard>
      )}
      {editedTask && <TaskEditor task={editedTask} onClose={() => setEditedTask(null)} />}
    </>
  )
}
