import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());

test('stores a value for this device only', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('deletes the value that an earlier installation left', async () => {
  await secureStorage.getItem('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
});

test('deletes nothing at later starts', async () => {
  await secureStorage.getItem('key');
  jest.clearAllMocks();

  await secureStorage.getItem('key');

  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
});

test('keeps the session of a user who upgrades from 1.0.0', async () => {
  await AsyncStorage.setItem('firnline:v1:user-id:cache:["me"]', '{}');

  await secureStorage.getItem('key');

  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
});
