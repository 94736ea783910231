import type { GoogleCredential, GoogleSignIn } from '../../src/services/googleSignIn'

interface FakeGoogleSignIn extends GoogleSignIn {
  /** `null` cancels the sign-in. */
  accountName: string | null
}

/** Only the dev server and the in-memory server accept this token. */
export function createDevCredential(accountName: string): GoogleCredential {
  return { idToken: `dev:${accountName}`, nonce: 'dev' }
}

export function createFakeGoogleSignIn(accountName: string): FakeGoogleSignIn {
  const googleSignIn: FakeGoogleSignIn = {
    accountName,
    requestCredential: async () =>
      googleSignIn.accountName ? createDevCredential(googleSignIn.accountName) : null,
  }
  return googleSignIn
}
