import { assertSuccess, logUnexpectedError, NetworkError } from '../api/apiError'
import { deleteCredentials, loadCredentials } from '../auth/credentials'
import { deleteLocalAccount } from '../auth/localAccounts'
import { revokeRefreshToken, signInWithGoogle } from '../auth/signInRequests'
import { reconcileReminders } from '../reminders/reconcileReminders'
import type { Account } from './account'
import type { AppInstance, AppPhase, SignOutReason } from './app'
import { openAccount } from './openAccount'

/** Opens the stored sign-in, if there is one. A storage failure deletes nothing. */
export function restoreSignIn(app: AppInstance): Promise<void> {
  return runTransition(app, async () => {
    const credentials = await loadCredentials(app.services.secureStorage)
    if (!credentials) return setPhase(app, { name: 'signed_out', reason: null })

    const { accountId } = credentials
    const account = await openAccount(app.services, credentials, {
      onRefreshRefused: () => void endSignIn(app, accountId, 'refresh_refused'),
      onAccountDeleted: () => void endSignIn(app, accountId, 'account_deleted'),
    })
    setPhase(app, { name: 'signed_in', account })
  })
}

export function closeApp(app: AppInstance): Promise<void> {
  return runTransition(app, async (phase) => {
    setPhase(app, { name: 'starting' })
    if (phase.name === 'signed_in') await phase.account.close()
  })
}

export async function retryStartup(app: AppInstance): Promise<void> {
  if (app.store.getState().phase.name !== 'storage_failed') return
  setPhase(app, { name: 'starting' })
  await restoreSignIn(app)
}

/** For a database file that cannot be opened. The first sync refills the new one. */
export async function replaceLocalDatabase(app: AppInstance): Promise<void> {
  if (app.store.getState().phase.name !== 'storage_failed') return
  setPhase(app, { name: 'starting' })
  await runTransition(app, async () => {
    const credentials = await loadCredentials(app.services.secureStorage)
    if (credentials) await deleteLocalAccount(app.services, credentials.accountId)
  })
  await restoreSignIn(app)
}

export async function signIn(app: AppInstance): Promise<void> {
  if (app.store.getState().phase.name !== 'signed_out') return
  setPhase(app, { name: 'signing_in' })
  try {
    await signInWithGoogle(app.services)
  } catch (error) {
    logUnexpectedError(error)
    const reason = error instanceof NetworkError ? 'server_unreachable' : 'sign_in_failed'
    return setPhase(app, { name: 'signed_out', reason })
  }
  // Android can destroy the activity, which closes this instance, while Google's page is open.
  if (app.store.getState().phase.name === 'signing_in') await restoreSignIn(app)
}

/** Keeps the database: it holds pending changes, and history that the free backup has trimmed. */
export async function signOut(app: AppInstance, account: Account): Promise<void> {
  await endSignIn(app, getAccountId(account), null)
  // When this fails offline, the token is no longer on the phone and expires on the server.
  await revokeRefreshToken(app.services, account.authenticator.getCredentials()).catch(
    logUnexpectedError,
  )
}

/** Rejects, and deletes nothing on the phone, unless the server confirms the deletion. */
export async function deleteAccount(app: AppInstance, account: Account): Promise<void> {
  const accountId = getAccountId(account)
  const result = await account.api.DELETE('/account')
  const wasAlreadyDeleted = result.error?.accountId === accountId
  if (!wasAlreadyDeleted) assertSuccess(result)
  await endSignIn(app, accountId, 'account_deleted')
}

function endSignIn(
  app: AppInstance,
  accountId: string,
  reason: SignOutReason | null,
): Promise<void> {
  const { services } = app
  return runTransition(app, async (phase) => {
    // A slow response can arrive after a sign-out, when another account may be open.
    if (phase.name !== 'signed_in' || getAccountId(phase.account) !== accountId) {
      if (reason !== 'account_deleted') return
      // After a failure, the next sign-in repeats this deletion.
      return deleteLocalAccount(services, accountId).catch(console.error)
    }

    setPhase(app, { name: 'signing_out' })
    await phase.account.close()
    // A failing notification service must not keep the account on the phone.
    await reconcileReminders(services.notifier, [], services.clock.now()).catch(console.error)
    await services.fileExporter.deleteExports()
    if (reason === 'account_deleted') await deleteLocalAccount(services, accountId)
    // Last, so that an interrupted deletion receives the 410 again at the next start.
    await deleteCredentials(services.secureStorage)
    setPhase(app, { name: 'signed_out', reason })
  })
}

function runTransition(
  app: AppInstance,
  transition: (phase: AppPhase) => Promise<void>,
): Promise<void> {
  return app.mutex.runExclusive(async () => {
    try {
      await transition(app.store.getState().phase)
    } catch (error) {
      console.error(error)
      setPhase(app, { name: 'storage_failed' })
    }
  })
}

function getAccountId({ authenticator }: Account): string {
  return authenticator.getCredentials().accountId
}

function setPhase({ store }: AppInstance, phase: AppPhase): void {
  store.setState({ phase })
}
