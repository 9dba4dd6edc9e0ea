import type { Locator, Page } from "@playwright/test";

import { setUpDevice } from "./support/device";
import { expect, test } from "./support/test";

async function openHome(page: Page, fieldIds: string[]): Promise<Locator> {
  await setUpDevice(page, fieldIds);
  await page.goto("/");
  const searchBox = page.getByRole("searchbox");
  await searchBox.waitFor();
  return searchBox;
}

function getFirstRow(page: Page, headword: string): Locator {
  return page
    .getByRole("button")
    .filter({ has: page.getByText(headword, { exact: true }) })
    .first();
}

test("acceptance 1: offline, netw?rk finds network with its IT senses", async ({
  page,
  context,
}) => {
  const searchBox = await openHome(page, ["it"]);
  await context.setOffline(true);

  await searchBox.fill("netw?rk");
  await expect(getFirstRow(page, "network")).toContainText("网络");
  await getFirstRow(page, "network").click();

  await expect(page.getByRole("heading")).toHaveText(["network", "Information technology"]);
});

for (const connection of ["online", "offline"]) {
  const isOffline = connection === "offline";
  // Without a pack, only the server can answer.
  const fieldIds = isOffline ? ["it"] : [];

  test(`acceptance 2: ${connection}, protocal suggests protocol`, async ({ page, context }) => {
    const searchBox = await openHome(page, fieldIds);
    await context.setOffline(isOffline);

    await searchBox.fill("protocal");

    await expect(page.getByRole("heading", { name: "Did you mean" })).toBeInViewport();
    await expect(getFirstRow(page, "protocol")).toBeInViewport();
  });

  test(`acceptance 3: ${connection}, 带宽 leads to bandwidth`, async ({ page, context }) => {
    const searchBox = await openHome(page, fieldIds);
    await context.setOffline(isOffline);

    await searchBox.fill("带宽");
    await getFirstRow(page, "bandwidth").click();

    await expect(page.getByRole("heading", { name: "bandwidth" })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Information technology" })).toBeVisible();
  });
}

test("a pinyin composition survives a result update", async ({ page, context }) => {
  const searchBox = await openHome(page, ["it"]);
  await context.setOffline(true);
  const devTools = await context.newCDPSession(page);
  const composeText = (text: string) =>
    devTools.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await searchBox.focus();
  await composeText("dai");
  await page.getByRole("button", { name: /^dai/ }).first().waitFor();
  await composeText("daikuan");
  await devTools.send("Input.insertText", { text: "带宽" });

  await expect(searchBox).toHaveValue("带宽");
  await expect(getFirstRow(page, "bandwidth")).toBeVisible();
});
