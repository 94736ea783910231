import { asyncNoop } from 'es-toolkit'
import { openDatabaseAsync } from 'expo-sqlite'
import { createStore } from 'zustand'

import { createSqlConnection } from '../src/native/sqlConnection'
import type { DatabaseFiles } from '../src/services/databaseFiles'
import type { GoogleSignIn } from '../src/services/googleSignIn'
import type { Services } from '../src/services/services'
import { createDevCredential } from './fakes/fakeGoogleSignIn'
import { seedSampleAccount } from './samples/sampleAccounts'
import type { SampleAccount } from './samples/sampleAccounts'

type ChooserState =
  | { step: 'hidden' | 'seeding' }
  | { step: 'choosing'; onChoose(sample: SampleAccount | null): void }

const inMemoryDatabaseFiles: DatabaseFiles = {
  open: async () => createSqlConnection(await openDatabaseAsync(':memory:')),
  delete: asyncNoop,
}

export const chooserStore = createStore<ChooserState>(() => ({ step: 'hidden' }))

/** Shows `AccountChooser` in place of Google's page. */
export function createDevSignIn(services: Services): GoogleSignIn {
  return {
    async requestCredential() {
      const sample = await new Promise<SampleAccount | null>((onChoose) =>
        chooserStore.setState({ step: 'choosing', onChoose }),
      )
      try {
        if (!sample) return null
        chooserStore.setState({ step: 'seeding' })
        if (sample.tier)
          await seedSampleAccount({ ...services, databaseFiles: inMemoryDatabaseFiles }, sample)
        return createDevCredential(sample.name)
      } finally {
        chooserStore.setState({ step: 'hidden' })
      }
    },
  }
}
