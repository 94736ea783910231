import { chromium } from '@playwright/test'
import type { Browser } from '@playwright/test'
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest'

import { findChromium } from '../../scripts/chromium'
import type { ExportData } from '../../src/export/exportData'
import { buildReportHtml } from '../../src/export/reportHtml'
import { createExportData, createExportDataWithText } from '../support/studyBuilders'

// An A4 page without its 14 mm margins, in CSS pixels.
const PRINTABLE_AREA = { width: 688, height: 1017 }
const SCRIPT_TEXT = '<script>document.title = "executed"</script>'
const HANDLER_TEXT = `"><svg onload="document.title = 'executed'">`

let browser: Browser

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() })
})

afterAll(() => browser.close())

async function openReport(data: ExportData) {
  const page = await browser.newPage({ viewport: PRINTABLE_AREA, offline: true })
  onTestFinished(() => page.close())
  await page.setContent(buildReportHtml(data))
  return page
}

/** The size of each page of the printed PDF, in points. */
async function listPageSizes(data: ExportData) {
  const page = await openReport(data)
  const pdf = await page.pdf({ preferCSSPageSize: true })
  const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)
  return [...mediaBoxes].map((match) => match.slice(1).map(Number).map(Math.round))
}

it('prints an empty account on one A4 page', async () => {
  expect(await listPageSizes(createExportData())).toEqual([[595, 842]])
})

it('continues a note of 200 lines over further pages', async () => {
  const { notesByTopicId } = createExportDataWithText('Formula\n'.repeat(200))

  const pageSizes = await listPageSizes(createExportData({ notesByTopicId }))

  expect(pageSizes.length).toBeGreaterThanOrEqual(4)
})

it.each(['प्रकाश, "λ"', '=1+1', 'a &amp; b <!--', SCRIPT_TEXT, HANDLER_TEXT])(
  'shows %j as text in the display name, a test name and a note',
  async (text) => {
    const page = await openReport(createExportDataWithText(text))

    expect(await page.getByText(text, { exact: true }).allInnerTexts()).toEqual([text, text, text])
  },
)

it.each([SCRIPT_TEXT, HANDLER_TEXT])('does not execute %j while printing', async (text) => {
  const page = await openReport(createExportDataWithText(text))

  await page.pdf()

  expect(await page.title()).toBe('Smaran progress report')
})

it('keeps the line breaks and indentation of a note', async () => {
  const { notesByTopicId } = createExportDataWithText('J = F × t\n  = Δp')

  const page = await openReport(createExportData({ notesByTopicId }))

  expect(await page.locator('body').innerText()).toMatch(/J = F × t\n+ {2}= Δp/)
})

it('wraps 2,000 characters without spaces inside the page width', async () => {
  const page = await openReport(createExportDataWithText('W'.repeat(2000)))

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(688)
})
