import type { SecureStore } from "./secure-store";

export function createExpoSecureStore(): SecureStore {
  return {};
}
