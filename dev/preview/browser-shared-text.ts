import type { SharedText } from "@/src/lib/platform/shared-text";

export function createBrowserSharedText(): SharedText {
  return {};
}
