import { groupBy, sumBy } from 'es-toolkit'

import { sumMarks } from '../mockTests/mockTest'
import { getCompletion } from '../progress/completion'
import { describeTopicStatus } from '../progress/topicLabels'
import { getDueDate, isCompleted } from '../progress/topicProgress'
import { getStudyTitle } from '../study/studyTitle'
import { CHAPTERS, SUBJECT_IDS, SUBJECT_NAMES, TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import { formatDuration } from '../text/duration'
import { formatPercent } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { LIGHT_THEME } from '../theme/themes'
import type { Tone } from '../theme/themes'
import { formatDate } from '../time/formatDate'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html, HtmlValue } from './html'

export function renderSubjects({ progressByTopicId }: ExportData): Html[] {
  const rows = SUBJECT_IDS.map((subjectId) => {
    const { completedCount, totalCount, ratio, remainingMinutes } = getCompletion(
      progressByTopicId,
      TOPICS_BY_SUBJECT_ID[subjectId],
    )
    return [
      [SUBJECT_NAMES[subjectId], renderBar(ratio, subjectId)],
      formatPercent(ratio),
      `${completedCount} of ${totalCount}`,
      formatDuration(remainingMinutes),
    ]
  })
  return renderTable(['Subject', 'Completed', 'Topics', 'Study left'], rows)
}

export function renderTests({ mockTests }: ExportData): Html[] {
  const rows = mockTests.map(({ name, takenOn, score, maxScore, percentile, subjects }) => {
    const subjectMarks = subjects.map(
      (result) => `${SUBJECT_NAMES[result.subjectId]} ${sumMarks([result])}`,
    )
    return [
      [name, renderBar(score / maxScore, 'accent'), renderDetail(joinDetails(subjectMarks))],
      formatDate(takenOn, 'dayMonthYear'),
      `${score} of ${maxScore}`,
      percentile ?? '–',
    ]
  })
  return renderTable(['Test', 'Date', 'Score', 'Percentile'], rows.reverse())
}

/** One table per chapter, with the topics that are completed or have a note. */
export function renderTopics({ progressByTopicId, notesByTopicId, today }: ExportData): Html[] {
  return CHAPTERS.flatMap(({ subjectId, title, topics }) => {
    const rows = topics
      .filter(({ id }) => isCompleted(progressByTopicId.get(id)) || notesByTopicId[id]?.text)
      .map((topic) => {
        const progress = progressByTopicId.get(topic.id)
        const dueOn = progress && getDueDate(progress, today)
        return [
          [topic.title, renderDetail(notesByTopicId[topic.id]?.text ?? '')],
          describeTopicStatus(progress),
          progress?.revisionDates.length ?? 0,
          dueOn ? formatDate(dueOn, 'dayMonthYear') : '–',
        ]
      })
    const heading = html`<span style="color: ${LIGHT_THEME.colors[subjectId]}"
      >${SUBJECT_NAMES[subjectId]} · ${title}</span
    >`
    return renderTable([heading, 'Status', 'Revisions', 'Next revision'], rows)
  })
}

export function renderSessions({ sessions }: ExportData): Html[] {
  const rows = Object.entries(groupBy(sessions, (session) => session.recordedOn)).map(
    ([date, dateSessions]) => [
      dateSessions.map(
        ({ topicId, minutes }) =>
          html`<p>${getStudyTitle(topicId)} <small>${formatDuration(minutes)}</small></p>`,
      ),
      formatDate(date, 'dayMonthYear'),
      formatDuration(sumBy(dateSessions, (session) => session.minutes)),
    ],
  )
  return renderTable(['Studied', 'Date', 'Total'], rows.reverse())
}

/** Renders nothing without rows. */
function renderTable(headings: HtmlValue[], rows: HtmlValue[][]): Html[] {
  if (rows.length === 0) return []
  const headingCells = headings.map((heading) => html`<th>${heading}</th>`)
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  )
  return [
    html`<table>
      <thead>
        <tr>
          ${headingCells}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>`,
  ]
}

function renderBar(ratio: number, tone: Tone): Html {
  const style = `width: ${formatPercent(ratio)}; background: ${LIGHT_THEME.colors[tone]}`
  return html`<div class="bar"><div style="${style}"></div></div>`
}

function renderDetail(text: string): Html {
  return html`<p><small>${text}</small></p>`
}
