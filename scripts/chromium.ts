import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** Returns the browser's executable: `CHROMIUM_PATH` when set, otherwise `chromium` on `PATH`. */
export function findChromium(): string {
  const configuredPath: string | undefined = process.env.CHROMIUM_PATH
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH must name an existing file, got ${configuredPath}`)
    }
    return configuredPath
  }

  const searchPath: string = process.env.PATH ?? ''
  const executablePath = searchPath
    .split(delimiter)
    .map((directory) => join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath))
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}
