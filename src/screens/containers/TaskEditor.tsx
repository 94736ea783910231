import type { ReactNode } from 'react'

import type { Task } from '../../planner/task'
import { TaskSheet } from '../../planner/TaskSheet'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { selectToday } from '../../state/selectors'
import { deleteTask, saveTask } from '../../state/taskActions'

/** Without `task`, adds a new one. */
export function TaskEditor({ task, onClose }: { task?: Task; onClose(): void }): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const id = useRecordId(task?.id)
  return (
    <TaskSheet
      task={task}
      today={today}
      onSave={(input) => saveTask(account, id, input)}
      onDelete={() => deleteTask(account, id)}
      onClose={onClose}
    />
  )
}
