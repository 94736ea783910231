import { Mutex } from 'async-mutex'
import { createStore } from 'zustand/vanilla'

import { createApiClient } from '../api/client'
import { createPhotoApi } from '../api/photoApi'
import { createAuthenticator } from '../auth/authenticator'
import type { AuthListeners } from '../auth/authenticator'
import type { Credentials } from '../auth/credentials'
import { openAccountDatabase } from '../auth/localAccounts'
import type { Services } from '../services/services'
import type { Queries } from '../storage/database'
import { getLocalState } from '../storage/localState'
import { getOutboxCounts, requeueRejectedEntries } from '../storage/outbox'
import { createRetryingJob } from '../sync/retryingJob'
import type { Timestamp } from '../time/localDate'
import type { Account, AccountState } from './account'
import { transferPhotos } from './photoTransfers'
import { verifyStoredReceipt } from './premiumActions'
import { loadReadModels } from './readModels'
import { updateReminders } from './reminderActions'
import { startSubscriptions } from './subscriptions'
import { syncAccount } from './syncActions'

/** Waits for no request, so a stored sign-in opens offline. */
export async function openAccount(
  services: Services,
  credentials: Credentials,
  listeners: Omit<AuthListeners, 'onPremiumRequired'>,
): Promise<Account> {
  const database = await openAccountDatabase(services, credentials.accountId)
  await database.write(requeueRejectedEntries)
  const initialState = await database.read((queries) =>
    loadInitialState(queries, services.clock.now()),
  )
  const store = createStore(() => initialState)
  const authenticator = createAuthenticator(services, credentials, {
    ...listeners,
    onPremiumRequired: () => store.setState({ requestedScreen: 'Paywall' }),
  })

  const account: Account = {
    services,
    store,
    database,
    authenticator,
    api: createApiClient(services.apiUrl, authenticator.send),
    photoApi: createPhotoApi(services.apiUrl, authenticator.send),
    mutex: new Mutex(),
    jobs: {
      sync: createRetryingJob((failureCount) => syncAccount(account, failureCount)),
      photos: createRetryingJob(() => transferPhotos(account)),
      purchase: createRetryingJob(() => verifyStoredReceipt(account)),
      reminders: createRetryingJob(() => updateReminders(account)),
    },
    async close() {
      stopSubscriptions()
      authenticator.close()
      const { reminders, ...networkJobs } = account.jobs
      // A request in flight can take 15 seconds, and fails harmlessly once the database is closed.
      for (const job of Object.values(networkJobs)) void job.stop()
      await reminders.stop()
      await account.mutex.runExclusive(() => database.close())
    },
  }
  const stopSubscriptions = startSubscriptions(account)
  return account
}

async function loadInitialState(queries: Queries, now: Timestamp): Promise<AccountState> {
  return {
    ...(await loadReadModels(queries)),
    ...(await getOutboxCounts(queries)),
    localState: await getLocalState(queries),
    now,
    changeCountByType: {},
    isOnline: true,
    isSyncing: false,
    hasSyncFailed: false,
    pulledRecordCount: 0,
    notificationPermission: null,
    snackbar: null,
    milestone: null,
    isConfirmingTimer: false,
    requestedScreen: null,
  }
}
