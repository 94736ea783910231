import { invariant } from 'es-toolkit'

import type { Services } from '../src/services/services'
import type { Account } from '../src/state/account'
import { createAppInstance } from '../src/state/app'
import type { AppInstance } from '../src/state/app'
import { restoreSignIn, signIn } from '../src/state/authActions'

interface HeadlessApp {
  app: AppInstance
  account: Account
}

/** The app without its screens: signed in and, when online, synced. */
export async function startHeadlessApp(services: Services): Promise<HeadlessApp> {
  const app = createAppInstance(services)
  await restoreSignIn(app)
  await signIn(app)

  const { phase } = app.store.getState()
  invariant(
    phase.name === 'signed_in',
    `expected phase signed_in, got ${JSON.stringify(phase.name)}`,
  )
  if (phase.account.store.getState().isOnline) await phase.account.jobs.sync.runNow()
  return { app, account: phase.account }
}
