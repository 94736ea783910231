import { remove } from 'es-toolkit'

import type { components } from '../src/api/schema.generated'
import { createServerAccount } from './inMemoryAccount'
import type { ServerAccount } from './inMemoryAccount'
import { createDeletedResponse, createUnauthorizedResponse } from './inMemoryErrors'

type Schemas = components['schemas']

/** The valid refresh tokens of one device, each mapped to the token that it succeeds. */
interface TokenFamily {
  account: ServerAccount
  parentsByToken: Map<string, string | null>
}

export interface AuthState {
  accounts: ServerAccount[]
  accountsByAccessToken: Map<string, ServerAccount>
  tokenFamilies: TokenFamily[]
}

export function signIn(state: AuthState, request: Schemas['SignInRequest']): Response {
  const { idToken, localAccountIds = [] } = request
  if (!idToken.startsWith('dev:')) return createUnauthorizedResponse('idToken')

  const displayName = idToken.slice('dev:'.length)
  const family = { account: upsertAccount(state, displayName), parentsByToken: new Map() }
  state.tokenFamilies.push(family)
  const body: Schemas['SignInResponse'] = {
    accountId: family.account.id,
    displayName,
    email: null,
    deletedAccountIds: localAccountIds.filter((id) => isAccountDeleted(state, id)),
    ...issueTokens(state, family, null),
  }
  return Response.json(body)
}

export function refreshTokens(state: AuthState, request: Schemas['RefreshRequest']): Response {
  const { accountId, refreshToken } = request
  if (isAccountDeleted(state, accountId)) return createDeletedResponse(accountId)
  const family = state.tokenFamilies.find((candidate) => hasToken(candidate, request))
  if (!family) return createUnauthorizedResponse('refreshToken')

  for (const [token, parent] of family.parentsByToken) {
    if (token !== refreshToken && parent !== refreshToken) family.parentsByToken.delete(token)
  }
  return Response.json(issueTokens(state, family, refreshToken))
}

export function signOut(state: AuthState, request: Schemas['RefreshRequest']): Response {
  remove(state.tokenFamilies, (family) => hasToken(family, request))
  return new Response(null, { status: 204 })
}

function upsertAccount({ accounts }: AuthState, displayName: string): ServerAccount {
  const existingAccount = accounts.find(({ name, isDeleted }) => name === displayName && !isDeleted)
  if (existingAccount) return existingAccount

  const account = createServerAccount(displayName)
  accounts.push(account)
  return account
}

function issueTokens(
  state: AuthState,
  family: TokenFamily,
  parentToken: string | null,
): Schemas['RefreshResponse'] {
  const tokens = { accessToken: crypto.randomUUID(), refreshToken: crypto.randomUUID() }
  state.accountsByAccessToken.set(tokens.accessToken, family.account)
  family.parentsByToken.set(tokens.refreshToken, parentToken)
  return tokens
}

function hasToken(family: TokenFamily, request: Schemas['RefreshRequest']): boolean {
  return family.account.id === request.accountId && family.parentsByToken.has(request.refreshToken)
}

function isAccountDeleted({ accounts }: AuthState, accountId: string): boolean {
  return accounts.some(({ id, isDeleted }) => id === accountId && isDeleted)
}
