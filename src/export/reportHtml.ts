import { sum } from 'es-toolkit'

import { CLASS_NAMES } from '../profile/profile'
import { getCompletion } from '../progress/completion'
import { getLevel } from '../progress/xp'
import { TOPICS } from '../syllabus/syllabus'
import { formatCompactDuration } from '../text/duration'
import { formatCount, formatNumber, formatPercent } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { formatDate } from '../time/formatDate'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html } from './html'
import { renderSessions, renderSubjects, renderTests, renderTopics } from './reportSections'
import { REPORT_STYLES } from './reportStyles'

export function buildReportHtml(data: ExportData): string {
  const sections = [
    renderSection('Progress by subject', renderSubjects(data)),
    renderSection('Mock tests', renderTests(data)),
    renderSection('Topics', renderTopics(data)),
    renderSection('Study sessions', renderSessions(data)),
  ]
  return html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <title>Smaran progress report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(data)} ${renderFigures(data)} ${sections}
      </body>
    </html>`.markup
}

function renderHeader({ profile, today }: ExportData): Html {
  const examLabel = profile.examDate && `NEET on ${formatDate(profile.examDate, 'dayMonthYear')}`
  return html`<header>
    <p>Smaran progress report · ${formatDate(today, 'dayMonthYear')}</p>
    <h1>${profile.displayName ?? 'NEET preparation'}</h1>
    <p>${joinDetails([CLASS_NAMES[profile.classLevel], examLabel])}</p>
  </header>`
}

function renderFigures({
  progressByTopicId,
  studyMinutesByDate,
  streak,
  totalXp,
}: ExportData): Html {
  const figures = [
    {
      value: formatPercent(getCompletion(progressByTopicId, TOPICS).ratio),
      label: 'of the syllabus',
    },
    { value: formatCompactDuration(sum([...studyMinutesByDate.values()])), label: 'studied' },
    { value: formatCount(streak, 'day'), label: 'current streak' },
    { value: `Level ${getLevel(totalXp)}`, label: `${formatNumber(totalXp)} XP` },
  ]
  return html`<div class="figures">
    ${figures.map(({ value, label }) => html`<div><strong>${value}</strong><small>${label}</small></div>`)}
  </div>`
}

function renderSection(title: string, tables: Html[]): Html {
  return html`<h2>${title}</h2>
    ${tables.length > 0 ? tables : html`<p>Nothing recorded yet.</p>`}`
}
