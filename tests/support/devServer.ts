import { execFile, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { createInterface } from 'node:readline'
import type { Readable } from 'node:stream'
import { promisify } from 'node:util'

import type { Transport } from '../../dev/fakes/fakeNetwork'
import { openWebSocket } from '../../src/services/openWebSocket'

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/smaran_dev'
const LISTENING_PREFIX = 'listening on '

interface DevServerOptions {
  /** The directory under `server/target` that holds the binary. */
  profile?: 'debug' | 'release'
  /** 0 selects a free port. */
  port?: number
  environment?: Record<string, string>
}

export interface DevServer extends Transport {
  apiUrl: string
  databaseUrl: string
  processId: number | undefined
  /** Runs the free tier's 30-day trim. */
  trimHistory(): Promise<void>
  /** Stops the process and drops its database. */
  stop(): Promise<void>
}

/** Starts the built Rust dev server on a new database. The working directory is the project root. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { profile = 'debug', port = 0, environment } = options
  const databaseName = `smaran_test_${randomUUID().replaceAll('-', '')}`
  const databaseUrl = getDatabaseUrl(databaseName)
  const serverProcess = spawn(resolve('server/target', profile, 'smaran-dev-server'), {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      RUST_LOG: 'error',
      ...process.env,
      ...environment,
      DATABASE_URL: databaseUrl,
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
    },
  })
  await once(serverProcess, 'spawn')
  const processExit = once(serverProcess, 'exit')

  async function stop(): Promise<void> {
    serverProcess.kill()
    await processExit
    await dropDatabase(databaseName)
  }

  const apiUrl = await readApiUrl(serverProcess.stdout)
  if (apiUrl === null) {
    await stop()
    throw new Error(`smaran-dev-server exited at startup with code ${serverProcess.exitCode}`)
  }
  return {
    apiUrl,
    databaseUrl,
    processId: serverProcess.pid,
    fetch: (url, init) => fetch(url, init),
    openSocket: openWebSocket,
    async trimHistory() {
      const response = await fetch(`${apiUrl}/dev/trim`, { method: 'POST' })
      if (!response.ok) throw new Error(`POST /dev/trim failed with status ${response.status}`)
    },
    stop,
  }
}

/** Resolves to `null` when `output` ends before the server listens. */
async function readApiUrl(output: Readable): Promise<string | null> {
  for await (const line of createInterface(output)) {
    if (line.startsWith(LISTENING_PREFIX)) return line.slice(LISTENING_PREFIX.length)
  }
  return null
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

async function dropDatabase(databaseName: string): Promise<void> {
  const flags = ['--if-exists', '--force', `--maintenance-db=${getDatabaseUrl('postgres')}`]
  await promisify(execFile)('dropdb', [...flags, databaseName])
}
