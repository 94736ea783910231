import type { StudySessionDetails } from '../api/types'
import { sumMinutes } from '../study/studySession'
import { findTopic, SUBJECT_IDS } from '../syllabus/syllabus'
import type { SubjectId } from '../syllabus/syllabus'
import { getRatio } from '../text/formatNumber'
import { listDates } from '../time/localDate'
import type { DateRange, LocalDate } from '../time/localDate'

export interface StudyTimeSummary {
  days: { date: LocalDate; minutes: number }[]
  totalMinutes: number
  /** Leaves out the days before the student's first study time, and today until it has some. */
  countedDayCount: number
  averageMinutes: number
  subjects: { subjectId: SubjectId; minutes: number }[]
  /** Time without a topic, or whose study session is no longer in the backup. */
  unassignedMinutes: number
}

/** `sessions` are those recorded within `range`. */
export function summarizeStudyTime(
  studyMinutesByDate: ReadonlyMap<LocalDate, number>,
  sessions: StudySessionDetails[],
  range: DateRange,
  today: LocalDate,
): StudyTimeSummary {
  const days = listDates(range).map((date) => ({
    date,
    minutes: studyMinutesByDate.get(date) ?? 0,
  }))
  const totalMinutes = sumMinutes(days)
  const subjects = SUBJECT_IDS.map((subjectId) => ({
    subjectId,
    minutes: sumSubjectMinutes(sessions, subjectId),
  }))
  const [firstStudyDate = range.startDate] = [...studyMinutesByDate.keys()].sort()
  const countedDayCount = days.filter(
    ({ date, minutes }) => date >= firstStudyDate && (date !== today || minutes > 0),
  ).length
  return {
    days,
    totalMinutes,
    countedDayCount,
    averageMinutes: Math.round(getRatio(totalMinutes, countedDayCount)),
    subjects,
    unassignedMinutes: Math.max(0, totalMinutes - sumMinutes(subjects)),
  }
}

export function sumSubjectMinutes(sessions: StudySessionDetails[], subjectId: SubjectId): number {
  return sumMinutes(sessions.filter(({ topicId }) => findTopic(topicId)?.subjectId === subjectId))
}
