import type { SecureStorage } from '@/services';

/** Stores each value in localStorage under its own key, unencrypted. */
export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  async setItem(key, value) {
    localStorage.setItem(key, value);
  },
  async removeItem(key) {
    localStorage.removeItem(key);
  },
};
