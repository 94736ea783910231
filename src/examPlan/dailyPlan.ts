import { listDueRevisions } from '../revisions/dueRevisions'
import type { ScheduledRevision } from '../revisions/dueRevisions'
import { sumMinutesRevisedOn, sumRevisionMinutes } from '../revisions/revisionMinutes'
import { listExtraRevisions } from './extraRevisions'
import type { ExtraRevision } from './extraRevisions'
import type { PlanInput } from './planInput'

export interface DailyPlan {
  dueRevisions: ScheduledRevision[]
  extraRevisions: ExtraRevision[]
  /** Due and extra revisions together. */
  remainingCount: number
  remainingMinutes: number
  overdueCount: number
  revisedMinutes: number
  /** The due revisions do not fit in what is left of the limit. */
  hasBacklog: boolean
}

export function buildDailyPlan(input: PlanInput): DailyPlan {
  const { today, completedTopics, limitMinutes } = input
  const dueRevisions = listDueRevisions(completedTopics, today)
  const dueMinutes = sumRevisionMinutes(dueRevisions)
  const revisedMinutes = sumMinutesRevisedOn(completedTopics, today)
  const availableMinutes = limitMinutes - revisedMinutes - dueMinutes
  const extraRevisions = listExtraRevisions(input, availableMinutes)
  return {
    dueRevisions,
    extraRevisions,
    remainingCount: dueRevisions.length + extraRevisions.length,
    remainingMinutes: dueMinutes + sumRevisionMinutes(extraRevisions),
    overdueCount: dueRevisions.filter(({ dueOn }) => dueOn < today).length,
    revisedMinutes,
    hasBacklog: dueRevisions.length > 0 && availableMinutes < 0,
  }
}
