import { groupBy, isEqual, uniq } from 'es-toolkit'

import type { RecordType, SyncRecord } from '../api/types'
import type { UpcomingTest } from '../examPlan/upcomingTests'
import { sortMockTests } from '../mockTests/mockTest'
import type { MockTest } from '../mockTests/mockTest'
import { buildTasks } from '../planner/task'
import type { Task } from '../planner/task'
import { buildProfile } from '../profile/profile'
import type { Profile } from '../profile/profile'
import { buildTopicProgress } from '../progress/topicProgress'
import type { ProgressByTopicId, TopicProgress } from '../progress/topicProgress'
import type { Queries } from '../storage/database'
import { filterByType, listRecords, sumStudyMinutesByDate } from '../storage/recordQueries'
import { findTopic } from '../syllabus/syllabus'
import type { LocalDate } from '../time/localDate'

/** What stays in memory. Study sessions, logs, notes and photos are queried when shown. */
export interface ReadModels {
  profile: Profile
  progressByTopicId: ProgressByTopicId
  studyMinutesByDate: ReadonlyMap<LocalDate, number>
  tasksById: ReadonlyMap<string, Task>
  /** Oldest first. */
  mockTests: MockTest[]
  upcomingTests: UpcomingTest[]
}

export async function loadReadModels(queries: Queries): Promise<ReadModels> {
  return {
    profile: await loadProfile(queries),
    progressByTopicId: await loadProgress(queries),
    studyMinutesByDate: await sumStudyMinutesByDate(queries),
    tasksById: await loadTasks(queries),
    mockTests: await loadMockTests(queries),
    upcomingTests: await loadUpcomingTests(queries),
  }
}

/** Reloads only what `changedRecords` affect. `previousRecords` is undefined after a pull. */
export async function reloadReadModels(
  queries: Queries,
  models: ReadModels,
  changedRecords: SyncRecord[],
  previousRecords?: SyncRecord[],
): Promise<Partial<ReadModels>> {
  const types = new Set<RecordType>(changedRecords.map((record) => record.type))
  const topicIds = uniq(filterByType(changedRecords, 'topic_event').map(({ data }) => data.topicId))
  const taskIds = changedRecords
    .filter(({ type }) => type === 'task' || type === 'task_status')
    .map(({ id }) => id)

  const changes: Partial<ReadModels> = {}
  if (types.has('profile_setting')) changes.profile = await loadProfile(queries)
  if (types.has('mock_test')) changes.mockTests = await loadMockTests(queries)
  if (types.has('upcoming_test')) changes.upcomingTests = await loadUpcomingTests(queries)
  if (types.has('study_minutes')) {
    // An edit can move minutes away from the date of the version that it replaces.
    changes.studyMinutesByDate = previousRecords
      ? await reloadStudyMinutes(queries, models, [...changedRecords, ...previousRecords])
      : await sumStudyMinutesByDate(queries)
  }
  if (topicIds.length > 0) {
    const progress = await loadProgress(queries, topicIds)
    changes.progressByTopicId = replaceEntries(models.progressByTopicId, topicIds, progress)
  }
  if (taskIds.length > 0) {
    changes.tasksById = replaceEntries(models.tasksById, taskIds, await loadTasks(queries, taskIds))
  }
  return changes
}

async function reloadStudyMinutes(
  queries: Queries,
  { studyMinutesByDate }: ReadModels,
  records: SyncRecord[],
): Promise<ReadonlyMap<LocalDate, number>> {
  const dates = uniq(filterByType(records, 'study_minutes').map(({ data }) => data.recordedOn))
  return replaceEntries(studyMinutesByDate, dates, await sumStudyMinutesByDate(queries, dates))
}

/** Unchanged values keep their identity, so a pull that echoes a push renders nothing. */
function replaceEntries<Value>(
  entries: ReadonlyMap<string, Value>,
  ids: string[],
  replacements: ReadonlyMap<string, Value>,
): ReadonlyMap<string, Value> {
  const changedIds = ids.filter((id) => !isEqual(entries.get(id), replacements.get(id)))
  if (changedIds.length === 0) return entries

  const nextEntries = new Map(entries)
  for (const id of changedIds) {
    const value = replacements.get(id)
    if (value) nextEntries.set(id, value)
    else nextEntries.delete(id)
  }
  return nextEntries
}

async function loadProfile(queries: Queries): Promise<Profile> {
  const records = await listRecords(queries, 'profile_setting')
  return buildProfile(records.map((record) => record.data))
}

async function loadProgress(queries: Queries, topicIds?: string[]): Promise<ProgressByTopicId> {
  const records = await listRecords(queries, 'topic_event', { topicIds })
  const progressByTopicId = new Map<string, TopicProgress>()
  for (const [topicId, events] of Object.entries(groupBy(records, ({ data }) => data.topicId))) {
    const progress = buildTopicProgress(events)
    if (progress && findTopic(topicId)) progressByTopicId.set(topicId, progress)
  }
  return progressByTopicId
}

async function loadTasks(queries: Queries, ids?: string[]): Promise<Map<string, Task>> {
  const tasks = buildTasks(
    await listRecords(queries, 'task', { ids }),
    await listRecords(queries, 'task_status', { ids }),
  )
  return new Map(tasks.map((task) => [task.id, task]))
}

async function loadMockTests(queries: Queries): Promise<MockTest[]> {
  const records = await listRecords(queries, 'mock_test')
  return sortMockTests(records.map(({ id, data }) => ({ id, ...data })))
}

async function loadUpcomingTests(queries: Queries): Promise<UpcomingTest[]> {
  const records = await listRecords(queries, 'upcoming_test')
  return records.map(({ id, data }) => ({ id, ...data }))
}
