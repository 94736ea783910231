import { noop } from 'es-toolkit'
import { randomBytes, randomUUID } from 'node:crypto'

import { createEmitter } from '../../dev/fakes/emitter'
import { createFakeAdSlot } from '../../dev/fakes/fakeAdSlot'
import { createFakeBilling } from '../../dev/fakes/fakeBilling'
import { createFakeClock } from '../../dev/fakes/fakeClock'
import { createFakeGoogleSignIn } from '../../dev/fakes/fakeGoogleSignIn'
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork'
import type { Transport } from '../../dev/fakes/fakeNetwork'
import { createFakeNotifier } from '../../dev/fakes/fakeNotifier'
import { createFakeSecureStorage } from '../../dev/fakes/fakeSecureStorage'
import { createInMemoryServer } from '../../dev/inMemoryServer'
import type { PhotoPickResult } from '../../src/services/photoPicker'
import type { Services } from '../../src/services/services'
import { createSqlJsDatabaseFiles } from './sqlJsDatabaseFiles'
import { SAMPLE_JPEG_BASE64 } from './studyBuilders'

export type TestServer = Transport & { apiUrl: string }

export interface TestServiceOptions {
  /** Defaults to a new in-memory server. Devices that share one share their accounts. */
  server?: TestServer
  accountName?: string
  date?: string
  time?: string
}

export type TestServices = ReturnType<typeof createTestServices>

/** For tests that inspect the server, or share it between devices. */
export function createServer() {
  return createInMemoryServer(createFakeClock('2027-01-09'))
}

/** One phone. Starting a second app on the same services is reopening the app. */
export function createTestServices(options: TestServiceOptions = {}) {
  const clock = createFakeClock(options.date ?? '2027-01-09', options.time)
  const server = options.server ?? createInMemoryServer(clock)
  const random = {
    createUuid: () => randomUUID(),
    createBytes: async (byteCount: number) => randomBytes(byteCount),
  }
  return {
    apiUrl: server.apiUrl,
    appVersion: '1.0.0',
    adSlot: createFakeAdSlot(),
    appearance: { setColorScheme: noop },
    billing: createFakeBilling({ clock, random }),
    clock,
    databaseFiles: createSqlJsDatabaseFiles(),
    DateTimePicker: () => null,
    fileExporter: createFakeFileExporter(),
    googleSignIn: createFakeGoogleSignIn(options.accountName ?? 'Aspirant'),
    lifecycle: createEmitter<boolean>(),
    network: createFakeNetwork(server),
    notifier: createFakeNotifier(),
    openSystemSettings: async () => {},
    photoPicker: {
      recoverPhoto: async (): Promise<PhotoPickResult> => ({ status: 'cancelled' }),
      pickPhoto: async (): Promise<PhotoPickResult> => ({
        status: 'picked',
        jpegBase64: SAMPLE_JPEG_BASE64,
      }),
    },
    random,
    secureStorage: createFakeSecureStorage(),
  } satisfies Services
}

function createFakeFileExporter() {
  const contentByFileName = new Map<string, string>()
  async function storeFile(fileName: string, content: string) {
    contentByFileName.set(fileName, content)
  }
  return {
    contentByFileName,
    shareCsv: storeFile,
    sharePdf: storeFile,
    deleteExports: async () => contentByFileName.clear(),
  }
}
