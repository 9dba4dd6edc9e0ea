import { setUpDevice } from "@/e2e/support/device";

import { scene } from "./scene";

scene("side menu", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/");
  await page.getByRole("button", { name: t("common.menu"), exact: true }).click();
  await captureScreen("side-menu");
});

scene("unknown link", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/missing");
  await page.getByText(t("shell.notFound.title")).waitFor();
  await captureScreen("not-found");
});

scene("unreadable storage", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.evaluate(() => localStorage.setItem("device/settings", "{"));
  await page.goto("/");
  await page.getByText(t("shell.errorTitle")).waitFor();
  await captureScreen("launch-error");
});
