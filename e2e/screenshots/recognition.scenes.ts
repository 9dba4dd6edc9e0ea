import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { setUpDevice } from "@/e2e/support/device";
import {
  choosePhoto,
  denyMediaPermissions,
  dragPointer,
  renderPhoto,
  writeCell,
} from "@/e2e/support/recognition";

import { scene } from "./scene";

const PAGE_HTML = `<b>4.2 Congestion control</b>
  <p>A router drops packets when its buffer is full. The sender detects the loss and reduces its
  window, which lowers the latency of every flow.</p><p><i>Figure 7 shows the throughput.</i></p>`;

async function holdMicrophone(page: Page, t: TFunction): Promise<void> {
  await page.getByRole("button", { name: t("recognition.voice.record"), exact: true }).hover();
  await page.mouse.down();
  await page.getByRole("timer").filter({ hasNotText: "15" }).waitFor();
}

scene("camera", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/camera");
  const libraryButton = page.getByRole("button", { name: t("recognition.camera.pickPhoto") });
  await libraryButton.waitFor();
  await captureScreen("recognition-camera");

  await choosePhoto(libraryButton, await renderPhoto(page, PAGE_HTML));
  const image = page.getByLabel(t("recognition.camera.photo"));
  const { width, height } = await image.boundingBox();
  await dragPointer(image, [
    [0, 0],
    [12, 12],
  ]);
  await dragPointer(image, [
    [width, height],
    [width - 12, height * 0.63],
  ]);
  await captureScreen("recognition-camera-crop");

  await context.setOffline(true);
  await page.getByRole("button", { name: t("recognition.recognize") }).click();
  await page.getByText(t("common.errors.offline")).waitFor();
  await captureScreen("recognition-camera-offline");

  await context.setOffline(false);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByRole("link", { name: "router" }).waitFor();
  await captureScreen("recognition-camera-result");
});

scene("refused camera and blank photo", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await denyMediaPermissions(page);
  await page.goto("/camera");
  await page.getByText(t("recognition.camera.unavailableTitle")).waitFor();
  await captureScreen("recognition-camera-refused");

  const libraryButton = page.getByRole("button", { name: t("recognition.camera.pickPhoto") });
  await choosePhoto(libraryButton, await renderPhoto(page, ""));
  await page.getByRole("button", { name: t("recognition.recognize") }).click();
  await page.getByText(t("recognition.camera.noText")).waitFor();
  await captureScreen("recognition-camera-blank");
});

scene("handwriting", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page);
  await page.goto("/handwriting");
  const canvas = page.getByLabel(t("recognition.handwriting.canvas"));
  await canvas.waitFor();
  await captureScreen("recognition-handwriting-empty");

  await writeCell(canvas);
  await context.setOffline(true);
  await page.getByRole("button", { name: t("recognition.recognize") }).click();
  await captureScreen("recognition-handwriting-offline");

  await context.setOffline(false);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByRole("button", { name: "cell", exact: true }).waitFor();
  await captureScreen("recognition-handwriting");
});

scene("voice", async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions(["microphone"]);
  await setUpDevice(page);
  await page.goto("/voice");
  await page.getByText(t("recognition.voice.introTitle")).waitFor();
  await captureScreen("recognition-voice");

  await context.setOffline(true);
  await holdMicrophone(page, t);
  await captureScreen("recognition-voice-recording");

  await page.mouse.up();
  await page.getByText(t("common.errors.offline")).waitFor();
  await captureScreen("recognition-voice-offline");

  await context.setOffline(false);
  await page.route("**/asr", (route) =>
    route.fulfill({ json: { transcript: "", alternatives: [] } }),
  );
  await page.getByRole("button", { name: t("recognition.voice.sendAgain") }).click();
  await page.getByText(t("recognition.voice.silenceTitle")).waitFor();
  await captureScreen("recognition-voice-silence");
});

scene("voice alternatives", async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions(["microphone"]);
  await setUpDevice(page);
  // Chromium's fake microphone only beeps.
  const json = { transcript: "router", alternatives: ["rotor", "rudder", "route"] };
  await page.route("**/asr", (route) => route.fulfill({ json }));
  await page.goto("/");
  await page.getByRole("button", { name: t("recognition.voice.open") }).click();
  await holdMicrophone(page, t);
  await page.mouse.up();
  await page
    .getByRole("button", { name: t("recognition.voice.showAlternatives"), exact: true })
    .click();
  await captureScreen("recognition-voice-alternatives");
});

scene("refused microphone", async ({ page, t, captureScreen }) => {
  await denyMediaPermissions(page);
  await setUpDevice(page);
  await page.goto("/voice");
  await page.getByText(t("recognition.voice.refusedTitle")).waitFor();
  await captureScreen("recognition-voice-refused");
});
