import type { SecureStorage } from "@/services/storage";

import { SECURE_STORAGE_PREFIX } from "../storageKeys";

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};
