import type { CompletedTopic } from '../progress/topicProgress'
import type { ChapterGroup } from '../syllabus/groupByChapter'
import { getChapter } from '../syllabus/syllabus'
import { formatDate } from '../time/formatDate'
import type { LocalDate } from '../time/localDate'
import type { DailyPlan } from './dailyPlan'
import type { ExtraReason } from './extraRevisions'

interface Section {
  sectionTitle: string
  /** `null` for extra revisions. */
  dueOn: LocalDate | null
}

export interface RevisionGroup extends Section, ChapterGroup<CompletedTopic> {
  key: string
}

/** One group per chapter and due date, oldest first, then one per chapter and extra reason. */
export function listRevisionGroups(plan: DailyPlan, today: LocalDate): RevisionGroup[] {
  const groupsByKey = new Map<string, RevisionGroup>()
  function addRevision(revision: CompletedTopic, sectionKey: string, section: Section): void {
    const chapter = getChapter(revision.topic.chapterId)
    const key = `${sectionKey}:${chapter.id}`
    const items = [...(groupsByKey.get(key)?.items ?? []), revision]
    groupsByKey.set(key, { ...section, key, chapter, items })
  }

  for (const revision of plan.dueRevisions) {
    const { dueOn } = revision
    const sectionTitle =
      dueOn < today ? `Overdue · ${formatDate(dueOn, 'weekdayDayMonth')}` : 'Today'
    addRevision(revision, dueOn, { sectionTitle, dueOn })
  }
  for (const revision of plan.extraRevisions) {
    const { reason } = revision
    const sectionKey = reason.kind === 'upcoming_test' ? reason.test.id : reason.kind
    addRevision(revision, sectionKey, { sectionTitle: describeReason(reason), dueOn: null })
  }
  return [...groupsByKey.values()]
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
