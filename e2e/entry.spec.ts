import type { Page } from "@playwright/test";

import { API_URL } from "./support/addresses";
import { setUpDevice } from "./support/device";
import { expect, test } from "./support/test";

/** Returns a list that receives the bytes of each clip that the browser plays to its end. */
async function recordPlayedClips(page: Page): Promise<number[][]> {
  const clips: number[][] = [];
  await page.exposeFunction("reportClip", (bytes: number[]) => clips.push(bytes));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const bytes = new Uint8Array(await (await fetch(this.src)).arrayBuffer());
      this.addEventListener("ended", () => Reflect.get(window, "reportClip")([...bytes]));
      return play.call(this);
    };
  });
  return clips;
}

test("acceptance 5: closing the lookup sheet returns to the same scroll position", async ({
  page,
}) => {
  await setUpDevice(page, ["it", "biochemistry"]);
  await page.goto("/entry?headword=cell");
  await page.getByRole("heading", { name: "General English" }).waitFor();
  const word = page.getByRole("link", { name: "DNA" });
  await word.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await expect(page.getByRole("button", { name: "Play UK pronunciation" })).not.toBeInViewport();
  const expectedBox = await word.boundingBox();

  await word.click();
  const sheet = page.getByRole("dialog", { name: "Quick lookup" });
  await expect(sheet.getByRole("heading", { name: "DNA" })).toBeInViewport();
  await sheet.getByRole("button", { name: "Close" }).click();

  await expect(sheet).toBeHidden();
  expect(await word.boundingBox()).toEqual(expectedBox);
});

test("acceptance 6: UK and US play two different clips", async ({ page, request }) => {
  // On a busy machine a first synthesis could exceed the app's timeout for a clip.
  for (const accent of ["uk", "us"]) {
    await expect(await request.get(`${API_URL}/audio/${accent}?text=router`)).toBeOK();
  }
  const clips = await recordPlayedClips(page);
  await setUpDevice(page);
  await page.goto("/entry?headword=router");

  await page.getByRole("button", { name: "Play UK pronunciation" }).click();
  await expect.poll(() => clips.length).toBe(1);
  await page.getByRole("button", { name: "Play US pronunciation" }).click();
  await expect.poll(() => clips.length).toBe(2);

  expect(clips[0]).not.toEqual(clips[1]);
});

test("offline, Compare leads to the senses of one field", async ({ page, context }) => {
  await setUpDevice(page, ["it", "ships"]);
  await page.goto("/entry?headword=port");
  await page.getByRole("heading", { name: "port", exact: true }).waitFor();
  await context.setOffline(true);

  await page.getByRole("button", { name: "Compare" }).click();
  await page.getByRole("button", { name: "Ships and ocean" }).click();

  await expect(page.getByRole("radio", { name: "Ships and ocean" })).toBeChecked();
  await expect(page.getByRole("heading")).toHaveText(["port", "Ships and ocean"]);
});
