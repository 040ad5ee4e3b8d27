import type { SecureStore } from "@/lib/services";

/** Unencrypted, unlike the keychain that it stands in for. */
export const browserSecureStore: SecureStore = {
  readValue: async (key) => localStorage.getItem(key),
  writeValue: async (key, value) => localStorage.setItem(key, value),
  deleteValue: async (key) => localStorage.removeItem(key),
};
