export interface SecureStorage {
  /** Resolves to `null` only when `key` is absent. Rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  deleteItem(key: string): Promise<void>
}
