import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

import type { SharedText } from "./shared-text";

export function createExpoSharedText(): SharedText {
  return {
    consumeText() {
      const payloads = getSharedPayloads();
      clearSharedPayloads();
      return payloads
        .filter(({ shareType }) => shareType === "text")
        .map(({ value }) => value)
        .join("\n\n");
    },
  };
}
