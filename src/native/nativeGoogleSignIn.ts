import { AuthRequest } from 'expo-auth-session'
import { randomUUID } from 'expo-crypto'

import { readData } from '../api/apiError'
import { createPublicClient } from '../api/client'
import type { GoogleSignIn } from '../services/googleSignIn'
import type { Network } from '../services/network'

const REDIRECT_URI = 'smaran://auth'

/** The authorization code flow with PKCE, relayed by the server, which holds the client secret. */
export function createNativeGoogleSignIn(apiUrl: string, network: Network): GoogleSignIn {
  const client = createPublicClient({ apiUrl, network })

  return {
    async requestCredential() {
      const nonce = randomUUID()
      const request = new AuthRequest({
        // Required by `AuthRequest`. The server sends Google its own client id.
        clientId: 'smaran',
        redirectUri: REDIRECT_URI,
        state: randomUUID(),
        usePKCE: true,
        extraParams: { nonce },
      })
      const result = await request.promptAsync({
        authorizationEndpoint: `${apiUrl}/auth/google/authorize`,
      })

      // `access_denied` is Cancel on Google's consent page.
      if (result.type === 'error' && result.error?.code !== 'access_denied') {
        throw new Error(`Google authorization failed with ${result.error?.code}`)
      }
      if (result.type !== 'success') return null

      const { code } = result.params
      const { codeVerifier } = request
      if (!code || !codeVerifier) {
        throw new Error('Google authorization ended without code or codeVerifier')
      }
      const { idToken } = readData(
        await client.POST('/auth/google/token', { body: { code, codeVerifier } }),
      )
      return { idToken, nonce }
    },
  }
}
