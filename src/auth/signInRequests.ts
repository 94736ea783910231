import { assertSuccess, readData } from '../api/apiError'
import { createPublicClient } from '../api/client'
import type { Services } from '../services/services'
import { saveCredentials } from './credentials'
import type { Credentials } from './credentials'
import { deleteLocalAccount, listLocalAccountIds } from './localAccounts'

/** Stores the credentials, unless the student cancels. */
export async function signInWithGoogle(services: Services): Promise<void> {
  const googleCredential = await services.googleSignIn.requestCredential()
  if (!googleCredential) return

  const body = { ...googleCredential, localAccountIds: await listLocalAccountIds(services) }
  const result = await createPublicClient(services).POST('/auth/google', { body })
  const { deletedAccountIds, ...credentials } = readData(result)

  for (const accountId of deletedAccountIds) await deleteLocalAccount(services, accountId)
  await saveCredentials(services.secureStorage, credentials)
}

export async function revokeRefreshToken(
  services: Services,
  { accountId, refreshToken }: Credentials,
): Promise<void> {
  const body = { accountId, refreshToken }
  assertSuccess(await createPublicClient(services).POST('/auth/sign-out', { body }))
}
