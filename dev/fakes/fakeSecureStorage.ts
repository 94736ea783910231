import type { SecureStorage } from '../../src/services/secureStorage'

interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>()
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value)
    },
    async deleteItem(key) {
      items.delete(key)
    },
  }
}
