import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn().mockResolvedValue('stored'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a value for this device only', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('reads a stored value', async () => {
  expect(await secureStorage.getItem('key')).toBe('stored');
});

test('removes a value', async () => {
  await secureStorage.removeItem('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
});
