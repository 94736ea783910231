// Renders each SVG in assets/icons to the PNG of the same name. Run from the project root.
import { readFile } from 'node:fs/promises'
import { chromium } from '@playwright/test'

import { findChromium } from './chromium'

const ICON_DIRECTORY = 'assets/icons'

const PIXEL_SIZE_BY_NAME = {
  'app-icon': 1024,
  'adaptive-background': 432,
  'adaptive-foreground': 432,
  'adaptive-monochrome': 432,
  notification: 96,
  'splash-light': 512,
  'splash-dark': 512,
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    const page = await browser.newPage()
    for (const [name, pixelSize] of Object.entries(PIXEL_SIZE_BY_NAME)) {
      const svg = await readFile(`${ICON_DIRECTORY}/${name}.svg`, 'utf8')
      await page.setViewportSize({ width: pixelSize, height: pixelSize })
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`)
      await page.screenshot({ path: `${ICON_DIRECTORY}/${name}.png`, omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

void renderIcons()
