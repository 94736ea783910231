import { useCallback, useState } from 'react'
import type { ReactNode } from 'react'

import type { Task } from '../../planner/task'
import { TaskRow } from '../../planner/TaskRow'
import { awaitsTopicCompletion } from '../../planner/topicTasks'
import { useAccount, useAccountState } from '../../state/hooks'
import { selectProgress, selectTimer, selectToday } from '../../state/selectors'
import { startTimer } from '../../state/studyActions'
import { deleteTask, setTaskDone } from '../../state/taskActions'
import { completeTopics } from '../../state/topicActions'
import type { Topic } from '../../syllabus/syllabus'
import { ListCard } from '../../ui/ListCard'
import { ListRow } from '../../ui/ListRow'

const TASKS_PER_PAGE = 20

export function TaskList({
  tasks,
  onEdit,
}: {
  tasks: Task[]
  onEdit(task: Task): void
}): ReactNode {
  const account = useAccount()
  const today = useAccountState(selectToday)
  const timerTopicId = useAccountState(selectTimer)?.topicId
  const progressByTopicId = useAccountState(selectProgress)
  const [visibleCount, setVisibleCount] = useState(TASKS_PER_PAGE)
  const handleSetDone = useCallback(
    (id: string, isDone: boolean) => setTaskDone(account, id, isDone),
    [account],
  )
  const handleDelete = useCallback((id: string) => deleteTask(account, id), [account])
  const handleStartTimer = useCallback((topicId: string) => startTimer(account, topicId), [account])
  const handleCompleteTopic = useCallback(
    (topic: Topic) => completeTopics(account, [topic]),
    [account],
  )
  return (
    <ListCard>
      {tasks.slice(0, visibleCount).map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          today={today}
          onStartTimer={task.topicId === timerTopicId ? undefined : handleStartTimer}
          onCompleteTopic={
            awaitsTopicCompletion(task, progressByTopicId) ? handleCompleteTopic : undefined
          }
          onSetDone={handleSetDone}
          onDelete={handleDelete}
          onEdit={onEdit}
        />
      ))}
      {tasks.length > visibleCount && (
        <ListRow
          title="Show more tasks"
          titleColor="accent"
          onPress={() => setVisibleCount(visibleCount + TASKS_PER_PAGE)}
        />
      )}
    </ListCard>
  )
}
