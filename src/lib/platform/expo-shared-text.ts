import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

import type { SharedText } from "./shared-text";

export function createExpoSharedText(): SharedText {
  return {
    consumeText() {
      const payloads = getSharedPayloads();
      clearSharedPayloads();
      // Android classifies a term such as "ASP.NET" as a URL.
      return payloads
        .filter(({ shareType }) => shareType === "text" || shareType === "url")
        .map(({ value }) => value)
        .join("\n\n");
    },
  };
}
