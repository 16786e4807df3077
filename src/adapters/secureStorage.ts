import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/services';

// Keeps the session token out of backups, and readable while the screen is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const INSTALLATION_KEY = 'firnline:installation';
/** Version 1.0.0 set no INSTALLATION_KEY, and always cached the signed-in user. */
const CACHE_KEY_PART = ':cache:';

/** The iOS Keychain outlives the app, while AsyncStorage does not. This deletes what is left. */
async function deleteAfterReinstall(key: string): Promise<void> {
  if (await AsyncStorage.getItem(INSTALLATION_KEY)) return;
  const isUpgrade = (await AsyncStorage.getAllKeys()).some((name) => name.includes(CACHE_KEY_PART));
  if (!isUpgrade) await SecureStore.deleteItemAsync(key, options);
  await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    await deleteAfterReinstall(key);
    return SecureStore.getItemAsync(key, options);
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
