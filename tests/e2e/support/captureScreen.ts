import { expect } from '@playwright/test'
import type { Page } from '@playwright/test'

import { DURATIONS_MS, MIN_TOUCH_SIZE } from '../../../src/theme/scales'

export const OUTPUT_DIRECTORY = 'screenshots'
const MAX_FULL_HEIGHT = 3000
const LIST_RENDER_DELAY_MS = 1500

// Light comes last, so that a test continues in it.
const COLOR_SCHEMES = ['dark', 'light'] as const
const SMALL_DEVICE = { width: 320, height: 640, insets: { top: 24, bottom: 16 } }
const DEFAULT_DEVICE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } }

type Device = typeof DEFAULT_DEVICE

/** Saves the page at each size and colour scheme, and at full length where it scrolls. */
export async function captureScreen(page: Page, name: string) {
  const fullLengthDevices: Device[] = []
  for (const device of [SMALL_DEVICE, DEFAULT_DEVICE]) {
    await emulateDevice(page, device)
    await saveColorSchemes(page, `${name}-${device.width}`)
    expect.soft(await listSmallTargets(page), `small touch targets in ${name}`).toEqual([])

    if ((await getOverflowHeight(page)) > 0) fullLengthDevices.push(device)
  }
  // These come last because a full-length viewport resets the scroll position.
  for (const device of fullLengthDevices) {
    await emulateFullLength(page, device)
    await saveColorSchemes(page, `full/${name}-${device.width}`)
    if ((await getOverflowHeight(page)) > 0) await captureListEnd(page, name, device)
  }
  await emulateDevice(page, DEFAULT_DEVICE)
}

/** Saves the last screenful of a list that is longer than `MAX_FULL_HEIGHT`. */
async function captureListEnd(page: Page, name: string, device: Device) {
  await emulateDevice(page, device)
  const scrollView = await findScrollView(page)
  await scrollView.evaluate(async (element, renderDelayMs) => {
    let previousHeight = 0
    while (element && element.scrollHeight !== previousHeight) {
      previousHeight = element.scrollHeight
      element.scrollTop = previousHeight
      await new Promise((resolve) => setTimeout(resolve, renderDelayMs))
    }
  }, LIST_RENDER_DELAY_MS)
  await saveColorSchemes(page, `full/${name}-end-${device.width}`)
  await scrollView.evaluate((element) => element && (element.scrollTop = 0))
}

async function emulateDevice(page: Page, { width, height, insets }: Device) {
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.setViewportSize({ width, height })
  await page.waitForTimeout(DURATIONS_MS.emphasis)
}

/** Grows in steps, because a virtualised list renders more rows in a taller viewport. */
async function emulateFullLength(page: Page, device: Device) {
  await emulateDevice(page, device)
  const height = Math.min(device.height + (await getOverflowHeight(page)), MAX_FULL_HEIGHT)
  if (height > device.height) await emulateFullLength(page, { ...device, height })
}

async function saveColorSchemes(page: Page, name: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme })
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
    )
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` })
  }
}

/** The scroll view in the middle of the screen. */
function findScrollView(page: Page) {
  return page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2)
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement
    }
    return element
  })
}

async function getOverflowHeight(page: Page) {
  const scrollView = await findScrollView(page)
  return scrollView.evaluate((element) =>
    element ? element.scrollHeight - element.clientHeight : 0,
  )
}

function listSmallTargets(page: Page) {
  return page
    .locator('button, textarea, input[dir], [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_SIZE,
    )
}
