import type { SyncRecord } from '../api/types'
import type { Milestone } from '../progress/milestone'
import { isRevision, listRemainingTopics } from '../progress/topicProgress'
import { getLevel } from '../progress/xp'
import { filterByType } from '../storage/recordQueries'
import { getChapter, getTopic } from '../syllabus/syllabus'
import type { AccountState } from './account'
import { selectDailyPlan, selectTotalXp } from './selectors'

/** What one action has just achieved, if anything. */
export function findMilestone(
  previousState: AccountState,
  state: AccountState,
  savedRecords: SyncRecord[],
): Milestone | null {
  const level = getLevel(selectTotalXp(state))
  if (level > getLevel(selectTotalXp(previousState))) return { kind: 'level', level }

  const event = filterByType(savedRecords, 'topic_event')[0]?.data
  if (event?.action === 'complete') {
    const chapter = getChapter(getTopic(event.topicId).chapterId)
    const remainingTopics = listRemainingTopics(state.progressByTopicId, chapter.topics)
    if (remainingTopics.length === 0) return { kind: 'chapter', chapter }
  }
  if (event && isRevision(event) && selectDailyPlan(state).remainingCount === 0) {
    if (selectDailyPlan(previousState).remainingCount > 0) return { kind: 'daily_revisions' }
  }
  return null
}
