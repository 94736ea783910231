import { Mutex } from 'async-mutex'
import { createStore } from 'zustand/vanilla'

import { createApiClient } from '../api/client'
import { createPhotoApi } from '../api/photoApi'
import { createAuthenticator } from '../auth/authenticator'
import type { AuthListeners } from '../auth/authenticator'
import type { Credentials } from '../auth/credentials'
import { openAccountDatabase } from '../auth/localAccounts'
import type { Services } from '../services/services'
import type { Database, Queries } from '../storage/database'
import { getLocalState, initializeLocalState } from '../storage/localState'
import { getOutboxCounts, requeueRejectedEntries } from '../storage/outbox'
import { createRetryingJob } from '../sync/retryingJob'
import type { Timestamp } from '../time/localDate'
import type { Account, AccountState } from './account'
import { recoverInterruptedPhoto } from './photoActions'
import { transferPhotos } from './photoTransfers'
import { verifyStoredReceipt } from './premiumActions'
import { loadReadModels } from './readModels'
import { updateReminders } from './reminderActions'
import { startSubscriptions } from './subscriptions'
import { syncAccount } from './syncActions'

type SignOutListeners = Omit<AuthListeners, 'onPremiumRequired'>

/** Waits for no request, so a stored sign-in opens offline. */
export async function openAccount(
  services: Services,
  credentials: Credentials,
  listeners: SignOutListeners,
): Promise<Account> {
  const database = await openAccountDatabase(services, credentials.accountId)
  try {
    return await startAccount(services, database, credentials, listeners)
  } catch (error) {
    // An open connection would keep the file from being deleted.
    await database.close()
    throw error
  }
}

async function startAccount(
  services: Services,
  database: Database,
  credentials: Credentials,
  listeners: SignOutListeners,
): Promise<Account> {
  const initialState = await database.write(async (queries) => {
    await initializeLocalState(queries, services.random.createUuid())
    await requeueRejectedEntries(queries)
    return loadInitialState(queries, services.clock.now())
  })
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
      sync: createRetryingJob((timeoutCount) => syncAccount(account, timeoutCount)),
      photos: createRetryingJob(() => transferPhotos(account)),
      purchase: createRetryingJob(() => verifyStoredReceipt(account)),
      reminders: createRetryingJob(() => updateReminders(account)),
    },
    async close() {
      stopSubscriptions()
      const { reminders, ...networkJobs } = account.jobs
      // A request in flight can take 15 seconds, and fails harmlessly once the database is closed.
      for (const job of Object.values(networkJobs)) void job.stop()
      await Promise.all([authenticator.close(), reminders.stop()])
      await account.mutex.runExclusive(() => database.close())
    },
  }
  const stopSubscriptions = startSubscriptions(account)
  void recoverInterruptedPhoto(account)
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
    timerToConfirm: null,
    requestedScreen: null,
  }
}
