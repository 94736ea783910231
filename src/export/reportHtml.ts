import type { ExportData } from './exportData'
import { html } from './html'
import { renderCharts } from './reportCharts'
import { renderSessions, renderTests } from './reportHistory'
import { REPORT_STYLES } from './reportStyles'
import { renderFigures, renderHeader, renderSubjects } from './reportSummary'
import { renderNotes, renderTopics } from './reportTopics'

// A listing without records renders nothing.
const SECTION_RENDERERS = [
  renderHeader,
  renderFigures,
  renderSubjects,
  renderCharts,
  renderTests,
  renderTopics,
  renderNotes,
  renderSessions,
]

export function buildReportHtml(data: ExportData): string {
  return html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <title>Smaran progress report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${SECTION_RENDERERS.map((renderSection) => renderSection(data))}
      </body>
    </html>`.markup
}
