import * as SecureStore from 'expo-secure-store'

import type { SecureStorage } from '../services/secureStorage'

// A token refresh can finish after the screen locks, and a backup must not copy secrets to
// another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Rejects a key that has a character other than a letter, a digit, `.`, `-` or `_`. */
export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
