import { difference, isEqual } from 'es-toolkit'
import { createSelector, lruMemoize } from 'reselect'

import { buildDailyPlan } from '../examPlan/dailyPlan'
import { getPace } from '../examPlan/pace'
import type { PlanInput } from '../examPlan/planInput'
import { listPendingTests } from '../examPlan/upcomingTests'
import type { MockTest } from '../mockTests/mockTest'
import {
  listActiveSections,
  listActiveTasks,
  listDoneSections,
  listTasksDueBy,
} from '../planner/taskSections'
import { getActiveIntervals, getDailyRevisionLimit } from '../profile/profile'
import type { Profile } from '../profile/profile'
import { getCompletion } from '../progress/completion'
import { getActiveDates, getCurrentStreak, getLongestStreak } from '../progress/streak'
import { listCompletedTopics } from '../progress/topicProgress'
import type { ProgressByTopicId } from '../progress/topicProgress'
import { getTotalXp } from '../progress/xp'
import type { ReminderInput } from '../reminders/reminderSchedule'
import type { StudyTimer } from '../study/timer'
import { TOPICS } from '../syllabus/syllabus'
import type { LocalDate, LocalTime } from '../time/localDate'
import { getStudyDate } from '../time/studyDay'
import type { AccountState } from './account'

const createStateSelector = createSelector.withTypes<AccountState>()

export function selectProfile(state: AccountState): Profile {
  return state.profile
}

export function selectProgress(state: AccountState): ProgressByTopicId {
  return state.progressByTopicId
}

export function selectStudyMinutes(state: AccountState): ReadonlyMap<LocalDate, number> {
  return state.studyMinutesByDate
}

export function selectMockTests(state: AccountState): MockTest[] {
  return state.mockTests
}

export function selectIsDisconnected(state: AccountState): boolean {
  return !state.isOnline || state.hasSyncFailed
}

export function selectTimer(state: AccountState): StudyTimer | null {
  return state.localState.timer
}

export function selectIsPremium({ localState, now }: AccountState): boolean {
  return localState.premiumExpiresAt !== null && localState.premiumExpiresAt > now
}

export function selectIntervals(state: AccountState): number[] {
  return getActiveIntervals(state.profile, selectIsPremium(state))
}

export function selectMinutesToday(state: AccountState): number {
  return state.studyMinutesByDate.get(selectToday(state)) ?? 0
}

function selectDayStartTime(state: AccountState): LocalTime {
  return state.profile.dayStartTime
}

export const selectToday = createStateSelector(
  [(state) => state.now, selectDayStartTime],
  getStudyDate,
  { memoize: lruMemoize },
)

export const selectCompletedTopics = createStateSelector([selectProgress], (progressByTopicId) =>
  listCompletedTopics(progressByTopicId),
)

export const selectOverallCompletion = createStateSelector([selectProgress], (progressByTopicId) =>
  getCompletion(progressByTopicId, TOPICS),
)

export const selectTotalXp = createStateSelector([selectProgress, selectStudyMinutes], getTotalXp)

export const selectActiveDates = createStateSelector(
  [selectProgress, selectStudyMinutes],
  getActiveDates,
)

export const selectStreak = createStateSelector([selectActiveDates, selectToday], getCurrentStreak)

export const selectLongestStreak = createStateSelector([selectActiveDates], getLongestStreak)

export const selectPendingTests = createStateSelector(
  [(state) => state.upcomingTests, selectMockTests],
  listPendingTests,
)

export const selectPlanInput = createStateSelector(
  [selectToday, selectProfile, selectCompletedTopics, selectPendingTests],
  (today, profile, completedTopics, pendingTests): PlanInput => ({
    today,
    // Before onboarding there is no exam to plan for.
    examDate: profile.examDate ?? today,
    limitMinutes: getDailyRevisionLimit(profile),
    completedTopics,
    pendingTests,
  }),
)

export const selectDailyPlan = createStateSelector([selectPlanInput], buildDailyPlan)

export const selectPace = createStateSelector(
  [selectPlanInput, selectOverallCompletion, (state) => state.profile.dailyGoalMin],
  getPace,
)

export const selectTasks = createStateSelector([(state) => state.tasksById], (tasksById) => [
  ...tasksById.values(),
])

export const selectActiveTasks = createStateSelector(
  [selectTasks, selectToday, selectDayStartTime],
  listActiveTasks,
)

export const selectTodayTasks = createStateSelector(
  [selectActiveTasks, selectToday],
  listTasksDueBy,
)

// Keeps its identity when an active task changes, so years of done tasks are not grouped again.
const selectInactiveTasks = createStateSelector(
  [selectTasks, selectActiveTasks],
  (tasks, activeTasks) => difference(tasks, activeTasks),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isEqual },
  },
)

const selectDoneSections = createStateSelector(
  [selectInactiveTasks, selectToday, selectDayStartTime],
  listDoneSections,
)

export const selectTaskSections = createStateSelector(
  [selectActiveTasks, selectToday, selectDoneSections],
  (activeTasks, today, doneSections) => [
    ...listActiveSections(activeTasks, today),
    ...doneSections,
  ],
)

export const selectReminderInput = createStateSelector(
  [selectPlanInput, selectActiveTasks, selectProfile],
  (planInput, tasks, { reminderTime, dayStartTime }): ReminderInput => ({
    planInput,
    tasks,
    reminderTime,
    dayStartTime,
  }),
)

export function selectHasStudyRecords(state: AccountState): boolean {
  return selectProgress(state).size + selectStudyMinutes(state).size + state.mockTests.length > 0
}
