import { object, string } from 'yup'
import type { InferType } from 'yup'

import type { SecureStorage } from '../services/secureStorage'

const STORAGE_KEY = 'credentials'

const credentialsSchema = object({
  accountId: string().required(),
  displayName: string().nullable().defined(),
  email: string().nullable().defined(),
  accessToken: string().required(),
  refreshToken: string().required(),
})

export type Credentials = InferType<typeof credentialsSchema>

export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(STORAGE_KEY)
  return json === null ? null : credentialsSchema.validate(JSON.parse(json))
}

export function saveCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(credentials))
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(STORAGE_KEY)
}
