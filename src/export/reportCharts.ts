import { mean, rangeRight, sumBy } from 'es-toolkit'

import { getPeriodRange } from '../analytics/period'
import { formatNumber, formatPercent } from '../text/formatNumber'
import { formatDate } from '../time/formatDate'
import { listDates } from '../time/localDate'
import type { LocalDate } from '../time/localDate'
import type { ExportData } from './exportData'
import { html } from './html'
import type { Html } from './html'

const MAX_POINT_COUNT = 8
const CHART = { width: 240, height: 124, plotTop: 14, baseline: 108 }

interface PlotPoint {
  x: number
  y: number
  date: LocalDate
  label: string
  isLabelBelow?: boolean
}

export function renderCharts(data: ExportData): Html {
  return html`<div class="charts unbroken">
    <figure>
      <h2>Score trend</h2>
      <small>Latest mock tests, as a percentage of the maximum</small>
      ${renderScoreTrend(data)}
    </figure>
    <figure>
      <h2>Weekly study hours</h2>
      <small>Hours in the 7 days up to each date</small>
      ${renderWeeklyHours(data)}
    </figure>
  </div>`
}

function renderScoreTrend({ mockTests }: ExportData): Html {
  if (mockTests.length < 2) return html`<p>The trend appears after two mock tests.</p>`

  const scores = mockTests
    .slice(-MAX_POINT_COUNT)
    .map(({ takenOn, score, maxScore }) => ({ date: takenOn, ratio: score / maxScore }))
  const ratios = scores.map(({ ratio }) => ratio)
  // The margins leave room for a label below the lowest point.
  const axisMax = Math.max(...ratios) + 0.02
  const axisMin = axisMax - (axisMax - Math.min(...ratios)) * 1.2 - 0.02
  const points = scores.map(({ date, ratio }, index) => ({
    ...getPosition(index, scores.length, (ratio - axisMin) / (axisMax - axisMin)),
    date,
    label: formatPercent(ratio),
    isLabelBelow: ratio < mean([ratios[index - 1] ?? ratio, ratios[index + 1] ?? ratio]),
  }))
  return renderPlot(points, [
    html`<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" />`,
    ...points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" />`),
  ])
}

function renderWeeklyHours({ studyMinutesByDate, today }: ExportData): Html {
  const weeks = rangeRight(MAX_POINT_COUNT).map((offset) => {
    const range = getPeriodRange({ unit: 'week', offset }, today)
    const minutes = sumBy(listDates(range), (date) => studyMinutesByDate.get(date) ?? 0)
    return { date: range.endDate, minutes }
  })
  const maxMinutes = Math.max(...weeks.map(({ minutes }) => minutes))
  if (maxMinutes === 0) return html`<p>No study time in the last ${MAX_POINT_COUNT} weeks.</p>`

  const points = weeks.map(({ date, minutes }, index) => ({
    ...getPosition(index, weeks.length, minutes / maxMinutes),
    date,
    label: formatNumber(minutes / 60),
  }))
  const bars = points.map(
    ({ x, y }) =>
      html`<rect x="${x - 9}" y="${y}" width="18" height="${CHART.baseline - y}" rx="3" />`,
  )
  return renderPlot(points, bars)
}

function getPosition(index: number, count: number, heightRatio: number): { x: number; y: number } {
  return {
    x: (CHART.width * (index + 0.5)) / count,
    y: CHART.baseline - heightRatio * (CHART.baseline - CHART.plotTop),
  }
}

/** Every point is labelled with its value, so the plot has no vertical axis. */
function renderPlot(points: PlotPoint[], shapes: Html[]): Html {
  const labels = points.flatMap(({ x, y, date, label, isLabelBelow }) => [
    html`<text class="value" x="${x}" y="${isLabelBelow ? y + 12 : y - 6}">${label}</text>`,
    html`<text x="${x}" y="${CHART.height - 4}">${formatDate(date, 'dayMonth')}</text>`,
  ])
  return html`<svg viewBox="0 0 ${CHART.width} ${CHART.height}">
    <line x2="${CHART.width}" y1="${CHART.baseline}" y2="${CHART.baseline}" />
    ${shapes} ${labels}
  </svg>`
}
