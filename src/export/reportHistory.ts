import { groupBy } from 'es-toolkit'

import { sumSubjectMinutes } from '../analytics/studyTime'
import type { StudySessionDetails } from '../api/types'
import { sumMarks } from '../mockTests/mockTest'
import { formatPercentile } from '../mockTests/scoreText'
import { sumMinutes } from '../study/studySession'
import { getStudyTitle } from '../study/studyTitle'
import { SUBJECT_IDS, SUBJECT_NAMES } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { formatCount } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { formatDate } from '../time/formatDate'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html } from './html'
import { MISSING_VALUE, prependHeading, renderRow, renderTableHeading } from './reportLayout'

// A month of daily rows fills a page, so earlier months show only their totals.
const DETAILED_MONTH_COUNT = 4

interface StudyMonth {
  title: string
  sessions: StudySessionDetails[]
}

/** Latest first. */
export function renderTests({ mockTests }: ExportData): Html[] {
  const rows = mockTests.map(({ name, takenOn, score, maxScore, percentile, subjects }) => {
    const subjectMarks = subjects.map(
      (result) => `${SUBJECT_NAMES[result.subjectId]} ${sumMarks([result])}`,
    )
    return renderRow('test', [
      formatDate(takenOn, 'dayMonthYear'),
      html`<b>${name}</b>`,
      html`<small>${joinDetails(subjectMarks) || MISSING_VALUE}</small>`,
      html`<b>${score}</b> of ${maxScore}`,
      percentile === null ? MISSING_VALUE : formatPercentile(percentile),
    ])
  })
  const headerRow = renderRow('test', ['Date', 'Test', 'Marks by subject', 'Score', 'Percentile'])
  return prependHeading(renderTableHeading('Mock tests', headerRow), rows.reverse())
}

/** Latest first: one row per date for recent months, then one row per month. */
export function renderSessions({ sessions }: ExportData): Html[] {
  const months = Object.entries(groupBy(sessions, ({ recordedOn }) => recordedOn.slice(0, 7)))
    .map(([month, group]) => ({
      title: formatDate(`${month}-01`, 'monthYear'),
      sessions: group,
    }))
    .reverse()
  return [
    ...prependHeading(
      html`<h2>Study sessions <small>Minutes are in brackets</small></h2>`,
      months.slice(0, DETAILED_MONTH_COUNT).flatMap(renderMonthDays),
    ),
    ...prependHeading(
      html`<h3>Earlier months <small>The spreadsheet lists every session</small></h3>`,
      months.slice(DETAILED_MONTH_COUNT).map(renderMonthTotals),
    ),
  ]
}

function renderMonthTotals({ title, sessions }: StudyMonth): Html {
  const subjectTimes = SUBJECT_IDS.map((subjectId) => {
    const minutes = sumSubjectMinutes(sessions, subjectId)
    return minutes > 0 && `${SUBJECT_NAMES[subjectId]} ${formatDuration(minutes)}`
  })
  return renderRow('month', [
    title,
    html`<b>${formatDuration(sumMinutes(sessions))}</b>`,
    joinDetails(subjectTimes),
  ])
}

function renderMonthDays({ title, sessions }: StudyMonth): Html[] {
  const rows = Object.entries(groupBy(sessions, ({ recordedOn }) => recordedOn)).map(
    ([date, dateSessions]) =>
      renderRow('day', [
        formatDate(date, 'weekdayDayMonth'),
        html`<b>${formatDuration(sumMinutes(dateSessions))}</b>`,
        describeTopicMinutes(dateSessions),
      ]),
  )
  const total = `${formatDuration(sumMinutes(sessions))} on ${formatCount(rows.length, 'day')}`
  return prependHeading(html`<h3>${title} <small>${total}</small></h3>`, rows.reverse())
}

function describeTopicMinutes(sessions: StudySessionDetails[]): string {
  const sessionsByTitle = groupBy(sessions, ({ topicId }) => getStudyTitle(topicId))
  return joinDetails(
    Object.entries(sessionsByTitle).map(([title, group]) => `${title}\u00A0(${sumMinutes(group)})`),
  )
}
