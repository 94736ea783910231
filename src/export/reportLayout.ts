import { formatPercent } from '../text/formatNumber'
import { LIGHT_THEME } from '../theme/themes'
import type { Tone } from '../theme/themes'
import { html } from './html'
import type { Html, HtmlValue } from './html'

export const MISSING_VALUE = '–'

/**
 * Joins `heading` to the first block, so that no page ends with a heading. WebKit ignores
 * `break-after: avoid` in print. Without blocks there is no heading either.
 */
export function prependHeading(heading: Html, [firstBlock, ...blocks]: Html[]): Html[] {
  if (!firstBlock) return []
  return [html`<div class="unbroken">${heading}${firstBlock}</div>`, ...blocks]
}

/** `layout` is the class that sets the column widths. */
export function renderRow(
  layout: 'subject' | 'test' | 'chapter' | 'day' | 'month',
  cells: HtmlValue[],
): Html {
  return html`<div class="row ${layout}">${cells.map((cell) => html`<div>${cell}</div>`)}</div>`
}

export function renderTableHeading(title: string, headerRow: Html): Html {
  return html`<h2>${title}</h2>
    <div class="columns">${headerRow}</div>`
}

export function renderBar(ratio: number, tone: Tone): Html {
  const style = `width: ${formatPercent(ratio)}; background: ${LIGHT_THEME.colors[tone]}`
  return html`<div class="bar"><div style="${style}"></div></div>`
}

export function renderColored(content: HtmlValue, tone: Tone): Html {
  return html`<b style="color: ${LIGHT_THEME.colors[tone]}">${content}</b>`
}
