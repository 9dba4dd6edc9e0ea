import * as ExpoSecureStore from "expo-secure-store";

import type { SecureStore } from "./secure-store";

export function createExpoSecureStore(): SecureStore {
  // "After first unlock", because iOS may launch the app while the phone is locked.
  const options = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => ExpoSecureStore.getItemAsync(key, options),
    setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, options),
    removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, options),
  };
}
