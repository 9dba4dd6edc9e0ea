import type { Page } from "@playwright/test";

import { buildFavourite } from "@/dev/fixtures/build-favourite";
import { API_URL } from "@/e2e/support/addresses";
import { setUpDevice } from "@/e2e/support/device";
import { pressButton } from "@/e2e/support/press-button";
import { storeRecords } from "@/e2e/support/study";

import { scene } from "./scene";

const SAVED_WORDS = [
  { headword: "bandwidth", sentence: "When bandwidth drops, the player lowers its bit rate." },
  { headword: "ballast tank" },
  { headword: "convolutional neural network" },
  { headword: "orthogonal frequency-division multiplexing" },
  { headword: "overfitting", sentence: "Dropout reduces overfitting in large networks." },
  { headword: "router" },
  { headword: "throughput" },
];
const PASTED_LIST =
  "1. routers 路由器\n2. latency 时延\nbandwidth，packet，router\nprotocall\ntort";

async function fetchFavourite(page: Page, { headword, sentence = null }) {
  const response = await page.request.get(`${API_URL}/entries`, { params: { headword } });
  const [entry] = await response.json();
  return buildFavourite(entry.headword, { entryId: entry.id, sentence });
}

scene.beforeEach(({ page }) => setUpDevice(page, ["it"]));

scene("favourites", async ({ page, t, captureScreen }) => {
  const favourites = await Promise.all(SAVED_WORDS.map((word) => fetchFavourite(page, word)));
  await storeRecords(page, "favourites", favourites);
  await page.goto("/study");
  await page.getByText(t("favourites.title"), { exact: true }).waitFor();
  await captureScreen("favourites-tile");
  await page.getByText(t("favourites.title"), { exact: true }).click();
  await page.getByText(t("favourites.missingGloss")).waitFor();
  await captureScreen("favourites");
  await pressButton(page, t("favourites.select"));
  await page.getByRole("checkbox", { name: "bandwidth" }).click();
  await captureScreen("favourites-selection");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("favourites.rowMenu", { headword: "bandwidth" }));
  await captureScreen("favourites-row-menu");
  await pressButton(page, t("favourites.remove"));
  await page
    .getByRole("button", { name: /^router/ })
    .first()
    .click();
  await page.getByRole("link", { name: "router" }).first().click();
  await page.getByRole("button", { name: t("entry.sheet.fullEntry") }).waitFor();
  await captureScreen("favourites-stars");
});

scene("importing a word list", async ({ page, t, captureScreen }) => {
  await page.goto("/favourites");
  await page.getByText(t("favourites.emptyTitle")).waitFor();
  await captureScreen("favourites-empty");
  await pressButton(page, t("favourites.import.title"));
  await captureScreen("import");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, t("favourites.import.chooseFile"));
  const buffer = Buffer.from("\ufeffrouter", "utf16le");
  await (await fileChooser).setFiles({ name: "words.csv", mimeType: "text/csv", buffer });
  await page.getByRole("textbox").fill(PASTED_LIST);
  await captureScreen("import-error");
  await pressButton(page, t("favourites.import.preview"));
  await page.getByRole("checkbox").first().waitFor();
  await captureScreen("import-preview");
  await page.getByRole("radio").last().click();
  await captureScreen("import-not-found");
});
