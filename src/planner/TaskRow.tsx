import { memo } from 'react'
import type { ReactNode } from 'react'

import { describeDelay } from '../progress/topicLabels'
import { findTopic } from '../syllabus/syllabus'
import { joinDetails } from '../text/joinDetails'
import { preventLineBreaks } from '../text/preventLineBreaks'
import { formatTime } from '../time/formatDate'
import { addDays, toLocalTime } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Checkbox } from '../ui/Checkbox'
import { DotLabel } from '../ui/DotLabel'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import type { SwipeAction } from '../ui/SwipeActionPanel'
import { SwipeRow } from '../ui/SwipeRow'
import type { Task } from './task'

interface TaskRowProps {
  task: Task
  today: LocalDate
  /** Adds a timer button to an open task that has a topic. */
  onStartTimer?(topicId: string): void
  onSetDone(taskId: string, isDone: boolean): void
  onDelete(taskId: string): void
  onEdit(task: Task): void
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  onStartTimer,
  onSetDone,
  onDelete,
  onEdit,
}: TaskRowProps): ReactNode {
  const isDone = task.status === 'done'
  const isUrgent = !isDone && task.priority === 'high'
  const topic = findTopic(task.topicId)
  const delay = isDone ? null : describeTaskDelay(task, today)
  const detail = describeTask(task, today)
  const label = delay ? (
    <>
      <AppText variant="detail" color="danger">
        {delay}
      </AppText>
      {detail && ` · ${detail}`}
    </>
  ) : (
    detail
  )
  const toggleAction: SwipeAction = {
    label: isDone ? 'Reopen' : 'Complete',
    icon: isDone ? 'arrow-undo-outline' : 'checkmark',
    tone: 'accent',
    onTrigger: () => onSetDone(task.id, !isDone),
  }
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash-outline',
    tone: 'danger',
    onTrigger: () => onDelete(task.id),
  }

  return (
    <SwipeRow leftAction={toggleAction} rightAction={deleteAction}>
      <ListRow
        title={task.title}
        titleColor={isDone ? 'textSecondary' : 'text'}
        isStruckThrough={isDone}
        detail={
          (label !== '' || isUrgent) && (
            <Row canWrap>
              {label !== '' && <DotLabel variant="detail" tone={topic?.subjectId} label={label} />}
              {isUrgent && <Pill tone="danger" label="High" />}
            </Row>
          )
        }
        leadingControl={
          <Checkbox label={task.title} isChecked={isDone} onChange={toggleAction.onTrigger} />
        }
        trailingControl={
          topic &&
          onStartTimer &&
          !isDone && (
            <IconButton
              icon="play-circle-outline"
              color="accent"
              label={`Start timer: ${task.title}`}
              onPress={() => onStartTimer(topic.id)}
            />
          )
        }
        accessibilityActions={[
          { name: 'toggle', label: toggleAction.label },
          { name: 'delete', label: deleteAction.label },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'toggle') toggleAction.onTrigger()
          if (nativeEvent.actionName === 'delete') deleteAction.onTrigger()
        }}
        onPress={() => onEdit(task)}
      />
    </SwipeRow>
  )
})

function describeTask(
  { title, topicId, dueOn, dueTime, estMinutes, priority, doneAt }: Task,
  today: LocalDate,
): string {
  const estimate = estMinutes !== null && preventLineBreaks(`${estMinutes} min`)
  if (doneAt !== null) return joinDetails([`Done at ${formatTime(toLocalTime(doneAt))}`, estimate])

  const topicTitle = findTopic(topicId)?.title
  return joinDetails([
    dueTime && dueOn !== null && dueOn >= today && formatTime(dueTime),
    estimate,
    priority === 'low' && 'Low priority',
    topicTitle && !title.includes(topicTitle) && topicTitle,
  ])
}

function describeTaskDelay({ dueOn, dueTime }: Task, today: LocalDate): string | null {
  if (dueOn === null || dueOn >= today) return null
  // A task from last night may be only minutes late.
  if (dueTime && dueOn === addDays(today, -1)) return `Was due at ${formatTime(dueTime)}`
  return describeDelay(dueOn, today)
}
