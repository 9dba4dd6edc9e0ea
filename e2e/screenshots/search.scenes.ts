import type { Page } from "@playwright/test";

import { setUpDevice } from "@/e2e/support/device";

import { scene } from "./scene";

const SEARCH_ROUTES = /\/(entries\?|suggest$)/;

async function submitSearch(page: Page, query: string, expectedText: string): Promise<void> {
  await page.getByRole("searchbox").fill(query);
  await page.keyboard.press("Enter");
  await page.getByText(expectedText).first().waitFor();
}

scene("home and results", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it", "ships", "general"]);
  await page.goto("/");
  await page.getByText(t("search.recent.examples")).waitFor();
  await captureScreen("search-home");

  await submitSearch(page, "port", t("search.sections.bestMatches"));
  await captureScreen("search-results");
  await submitSearch(page, "transf", "transform");
  await captureScreen("search-prefix");
  await submitSearch(page, "protocal", t("search.sections.suggestions"));
  await captureScreen("search-suggestions");
  await submitSearch(page, "*tion", t("search.narrowHint"));
  await captureScreen("search-wildcard");
  await submitSearch(page, "graph-based routers", t("search.sections.parts"));
  await captureScreen("search-phrase");
});

scene("reverse lookup", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await page.goto("/");
  await submitSearch(page, "基于深度学习的图像分割", t("search.sections.nearCandidates"));
  await captureScreen("search-near-meanings");
  await submitSearch(page, "带宽", t("search.sections.candidates"));
  await captureScreen("search-reverse");

  await page
    .getByRole("button", { name: /^bandwidth/ })
    .first()
    .click();
  await page.getByRole("button", { name: t("common.back"), exact: true }).click();
  await page.getByRole("button", { name: t("search.input.clear") }).click();
  await captureScreen("search-recent");
});

scene("notices", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["ships"]);
  await page.goto("/");
  await submitSearch(page, "z*", t("search.wildcard.hint"));
  await captureScreen("search-wildcard-hint");
  await submitSearch(page, "The router forwards packets. ".repeat(8), t("search.tooLong.title"));
  await captureScreen("search-too-long");

  await page.getByRole("checkbox").nth(1).click();
  await submitSearch(page, "ballast tank", t("search.otherFields.message"));
  await captureScreen("search-other-fields");
  await submitSearch(page, "qqqzzzxxxjjj", t("search.noMatch.message"));
  await captureScreen("search-no-match");
});

scene("without packs", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/");
  await page.getByText(t("search.packs.none")).waitFor();
  await captureScreen("search-home-no-packs");

  await submitSearch(page, "cell", t("search.group.online"));
  await captureScreen("search-online");

  await page.route("**/packs/*", () => {});
  await page.getByRole("button", { name: t("entry.missingPacks.download") }).click();
  await page.getByRole("button", { name: t("search.input.clear") }).click();
  await captureScreen("search-downloading");

  await context.setOffline(true);
  await submitSearch(page, "router", t("search.packs.noneOffline"));
  await captureScreen("search-offline");
});

scene("loading and server error", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/");

  await page.route(SEARCH_ROUTES, () => {});
  await page.getByRole("searchbox").fill("latency");
  await page.waitForRequest(SEARCH_ROUTES);
  await captureScreen("search-loading");

  await page.route(SEARCH_ROUTES, (route) => route.fulfill({ status: 503 }));
  await submitSearch(page, "router", t("common.retry"));
  await captureScreen("search-error");
});

scene("corrupt pack", async ({ page, t, captureScreen }) => {
  await page.route("**/packs/naval-architecture", (route) => route.fulfill({ body: "corrupt" }));
  await setUpDevice(page, ["ships"]);
  await page.goto("/");

  await submitSearch(page, "ballast", "ballast water");
  await page.getByRole("button", { name: t("search.packs.downloadAgain") }).waitFor();
  await captureScreen("search-corrupt-pack");
});
