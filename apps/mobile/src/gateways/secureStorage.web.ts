import type { SecureStorage } from './secureStorage';

/** Browsers have no keychain. The page's content security policy is what guards these values. */
export const secureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
