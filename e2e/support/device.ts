import type { Page } from "@playwright/test";

import { API_URL } from "./addresses";

/**
 * Gives `page` the stored state of a phone past its first run, with the packs of `fieldIds`
 * installed. The first-run test covers the same through the interface, which takes longer.
 */
export async function setUpDevice(page: Page, fieldIds: string[] = []): Promise<void> {
  await openBlankPage(page);
  await page.evaluate(
    async ({ apiUrl, fieldIds }) => {
      const fetchJson = async (path) => (await fetch(apiUrl + path)).json();
      const storeValue = (key, value) =>
        localStorage.setItem(key, JSON.stringify({ formatVersion: 1, value }));

      const dictionaries = await fetchJson("/packs");
      storeValue("content/catalogue", { fields: await fetchJson("/fields"), dictionaries });
      storeValue("device/settings", {
        theme: "system",
        language: "system",
        hasCompletedFirstRun: true,
      });

      const opening = indexedDB.open("packs");
      opening.onupgradeneeded = () => opening.result.createObjectStore("files");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      for (const { id, checksum } of dictionaries.filter(({ fieldId }) =>
        fieldIds.includes(fieldId),
      )) {
        const pack = await (await fetch(`${apiUrl}/packs/${id}`)).blob();
        const transaction = opening.result.transaction("files", "readwrite");
        transaction.objectStore("files").put([pack], `${id}.${checksum}.sqlite`);
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      }
    },
    { apiUrl: API_URL, fieldIds },
  );
}

/** Opens a page on the app's origin without starting the app. */
async function openBlankPage(page: Page): Promise<void> {
  await page.route("**/index.bundle*", (route) => route.fulfill({ body: "" }), { times: 1 });
  await page.goto("/");
}
