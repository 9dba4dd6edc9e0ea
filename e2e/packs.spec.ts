import { setUpDevice } from "./support/device";
import { PACK_URL_PATTERN, stallDownloadsAfter } from "./support/packs";
import { pressButton } from "./support/press-button";
import { expect, test } from "./support/test";

test("a newcomer takes the tour, chooses a field and then looks up a term offline", async ({
  page,
  context,
}) => {
  test.slow();
  await page.goto("/");
  await pressButton(page, "Take a quick tour");
  for (const position of [2, 3, 4, 5]) {
    await pressButton(page, "Next");
    await page.getByLabel(`Page ${position} of 5`).waitFor();
  }
  await pressButton(page, "Get started");
  await page.getByRole("checkbox", { name: "Information technology" }).click();
  await pressButton(page, /^Download .* and start$/);

  await pressButton(page, "Menu");
  await pressButton(page, "Offline packs");
  await page.getByLabel("General English is downloaded").waitFor({ timeout: 180_000 });
  await pressButton(page, "Back");
  await context.setOffline(true);
  await page.getByRole("searchbox").fill("bandwidth");

  await expect(page.getByRole("button", { name: /bandwidth.*带宽/ }).first()).toBeVisible();
});

test("a paused download resumes from its saved bytes after a restart", async ({ page }) => {
  await setUpDevice(page);
  await page.goto("/packs");
  const stalled = stallDownloadsAfter(page, 2);
  await pressButton(page, "Download Economics");
  await stalled;
  await pressButton(page, "Pause Economics");
  await page.getByText(/^Paused, \d+% saved$/).waitFor();
  await page.unroute(PACK_URL_PATTERN);
  await page.reload();

  const nextRequest = page.waitForRequest(PACK_URL_PATTERN);
  await pressButton(page, "Resume Economics");

  expect((await nextRequest).headers().range).toMatch(/^bytes=524288-/);
  await expect(page.getByLabel("Economics is downloaded")).toBeVisible();
});

test("a removed field is still gone after a restart", async ({ page }) => {
  await setUpDevice(page, ["law"]);
  await page.goto("/packs/law");

  await pressButton(page, "Remove Law");
  await pressButton(page, "Remove");
  await page.getByText("Remove Law?").waitFor({ state: "detached" });
  await page.goto("/packs");

  await expect(page.getByText("Nothing downloaded yet")).toBeVisible();
});

test("a dragged field keeps its position after a restart", async ({ page }) => {
  await setUpDevice(page);
  await page.goto("/settings/field-order");
  const target = await page.getByLabel("Drag Information technology").boundingBox();

  await page.getByLabel("Drag Environment").hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 30 });
  await page.mouse.up();
  await page.getByLabel(/^Environment, 1 of/).waitFor();
  await page.reload();

  await expect(page.getByLabel(/^Environment, 1 of/)).toBeVisible();
});
