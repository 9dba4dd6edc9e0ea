import { setUpDevice } from "@/e2e/support/device";

import { scene } from "./scene";

scene.beforeEach(async ({ page }) => {
  await setUpDevice(page);
  await page.goto("/settings");
});

scene("settings", async ({ page, t, captureScreen }) => {
  await page.getByText(t("settings.theme.title")).waitFor();
  await captureScreen("settings");

  await page.getByText(t("settings.theme.title")).click();
  await captureScreen("settings-theme");
});

scene("field order", async ({ page, t, captureScreen }) => {
  await page.getByText(t("settings.fieldOrder.title")).click();
  await page.getByText(t("settings.fieldOrder.hint")).waitFor();
  await captureScreen("settings-field-order");
});

scene("credits", async ({ page, t, captureScreen }) => {
  await page.getByText(t("settings.credits.title")).click();
  await page.getByRole("link", { name: "ECDICT" }).waitFor();
  await captureScreen("settings-credits");
});

scene("licences", async ({ page, t, captureScreen }) => {
  await page.getByText(t("settings.licences.title")).click();
  await page
    .getByText(/· MIT$/)
    .nth(2)
    .click();
  await captureScreen("settings-licences");
});

scene("error log", async ({ page, t, captureScreen }) => {
  await page.getByText(t("settings.errorLog.title")).click();
  await page.getByText(t("common.copyLog")).waitFor();
  await captureScreen("settings-error-log");
});
