import type { SecureStore } from "@/src/lib/platform/secure-store";

const KEY_PREFIX = "secure-store/";

export function createBrowserSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
