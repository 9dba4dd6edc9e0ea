import type { Page, Route } from "@playwright/test";

import { setUpDevice } from "@/e2e/support/device";

import { scene } from "./scene";

const LONG_HEADWORD = "International Convention for the Prevention of Pollution from Ships";

async function openEntry(page: Page, headword: string): Promise<void> {
  await page.goto(`/entry?${new URLSearchParams({ headword })}`);
  await page.getByRole("heading", { name: headword }).first().waitFor();
}

scene("entry and compare", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it", "ships"]);
  await openEntry(page, "cell");
  const downloadButton = page.getByRole("button", { name: t("entry.missingPacks.download") });
  await downloadButton.waitFor();
  await captureScreen("entry");

  await page.getByRole("button", { name: t("entry.reportError") }).scrollIntoViewIfNeeded();
  await captureScreen("entry-footer");

  await page.getByRole("button", { name: t("entry.compare") }).click();
  await captureScreen("entry-compare");

  await page.getByRole("button", { name: "胞腔" }).click();
  await page.route("**/packs/*", () => {});
  await downloadButton.click();
  await captureScreen("entry-field-downloading");
});

scene("lookup sheet", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page, ["it", "aerospace"]);
  await openEntry(page, "router");
  const sheet = page.getByRole("dialog");
  await page.getByRole("link", { name: "packets" }).first().click();
  await sheet.getByText(t("entry.sheet.fullEntry")).last().waitFor();
  await captureScreen("entry-sheet");

  await context.setOffline(true);
  await sheet.getByRole("link", { name: "of", exact: true }).first().click();
  await captureScreen("entry-sheet-offline");
});

scene("long headword", async ({ page, captureScreen }) => {
  await setUpDevice(page, ["ships"]);
  await openEntry(page, LONG_HEADWORD);
  await captureScreen("entry-long-headword");
});

scene("phrase offer", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["aerospace"]);
  await openEntry(page, "angle of attack");
  await page.getByRole("link", { name: "attack" }).last().click();
  await page.getByRole("button", { name: t("entry.sheet.fullEntry") }).waitFor();
  await captureScreen("entry-sheet-phrase");
});

scene("suspected misspelling", async ({ page, captureScreen }) => {
  await setUpDevice(page);
  await openEntry(page, "protocal");
  await captureScreen("entry-misspelling");
});

scene("entry loading, failed and not found", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  const pendingRoute = new Promise<Route>((resolve) => {
    void page.route("**/entries?*", resolve, { times: 1 });
  });
  await page.goto("/entry?headword=blorp");
  const route = await pendingRoute;
  await captureScreen("entry-loading");

  await route.abort();
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen("entry-error");

  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByText(t("entry.notFound.online")).waitFor();
  await captureScreen("entry-not-found");
});
