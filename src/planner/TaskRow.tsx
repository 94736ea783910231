import { memo } from 'react'
import type { ReactNode } from 'react'

import { findTopic } from '../syllabus/syllabus'
import type { Topic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Checkbox } from '../ui/Checkbox'
import { DotLabel } from '../ui/DotLabel'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { Pill } from '../ui/Pill'
import { Row } from '../ui/Row'
import type { SwipeAction } from '../ui/SwipeActionPanel'
import { SwipeRow } from '../ui/SwipeRow'
import { DEFAULT_MIN_WIDTH } from '../ui/useIsNarrow'
import type { Task } from './task'
import { describeTask, describeTaskDelay } from './taskLabels'

interface TaskRowProps {
  task: Task
  today: LocalDate
  /** Adds a timer button to an open task that has a topic. */
  onStartTimer?(topicId: string): void
  /** Adds a button that completes the task's topic. */
  onCompleteTopic?(topic: Topic): void
  onSetDone(taskId: string, isDone: boolean): void
  onDelete(taskId: string): void
  onEdit(task: Task): void
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  onStartTimer,
  onCompleteTopic,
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
  const timerButton = topic && onStartTimer && (
    <IconButton
      icon="play-circle-outline"
      color="accent"
      label={`Start timer: ${task.title}`}
      onPress={() => onStartTimer(topic.id)}
    />
  )
  const topicButton = topic && onCompleteTopic && (
    <Button
      variant="tonal"
      size="small"
      label="Tick topic"
      accessibilityLabel={`Tick topic: ${topic.title}`}
      onPress={() => onCompleteTopic(topic)}
    />
  )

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
        trailingControl={isDone ? topicButton : timerButton}
        minInlineWidth={topicButton ? DEFAULT_MIN_WIDTH : undefined}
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
