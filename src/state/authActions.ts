import { assertSuccess, logUnexpectedError, NetworkError } from '../api/apiError'
import { deleteCredentials, loadCredentials } from '../auth/credentials'
import { deleteLocalAccount } from '../auth/localAccounts'
import { revokeRefreshToken, signInWithGoogle } from '../auth/signInRequests'
import { reconcileReminders } from '../reminders/reconcileReminders'
import type { Account } from './account'
import type { AppInstance, AppPhase, SignOutReason } from './app'
import { openAccount } from './openAccount'

/** Opens the stored sign-in, if there is one. A storage failure deletes nothing. */
export async function restoreSignIn(app: AppInstance): Promise<void> {
  try {
    const credentials = await loadCredentials(app.services.secureStorage)
    if (!credentials) return setPhase(app, { name: 'signed_out', reason: null })

    const account = await openAccount(app.services, credentials, {
      onRefreshRefused: () => void endSignIn(app, 'refresh_refused'),
      onAccountDeleted: () => void endSignIn(app, 'account_deleted'),
    })
    setPhase(app, { name: 'signed_in', account })
  } catch (error) {
    console.error(error)
    setPhase(app, { name: 'storage_failed' })
  }
}

export async function closeApp(app: AppInstance): Promise<void> {
  const { phase } = app.store.getState()
  setPhase(app, { name: 'starting' })
  if (phase.name === 'signed_in') await phase.account.close()
}

export async function retryStartup(app: AppInstance): Promise<void> {
  if (app.store.getState().phase.name !== 'storage_failed') return
  setPhase(app, { name: 'starting' })
  await restoreSignIn(app)
}

export async function signIn(app: AppInstance): Promise<void> {
  if (app.store.getState().phase.name !== 'signed_out') return
  setPhase(app, { name: 'switching' })
  try {
    await signInWithGoogle(app.services)
  } catch (error) {
    const reason = error instanceof NetworkError ? 'server_unreachable' : 'sign_in_failed'
    return setPhase(app, { name: 'signed_out', reason })
  }
  await restoreSignIn(app)
}

/** Keeps the database: it holds pending changes, and history that the free backup has trimmed. */
export async function signOut(app: AppInstance, account: Account): Promise<void> {
  await endSignIn(app, null)
  // When this fails offline, the token is no longer on the phone and expires on the server.
  await revokeRefreshToken(app.services, account.authenticator.getCredentials()).catch(
    logUnexpectedError,
  )
}

/** Rejects, and deletes nothing on the phone, unless the server confirms the deletion. */
export async function deleteAccount(app: AppInstance, account: Account): Promise<void> {
  assertSuccess(await account.api.DELETE('/account'))
  await endSignIn(app, 'account_deleted')
}

async function endSignIn(app: AppInstance, reason: SignOutReason | null): Promise<void> {
  const { services, store } = app
  const { phase } = store.getState()
  if (phase.name !== 'signed_in') return

  const { accountId } = phase.account.authenticator.getCredentials()
  setPhase(app, { name: 'switching' })
  try {
    await phase.account.close()
    await reconcileReminders(services.notifier, [])
    await services.fileExporter.deleteExports()
    if (reason === 'account_deleted') await deleteLocalAccount(services, accountId)
    // Last, so that an interrupted deletion meets the 410 again at the next start.
    await deleteCredentials(services.secureStorage)
    setPhase(app, { name: 'signed_out', reason })
  } catch (error) {
    console.error(error)
    setPhase(app, { name: 'storage_failed' })
  }
}

function setPhase({ store }: AppInstance, phase: AppPhase): void {
  store.setState({ phase })
}
