import { API_URL } from "@/e2e/support/addresses";
import { setUpDevice } from "@/e2e/support/device";
import { PACK_URL_PATTERN, stallDownloadsAfter } from "@/e2e/support/packs";
import { pressButton } from "@/e2e/support/press-button";

import { scene } from "./scene";

const CATALOGUE_URL = `${API_URL}/packs`;
const TOUR_PAGE_COUNT = 5;

scene("first run", async ({ page, t, captureScreen }) => {
  await page.goto("/");
  await page.getByText(t("welcome.takeTour")).waitFor();
  await captureScreen("welcome");

  await page.route(CATALOGUE_URL, (route) => route.abort());
  await pressButton(page, t("welcome.start"));
  await page.getByText(t("welcome.fields.offline")).waitFor();
  await captureScreen("welcome-offline");

  await page.unroute(CATALOGUE_URL);
  await pressButton(page, t("common.retry"));
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(3).click();
  await captureScreen("welcome-fields");
});

scene("tour", async ({ page, t, captureScreen }) => {
  await page.goto("/tour");
  for (let position = 1; position <= TOUR_PAGE_COUNT; position++) {
    if (position > 1) await pressButton(page, t("welcome.tour.next"));
    await page
      .getByLabel(t("welcome.tour.position", { position, pageCount: TOUR_PAGE_COUNT }))
      .waitFor();
    await captureScreen(`tour-${position}`);
  }
});

scene("packs in every state", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page, ["aerospace", "ships"]);
  const published = await (await page.request.get(CATALOGUE_URL)).json();
  const json = published
    .filter(({ id }) => id !== "spaceflight")
    .map((pack) => (pack.fieldId === "ships" ? { ...pack, checksum: "newer" } : pack));
  await page.route(CATALOGUE_URL, (route) => route.fulfill({ json }));
  await page.goto("/packs");
  const downloadButtons = page.getByRole("button", {
    name: new RegExp(`^${t("packs.action.download")} `),
  });

  await page.route(`${API_URL}/packs/chemistry*`, (route) => route.abort());
  await downloadButtons.nth(1).click();
  await page.getByText(t("packs.action.resume"), { exact: true }).last().waitFor();
  const stalled = stallDownloadsAfter(page, 20);
  await downloadButtons.first().click();
  await stalled;
  await captureScreen("packs");

  await context.setOffline(true);
  await page.unroute(PACK_URL_PATTERN);
  await page.getByText(t("packs.offline.message")).waitFor();
  await captureScreen("packs-offline");

  await page.getByRole("button", { name: t("packs.action.remove") }).scrollIntoViewIfNeeded();
  await captureScreen("packs-withdrawn");
});

scene("the dictionaries of a field", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["law"]);
  await page.goto("/packs/law");
  await page.getByText(t("packs.sources")).nth(1).click();
  await captureScreen("packs-field");

  await page
    .getByRole("button", { name: t("packs.action.remove") })
    .first()
    .click();
  await captureScreen("packs-remove");
});

scene("packs without a catalogue", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.evaluate(() => localStorage.removeItem("content/catalogue"));
  await page.route(CATALOGUE_URL, () => {});
  await page.goto("/packs");
  await page.getByRole("heading", { name: t("packs.title") }).waitFor();
  await captureScreen("packs-loading");

  await page.route(CATALOGUE_URL, (route) => route.abort());
  await page.reload();
  await page.getByRole("heading", { name: t("common.errors.offline") }).waitFor();
  await captureScreen("packs-error");
});
