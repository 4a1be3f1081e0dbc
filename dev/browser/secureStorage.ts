import type { SecureStorage } from '@/shared/adapters/SecureStorage';

import { SECURE_STORAGE_PREFIX } from './controls';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};
