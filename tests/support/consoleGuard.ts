import { format } from 'node:util'

let messages: string[] = []
let allowedPatterns: RegExp[] = []

/** Fails each test that calls `console.error` or `console.warn` without allowing the message. */
export function installConsoleGuard() {
  beforeEach(() => {
    messages = []
    allowedPatterns = []
    jest.spyOn(console, 'error').mockImplementation(recordMessage)
    jest.spyOn(console, 'warn').mockImplementation(recordMessage)
  })

  afterEach(() => {
    const message = messages.find((text) => !allowedPatterns.some((pattern) => pattern.test(text)))
    if (message) throw new Error(`unexpected console message: ${message}`)
  })
}

export function allowConsoleMessage(pattern: RegExp) {
  allowedPatterns.push(pattern)
}

function recordMessage(...values: unknown[]) {
  messages.push(format(...values))
}
