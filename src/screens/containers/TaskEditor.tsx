import type { ReactNode } from 'react'

import type { Task } from '../../planner/task'
import { TaskSheet } from '../../planner/TaskSheet'
import { describeTaskReminder } from '../../reminders/taskReminder'
import { useAccount, useAccountState, useRecordId } from '../../state/hooks'
import { selectProfile, selectToday } from '../../state/selectors'
import { deleteTask, saveTask } from '../../state/taskActions'
import type { Topic } from '../../syllabus/syllabus'
import type { Timestamp } from '../../time/localDate'
import { useRouter } from '../useRouter'

/** Without `task`, adds a new one. */
export function TaskEditor({ task, onClose }: { task?: Task; onClose(): void }): ReactNode {
  const account = useAccount()
  const router = useRouter()
  const today = useAccountState(selectToday)
  const { dayStartTime } = useAccountState(selectProfile)
  const permission = useAccountState((state) => state.notificationPermission)
  const id = useRecordId(task?.id)

  function getReminderHint(dueAt: Timestamp): string | undefined {
    if (task?.status === 'done') return undefined
    if (permission !== 'granted') return 'Reminders are off. You can turn them on in Settings.'
    return describeTaskReminder(dueAt, account.services.clock.now())
  }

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
      getReminderHint={getReminderHint}
      onSave={(input) => saveTask(account, id, input)}
      onDelete={() => deleteTask(account, id)}
      onOpenTopic={openTopic}
      onClose={onClose}
    />
  )
}
