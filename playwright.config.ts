import { defineConfig } from '@playwright/test'

import { findChromium } from './scripts/chromium'
import { API_URL, PREVIEW_PORT } from './tests/e2e/support/addresses'
import { OUTPUT_DIRECTORY } from './tests/e2e/support/captureScreen'

// Accounts are seeded from Node, which must agree with the browser about the date.
process.env.TZ = 'Asia/Kolkata'

export default defineConfig({
  globalSetup: './tests/e2e/support/startServer.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: process.env.TZ,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo export --platform web dev && npx expo serve dev/dist --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    timeout: 600_000,
  },
  projects: [
    { name: 'journeys', testDir: 'tests/e2e/journeys', timeout: 180_000 },
    {
      name: 'screenshots',
      testDir: 'tests/e2e/screenshots',
      // Playwright empties this first, so no outdated image remains.
      outputDir: OUTPUT_DIRECTORY,
      timeout: 600_000,
      // No capture then catches an animation halfway.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
})
