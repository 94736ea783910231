import type { ReactNode } from 'react'

import { WeakAreaRow } from '../../mockTests/WeakAreaRow'
import type { WeakArea } from '../../mockTests/weakAreas'
import { hasOpenTask } from '../../planner/task'
import { useAccount, useAccountState } from '../../state/hooks'
import { selectActiveTasks } from '../../state/selectors'
import { addTaskForToday } from '../../state/taskActions'
import { ListCard } from '../../ui/ListCard'

export function WeakAreaList({ areas }: { areas: WeakArea[] }): ReactNode {
  const account = useAccount()
  const tasks = useAccountState(selectActiveTasks)
  return (
    <ListCard>
      {areas.map((area) => (
        <WeakAreaRow
          key={area.id}
          area={area}
          isPlanned={hasOpenTask(tasks, area.task.title)}
          onPlan={() => addTaskForToday(account, area.task)}
        />
      ))}
    </ListCard>
  )
}
