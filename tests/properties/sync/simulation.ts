import type { Note } from '../../../src/notes/topicNote'
import type { Network } from '../../../src/services/network'
import { createDeviceFromServices } from '../../support/testDevice'
import type { TestDevice } from '../../support/testDevice'
import { createServer, createTestServices } from '../../support/testServices'
import { flushPromises, syncDevices } from '../../support/vitestDevice'
import { createExpectedState } from './expectedState'

export const DEVICE_COUNT = 3
// Small enough that faults also hit the middle of a paged pull.
const PAGE_SIZE = 8

export interface Client {
  index: number
  device: TestDevice
  originalFetch: Network['fetch']
  /** The text of each note editor that is still open. */
  draftsByTopicId: Map<string, Note>
  undo?: () => Promise<void>
}

export type Simulation = ReturnType<typeof createSimulation>

export function createSimulation() {
  return {
    server: createServer(),
    clients: [] as Client[],
    expected: createExpectedState(),
    sentPushes: [] as Parameters<Network['fetch']>[],
    barriers: [] as { release(): void }[],
    /** Makes ids, words and durations unique, and the same on every run of a seed. */
    counter: 0,
  }
}

export async function addClient(simulation: Simulation) {
  const { server, clients, sentPushes } = simulation
  function fetch(url: string, init: RequestInit) {
    if (url.endsWith('/sync/push')) sentPushes.push([url, init])
    return server.fetch(url.replace(/limit=\d+/, `limit=${PAGE_SIZE}`), init)
  }

  const services = createTestServices({ server: { ...server, fetch } })
  services.random.createUuid = () => `0-0-0-0-${++simulation.counter}`
  clients.push({
    index: clients.length,
    device: await createDeviceFromServices(services),
    originalFetch: services.network.fetch,
    draftsByTopicId: new Map(),
  })
}

/** Ends every fault, and syncs every device. */
export async function recoverNetwork({ clients, barriers }: Simulation) {
  for (const { device, originalFetch } of clients) device.services.network.fetch = originalFetch
  for (const barrier of barriers) barrier.release()
  await flushPromises()
  await syncDevices(...clients.map((client) => client.device))
}

/** sql.js frees a database's memory only when the file is deleted. */
export async function closeSimulation({ clients }: Simulation) {
  for (const { device } of clients) {
    const { databaseFiles } = device.services
    await device.close()
    for (const fileName of databaseFiles.filesByName.keys()) await databaseFiles.delete(fileName)
  }
}
