import { LIGHT_THEME } from '../theme/themes'
import { html } from './html'

const { colors } = LIGHT_THEME

// The print view cannot load the app's fonts, so the report uses the system's.
export const REPORT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      10pt/1.4 system-ui,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  header {
    padding: 20pt;
    border-radius: 12pt;
    color: ${colors.onHero};
    background: linear-gradient(135deg, ${colors.heroStart}, ${colors.heroEnd});
  }
  h1 {
    margin: 4pt 0;
    font-size: 22pt;
    line-height: 1.2;
  }
  h2 {
    margin: 20pt 0 8pt;
    font-size: 14pt;
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  small {
    font-size: 8.5pt;
    color: ${colors.textSecondary};
    white-space: pre-wrap;
  }
  .figures {
    display: flex;
    gap: 8pt;
    margin-top: 10pt;
  }
  .figures div {
    flex: 1;
    padding: 10pt;
    border-radius: 10pt;
    background: ${colors.backgroundEnd};
  }
  .figures strong {
    display: block;
    font-size: 16pt;
  }
  table {
    width: 100%;
    margin-bottom: 10pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  thead {
    break-after: avoid;
  }
  th,
  td {
    padding: 4pt 6pt;
    text-align: left;
    vertical-align: top;
    border-bottom: 0.5pt solid ${colors.track};
  }
  th {
    font-size: 8.5pt;
    color: ${colors.textSecondary};
    background: ${colors.backgroundEnd};
  }
  th:first-child {
    width: 46%;
  }
  .bar {
    height: 6pt;
    margin: 3pt 0;
    border-radius: 3pt;
    background: ${colors.track};
  }
  .bar div {
    height: 100%;
    border-radius: inherit;
  }
</style>`
