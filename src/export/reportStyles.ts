import { LIGHT_THEME } from '../theme/themes'
import type { Html } from './html'

const { colors } = LIGHT_THEME

// The print view cannot load the app's fonts, so the report uses the system's.
const FONT_FAMILY = `-apple-system, Roboto, 'Noto Sans', sans-serif`
const FOOTER_STYLE = `font: 7.5pt ${FONT_FAMILY}; color: ${colors.textSecondary}`

const PAGE_STYLES = `
  @page {
    size: A4;
    margin: 14mm;
    @bottom-left { content: 'Smaran progress report'; ${FOOTER_STYLE} }
    @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${FOOTER_STYLE} }
  }
  * { box-sizing: border-box; margin: 0 }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 9pt/1.4 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere }
  h2, h3, h4 { display: flex; justify-content: space-between; align-items: baseline }
  h2 { padding: 16pt 0 3pt; font-size: 13pt }
  h3 { padding: 8pt 0 3pt; font-size: 10.5pt; border-bottom: 1pt solid ${colors.text} }
  h4 { padding: 6pt 0 3pt }
  small { font-size: 7.5pt; font-weight: 400; color: ${colors.textSecondary} }
  .unbroken, .row { break-inside: avoid }
`

const SUMMARY_STYLES = `
  header {
    display: flex; justify-content: space-between; align-items: center; gap: 16pt;
    padding: 16pt 22pt; border-radius: 12pt; font-size: 10pt; color: ${colors.onHero};
    background: linear-gradient(135deg, ${colors.heroStart}, ${colors.heroEnd});
  }
  h1 { margin: 5pt 0; font-size: 23pt; line-height: 1.25 }
  header svg { flex: none; width: 84pt; height: 84pt; fill: currentColor; text-anchor: middle }
  header circle { fill: none; stroke: currentColor; stroke-width: 8 }
  .figures { display: flex; gap: 6pt; margin-top: 8pt }
  .figures div { flex: auto; padding: 9pt 11pt; border-radius: 9pt; background: ${colors.backgroundEnd} }
  .figures b { display: block; font-size: 15pt; line-height: 1.2 }
`

const CHART_STYLES = `
  .charts { display: flex; gap: 8pt; padding-top: 16pt }
  figure { flex: 1; padding: 10pt; border: 0.75pt solid ${colors.track}; border-radius: 9pt }
  figure h2 { padding: 0; font-size: 11pt }
  figure p { padding: 36pt 0; text-align: center; color: ${colors.textSecondary} }
  figure svg { display: block; width: 100%; margin-top: 6pt; font-size: 7.5px; text-anchor: middle }
  figure text { fill: ${colors.textSecondary} }
  figure .value {
    font-size: 8.5px; font-weight: 700; fill: ${colors.text};
    stroke: ${colors.surface}; stroke-width: 2; paint-order: stroke;
  }
  figure line { stroke: ${colors.track} }
  figure polyline { fill: none; stroke: ${colors.accent}; stroke-width: 1.75; stroke-linejoin: round }
  figure rect { fill: ${colors.chartBar} }
  figure circle, figure rect:last-of-type { fill: ${colors.accent} }
`

const LISTING_STYLES = `
  .row { display: grid; gap: 8pt; padding: 3.5pt 0; border-bottom: 0.5pt solid ${colors.track} }
  .columns .row { padding: 2pt 0; font-size: 7.5pt; color: ${colors.textSecondary} }
  .subject { grid-template-columns: 58pt 1fr 28pt 56pt 66pt 82pt; align-items: center; padding: 5pt 0 }
  .test { grid-template-columns: 58pt 1fr 204pt 58pt 52pt; align-items: baseline }
  .subject > :nth-child(n + 3), .test > :nth-child(n + 4) { text-align: right }
  .chapter { grid-template-columns: 104pt 46pt 1fr; font-size: 8pt }
  .day { grid-template-columns: 48pt 48pt 1fr; padding: 2pt 0; font-size: 8pt }
  .month { grid-template-columns: 66pt 58pt 1fr; font-size: 8pt }
  .bar { height: 7pt; border-radius: 4pt; background: ${colors.track} }
  .bar div { height: 100%; border-radius: inherit }
  .meter { display: flex; align-items: center; gap: 3pt; white-space: nowrap }
  .meter .bar { flex: none; width: 22pt; height: 4pt }
  .topics { display: flex; flex-wrap: wrap; column-gap: 8pt }
  .note { padding: 1pt 0 1pt 8pt; border-left: 2pt solid ${colors.track}; white-space: pre-wrap }
`

export const REPORT_STYLES: Html = {
  markup: `<style>${PAGE_STYLES}${SUMMARY_STYLES}${CHART_STYLES}${LISTING_STYLES}</style>`,
}
