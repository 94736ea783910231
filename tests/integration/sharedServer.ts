import { randomUUID } from 'node:crypto'
import { afterAll, vi } from 'vitest'

import { startDevServer } from '../support/devServer'
import type { TestServiceOptions } from '../support/testServices'
import { startDevice } from '../support/vitestDevice'

/** One Rust server for a test file. Tests are isolated by using accounts of their own. */
export async function startSharedServer(environment?: Record<string, string>) {
  const server = await startDevServer({ environment })
  afterAll(server.stop)
  return server
}

/** Each call of the returned function starts another phone on the same new account. */
export function createDeviceFactory(options: TestServiceOptions) {
  const accountName = randomUUID()
  return () => startDevice({ accountName, ...options })
}

export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 30_000 })
}
