import type { Page } from "@playwright/test";

import { API_URL } from "./addresses";

export const PACK_URL_PATTERN = `${API_URL}/packs/*`;

/** Serves `chunkCount` pack requests and leaves the next ones pending. Resolves at the first. */
export function stallDownloadsAfter(page: Page, chunkCount: number): Promise<void> {
  let requestCount = 0;
  return new Promise((resolve) => {
    void page.route(PACK_URL_PATTERN, (route) => {
      requestCount += 1;
      return requestCount <= chunkCount ? route.continue() : resolve();
    });
  });
}
