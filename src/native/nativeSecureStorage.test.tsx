import * as SecureStore from 'expo-secure-store'

import { nativeSecureStorage } from './nativeSecureStorage'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

it('stores a value for this device only', async () => {
  await nativeSecureStorage.setItem('token', 'secret')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  })
})

it('rejects when the store is unreadable, instead of reporting an absent key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain is locked'))

  await expect(nativeSecureStorage.getItem('token')).rejects.toThrow('keychain is locked')
})
