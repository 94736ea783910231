import { test as baseTest, expect } from '@playwright/test'
import type { Page } from '@playwright/test'
import { randomInt } from 'node:crypto'

import { captureScreen } from './captureScreen'
import { Phone } from './phone'

// Chromium itself logs a request that was in flight when a test went offline.
const OFFLINE_REQUEST_LOG = 'net::ERR_INTERNET_DISCONNECTED'

function createAccountName() {
  return `Aspirant ${randomInt(1_000_000)}`
}

function collectErrors(page: Page) {
  const errors: string[] = []
  page.on('pageerror', (error) => errors.push(String(error.stack)))
  page.on('console', (message) => {
    const isError = message.type() === 'error' && !message.text().includes(OFFLINE_REQUEST_LOG)
    if (isError) errors.push(`${message.text()} at ${message.location().url}`)
  })
  return errors
}

/** Fails on any console error or page error. Both phones share one new account. */
export const journeyTest = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  async phone({ page }, provide) {
    const errors = collectErrors(page)
    await provide(new Phone(page, createAccountName()))
    expect(errors).toEqual([])
  },
  async secondPhone({ browser, phone }, provide) {
    const page = await browser.newPage()
    const errors = collectErrors(page)
    await provide(new Phone(page, phone.accountName))
    await page.close()
    expect(errors).toEqual([])
  },
})

export const screenshotTest = baseTest.extend<{
  phone: Phone
  captureScreen(name: string): Promise<void>
}>({
  phone: ({ page }, provide) => provide(new Phone(page, createAccountName())),
  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
})
