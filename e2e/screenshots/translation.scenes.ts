import { setUpDevice } from "@/e2e/support/device";

import { scene } from "./scene";

const PASSAGE =
  "The ballast tank is filled with seawater (about 1,200 m³) to improve stability. " +
  "Coatings that contain 4,5-dichloro-2-n-octyl-4-isothiazolin-3-one prevent fouling of the hull. " +
  "The propeller converts torque into thrust.";

scene("translate", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await page.goto("/translate");
  const sample = page.getByRole("button", { name: /^The router/ });
  await sample.waitFor();
  await captureScreen("translation-empty");

  await sample.click();
  const token = page.getByRole("button", { name: /^router, / });
  await token.waitFor();
  await captureScreen("translation-result");

  await token.click();
  await page.getByRole("dialog").getByText("路由器").first().waitFor();
  await captureScreen("translation-sheet");
});

scene("translate failures", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/translate");
  const textArea = page.getByLabel(t("translation.editor.label"));
  const submitButton = page.getByRole("button", {
    name: t("translation.editor.submit"),
  });
  await textArea.fill(`${PASSAGE} `.repeat(10));
  await captureScreen("translation-too-long");

  await textArea.fill(PASSAGE);
  await context.setOffline(true);
  await submitButton.click();
  await captureScreen("translation-offline");

  await context.setOffline(false);
  await page.route("**/translate", () => {});
  await submitButton.click();
  await captureScreen("translation-loading");

  await page.getByText(t("common.errors.timeout")).waitFor();
  await captureScreen("translation-timeout");
});

scene("partial translation and history", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/translation-history");
  const startButton = page.getByRole("button", { name: t("translation.history.startTranslating") });
  await startButton.waitFor();
  await captureScreen("translation-history-empty");

  await startButton.click();
  await page.route("**/translate", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isPartial: true } });
  });
  await page.getByLabel(t("translation.editor.label")).fill(PASSAGE);
  await page.getByRole("button", { name: t("translation.editor.submit") }).click();
  await page.getByText(t("translation.result.partial")).waitFor();
  await captureScreen("translation-partial");

  await page.getByRole("button", { name: t("translation.result.startNew") }).click();
  await page.getByRole("button", { name: /^The wing/ }).click();
  await page.getByRole("button", { name: /^wing, / }).waitFor();
  await page.getByRole("button", { name: t("translation.history.title") }).click();
  await captureScreen("translation-history");

  await page.getByRole("button", { name: /^The ballast/ }).click();
  await page.getByRole("button", { name: /^hull, / }).scrollIntoViewIfNeeded();
  await captureScreen("translation-record");
});
