import type { SecureStore } from "@/src/lib/platform/secure-store";

export function createBrowserSecureStore(): SecureStore {
  return {};
}
