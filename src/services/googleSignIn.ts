export interface GoogleCredential {
  idToken: string
  nonce: string
}

export interface GoogleSignIn {
  /** Resolves to `null` when the student cancels. */
  requestCredential(): Promise<GoogleCredential | null>
}
