import type { Page } from "@playwright/test";

import { buildCard, buildPlan } from "@/dev/fixtures/study-records";
import { createEmailAddress } from "@/dev/node/sign-in-by-mail";
import { MY_WORDS_BOOK_ID } from "@/src/lib/books/book";

import { editOnOtherDevice, signIn } from "./support/accounts";
import { setUpDevice } from "./support/device";
import { expect, test } from "./support/test";

const HEADWORDS = ["router", "enzyme", "bandwidth"];

async function addFavourite(page: Page, headword: string) {
  await page.goto(`/entry?headword=${headword}`);
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await page.getByRole("button", { name: "Remove from favourites" }).waitFor();
}

function addPlanOnOtherDevice(email: string) {
  return editOnOtherDevice(email, async ({ plans, cards }) => {
    await plans.edit(() => [buildPlan({ bookId: MY_WORDS_BOOK_ID })]);
    await cards.edit(() => [buildCard("router", { nextDue: "2027-03-02" })]);
  });
}

test.beforeEach(({ page }) => setUpDevice(page));

test("acceptance 9: favourites saved while signed out appear on both devices", async ({
  page,
  browser,
}) => {
  const email = createEmailAddress();
  for (const headword of HEADWORDS) await addFavourite(page, headword);
  const newDevice = await browser.newPage();
  await setUpDevice(newDevice);

  await signIn(page, email);
  await signIn(newDevice, email);

  for (const device of [page, newDevice]) {
    await device.goto("/favourites");
    for (const headword of HEADWORDS) {
      await expect(device.getByText(headword, { exact: true })).toBeVisible();
    }
  }
  await newDevice.close();
});

test("acceptance 12: a 5-character message shows an error and is not sent", async ({ page }) => {
  const postedUrls: string[] = [];
  page.on("request", (request) => request.method() === "POST" && postedUrls.push(request.url()));
  await page.goto("/help");
  await page.getByRole("button", { name: "Send feedback" }).click();

  await page.getByLabel("Message").fill("Hello");
  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expect(page.getByRole("alert")).toHaveText("Write at least 10 characters.");
  expect(postedUrls).toEqual([]);
});

test("another device's change appears without any action", async ({ page }) => {
  const email = createEmailAddress();
  await signIn(page, email);
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Progress" }).click();
  await expect(page.getByText("No plans yet")).toBeVisible();

  await addPlanOnOtherDevice(email);

  await expect(page.getByText("Learned 1")).toBeVisible();
});

for (const [timezoneId, utcOffset] of [
  ["Asia/Shanghai", "+08:00"],
  ["America/Los_Angeles", "-08:00"],
]) {
  test.describe(`at UTC${utcOffset}`, () => {
    test.use({ timezoneId });

    test("a synced card due on 2 March becomes due at local midnight", async ({ page }) => {
      const email = createEmailAddress();
      await addPlanOnOtherDevice(email);
      await page.clock.install({ time: `2027-03-01T23:30:00${utcOffset}` });
      await signIn(page, email);
      await page.goto("/progress");
      await expect(page.getByText("· Due 0")).toBeVisible();

      await page.clock.fastForward("31:00");

      await expect(page.getByText("· Due 1")).toBeVisible();
    });
  });
}
