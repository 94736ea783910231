import type { ReactNode } from 'react'

import type { Task } from '../../planner/task'
import { TaskSheet } from '../../planner/TaskSheet'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { selectProfile, selectToday } from '../../state/selectors'
import { deleteTask, saveTask } from '../../state/taskActions'
import type { Topic } from '../../syllabus/syllabus'
import { useRouter } from '../useRouter'

/** Without `task`, adds a new one. */
export function TaskEditor({ task, onClose }: { task?: Task; onClose(): void }): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const { dayStartTime } = useAccountState(selectProfile)
  const id = useRecordId(task?.id)

  function openTopic(topic: Topic): void {
    onClose()
    router.openTopic(topic)
  }

  return (
    <TaskSheet
      task={task}
      today={today}
      now={account.services.clock.now()}
      dayStartTime={dayStartTime}
      onSave={(input) => saveTask(account, id, input)}
      onDelete={() => deleteTask(account, id)}
      onOpenTopic={openTopic}
      onClose={onClose}
    />
  )
}
