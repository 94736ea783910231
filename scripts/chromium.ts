import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** Returns the browser's executable: `CHROMIUM_PATH` when set, otherwise `chromium` on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: Partial<Record<string, string>> = process.env
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH must name an existing file, got ${CHROMIUM_PATH}`)
    }
    return CHROMIUM_PATH
  }

  const executablePath = PATH.split(delimiter)
    .map((directory) => join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath))
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}
