import { sum, sumBy } from 'es-toolkit'

import { sumSubjectMinutes } from '../analytics/studyTime'
import { getRecentAccuracy } from '../mockTests/mockTest'
import { CLASS_NAMES } from '../profile/profile'
import { getCompletion } from '../progress/completion'
import { countRevisions } from '../progress/topicProgress'
import { getLevel } from '../progress/xp'
import { SUBJECT_IDS, SUBJECT_NAMES, TOPICS, TOPICS_BY_SUBJECT_ID } from '../syllabus/syllabus'
import { formatCompactDuration, formatDuration } from '../text/duration'
import { formatCount, formatNumber, formatPercent, pluralize } from '../text/formatNumber'
import { joinDetails } from '../text/joinDetails'
import { formatDate } from '../time/formatDate'
import { countDaysBetween } from '../time/localDate'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html } from './html'
import {
  MISSING_VALUE,
  renderBar,
  renderColored,
  renderRow,
  renderTableHeading,
} from './reportLayout'

export function renderHeader({ profile, progressByTopicId, today }: ExportData): Html {
  const { displayName, classLevel, examDate } = profile
  const remainingDayCount = countDaysBetween(today, examDate ?? today)
  const details = joinDetails([
    CLASS_NAMES[classLevel],
    examDate && `NEET on ${formatDate(examDate, 'dayMonthYear')}`,
    remainingDayCount > 0 && `${formatCount(remainingDayCount, 'day')} to go`,
  ])
  return html`<header>
    <div>
      <p>Smaran progress report · ${formatDate(today, 'dayMonthYear')}</p>
      <h1>${displayName ?? 'NEET preparation'}</h1>
      <p>${details}</p>
    </div>
    ${renderRing(getCompletion(progressByTopicId, TOPICS).ratio)}
  </header>`
}

export function renderFigures(data: ExportData): Html {
  const { progressByTopicId, studyMinutesByDate, streak, totalXp } = data
  const { completedCount, totalCount } = getCompletion(progressByTopicId, TOPICS)
  const revisionCount = countRevisions(progressByTopicId)
  const studyTime = formatCompactDuration(sum([...studyMinutesByDate.values()]))
  const figures = [
    renderFigure(String(completedCount), `of ${totalCount} topics done`),
    renderFigure(studyTime, `studied on ${formatCount(studyMinutesByDate.size, 'day')}`),
    renderFigure(formatNumber(revisionCount), `${pluralize(revisionCount, 'revision')} done`),
    renderFigure(formatCount(streak, 'day'), 'current streak'),
    renderFigure(`Level ${getLevel(totalXp)}`, `${formatNumber(totalXp)} XP`),
  ]
  return html`<div class="figures">${figures}</div>`
}

export function renderSubjects(data: ExportData): Html[] {
  const { progressByTopicId, sessions, mockTests } = data
  const rows = SUBJECT_IDS.map((subjectId) => {
    const completion = getCompletion(progressByTopicId, TOPICS_BY_SUBJECT_ID[subjectId])
    const minutes = sumSubjectMinutes(sessions, subjectId)
    const accuracy = getRecentAccuracy(mockTests, subjectId)
    return renderRow('subject', [
      renderColored(SUBJECT_NAMES[subjectId], subjectId),
      renderBar(completion.ratio, subjectId),
      html`<b>${formatPercent(completion.ratio)}</b>`,
      `${completion.completedCount} of ${completion.totalCount}`,
      minutes === 0 ? MISSING_VALUE : formatDuration(minutes),
      accuracy === null ? MISSING_VALUE : formatPercent(accuracy),
    ])
  })
  const columns = ['Subject', 'Completed', '', 'Topics', 'Time studied', 'Recent test accuracy']
  return [
    renderTableHeading('Progress by subject', renderRow('subject', columns)),
    ...rows,
    ...renderUnassignedTime(data),
  ]
}

function renderUnassignedTime({ studyMinutesByDate, sessions }: ExportData): Html[] {
  const subjectMinutes = sumBy(SUBJECT_IDS, (subjectId) => sumSubjectMinutes(sessions, subjectId))
  const minutes = sum([...studyMinutesByDate.values()]) - subjectMinutes
  if (minutes <= 0) return []
  return [
    html`<small>Another ${formatDuration(minutes)} of study is not tied to a subject.</small>`,
  ]
}

function renderFigure(value: string, label: string): Html {
  return html`<div><b>${value}</b><small>${label}</small></div>`
}

function renderRing(ratio: number): Html {
  return html`<svg viewBox="0 0 100 100">
    <circle cx="50" cy="50" r="45" opacity="0.25" />
    <circle
      cx="50"
      cy="50"
      r="45"
      pathLength="1"
      stroke-dasharray="${ratio} 1"
      transform="rotate(-90 50 50)"
    />
    <text x="50" y="53" font-size="24" font-weight="700">${formatPercent(ratio)}</text>
    <text x="50" y="67" font-size="9">of syllabus</text>
  </svg>`
}
