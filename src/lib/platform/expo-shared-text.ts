import type { SharedText } from "./shared-text";

export function createExpoSharedText(): SharedText {
  return {};
}
