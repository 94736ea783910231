import { groupBy } from 'es-toolkit'

import type { CompletedTopic } from '../progress/topicProgress'
import { groupByChapter } from '../syllabus/groupByChapter'
import type { ChapterGroup } from '../syllabus/groupByChapter'
import { formatDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import type { DailyPlan } from './dailyPlan'
import type { ExtraReason } from './extraRevisions'

export interface RevisionGroup extends ChapterGroup<CompletedTopic> {
  key: string
  sectionTitle: string
  /** `null` for extra revisions. */
  dueOn: LocalDate | null
}

/** One group per chapter and due date, oldest first, then one per chapter and extra reason. */
export function listRevisionGroups(plan: DailyPlan, today: LocalDate): RevisionGroup[] {
  const dueByDate = groupBy(plan.dueRevisions, (revision) => revision.dueOn)
  const extrasByTitle = groupBy(plan.extraRevisions, (revision) => describeReason(revision.reason))
  return [
    ...Object.entries(dueByDate).flatMap(([dueOn, revisions]) =>
      createGroups(revisions, dueOn < today ? 'Overdue' : 'Today', dueOn),
    ),
    ...Object.entries(extrasByTitle).flatMap(([title, revisions]) =>
      createGroups(revisions, title, null),
    ),
  ]
}

function createGroups(
  revisions: CompletedTopic[],
  sectionTitle: string,
  dueOn: LocalDate | null,
): RevisionGroup[] {
  return groupByChapter(revisions).map((group) => ({
    ...group,
    key: `${dueOn ?? sectionTitle}:${group.chapter.id}`,
    sectionTitle,
    dueOn,
  }))
}

function describeReason(reason: ExtraReason): string {
  switch (reason.kind) {
    case 'upcoming_test':
      return `For ${reason.test.name} on ${formatDate(reason.test.scheduledOn, 'weekdayDayMonth')}`
    case 'final_round':
      return 'Final round before your exam'
    case 'stale':
      return 'Not revised for a while'
  }
}
