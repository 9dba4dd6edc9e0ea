import type { Page } from "@playwright/test";

import { setUpDevice } from "./support/device";
import { pressButton } from "./support/press-button";
import { expect, test } from "./support/test";

async function importWords(page: Page, text: string): Promise<void> {
  await pressButton(page, "Import a word list");
  await page.getByRole("textbox", { name: "Word list" }).fill(text);
  await pressButton(page, "Preview");
  await pressButton(page, "Add to favourites");
}

async function swipeRowLeft(page: Page, headword: string): Promise<void> {
  const row = page.getByRole("button", { name: new RegExp(`^${headword}`) });
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 130, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await setUpDevice(page, ["it"]);
  await page.goto("/favourites");
  await importWords(page, "1. routers 路由器\n2. bandwidth，TCP/IP");
  await expect(page.getByText("3 words", { exact: true })).toBeVisible();
});

test("a swipe deletes a favourite offline, and undo restores it", async ({ page, context }) => {
  await context.setOffline(true);
  await swipeRowLeft(page, "router");
  await expect(page.getByText("2 words", { exact: true })).toBeVisible();

  await pressButton(page, "Undo");
  await expect(page.getByRole("button", { name: "Options for router" })).toBeVisible();
});

test("exported favourites import again", async ({ page }) => {
  await pressButton(page, "More");
  const download = page.waitForEvent("download");
  await pressButton(page, /Export as CSV/);
  const path = await (await download).path();
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await pressButton(page, "Delete");

  await pressButton(page, "Import a word list");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (await fileChooser).setFiles(path);
  await pressButton(page, "Add to favourites");
  await expect(page.getByText("3 words", { exact: true })).toBeVisible();
});
