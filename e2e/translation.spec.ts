import { setUpDevice } from "./support/device";
import { expect, test } from "./support/test";

const SENTENCE = "The router forwards packets.";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("acceptance 4: a tagged token opens the lookup sheet over the translation", async ({
  page,
}) => {
  await setUpDevice(page, ["it"]);
  await page.goto("/translate");
  await page.evaluate((text) => navigator.clipboard.writeText(text), SENTENCE);

  await page.getByRole("button", { name: "Paste" }).click();
  await page.getByRole("button", { name: "router, noun, 路由器" }).click();

  const sheet = page.getByRole("dialog", { name: "Quick lookup" });
  await expect(sheet.getByRole("heading", { name: "router" })).toBeVisible();
  await expect(page.getByText(/^路由器转发.+。$/).first()).toBeInViewport();
  await expect(page.getByText("Word by word")).toBeVisible();
});

test("acceptance 10: translating offline needs a connection and keeps the text", async ({
  page,
  context,
}) => {
  await setUpDevice(page);
  await page.goto("/translate");
  await page.getByLabel("English text").fill(SENTENCE);
  await context.setOffline(true);

  await page.getByRole("button", { name: "Translate text" }).click();

  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(page.getByLabel("English text")).toHaveValue(SENTENCE);
});

test("text shared from a PDF reader is repaired and translated at launch", async ({ page }) => {
  await setUpDevice(page);

  await page.goto(`/share?${new URLSearchParams({ text: "The net- work drops pack-\nets." })}`);

  await expect(page.getByRole("button", { name: /^network, noun/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^packets, noun/ })).toBeVisible();
});
