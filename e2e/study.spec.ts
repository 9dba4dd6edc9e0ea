import type { Locator, Page } from "@playwright/test";

import { buildPlan, TODAY } from "@/dev/fixtures/study-records";

import { setUpDevice } from "./support/device";
import { fetchBookCards, readRecords, setDeviceDate, storeRecords } from "./support/study";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await setUpDevice(page, ["it"]);
  await setDeviceDate(page, TODAY);
});

function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name });
}

async function gradeCard(page: Page, grade: string): Promise<void> {
  await getButton(page, "Show answer").click();
  await getButton(page, grade).click();
}

/** Stores a plan whose first words are due at stage 3, and whose other words are mastered. */
async function storeDuePlan(page: Page, dueCount: number): Promise<string[]> {
  const cards = await fetchBookCards(page, "starter");
  await storeRecords(page, "plans", [buildPlan({ bookId: "starter" })]);
  await storeRecords(
    page,
    "cards",
    cards.map((card, index) => ({ ...card, stage: index < dueCount ? 3 : 7 })),
  );
  return cards.slice(0, dueCount).map(({ headword }) => headword);
}

test("acceptance 7: 100 words at 20 a day finish in 5 days and start with 20 new cards", async ({
  page,
}) => {
  await page.goto("/study");
  await getButton(page, "Starter: 100 Technical Words").click();
  await getButton(page, "Create plan").click();
  await page.getByLabel("New words per day").fill("20");

  await expect(getButton(page, "Start date")).toContainText("Mar 1");
  await expect(page.getByText("Mar 6", { exact: true })).toBeVisible();

  await getButton(page, "Create plan").click();
  await getButton(page, "Start studying").click();
  for (let position = 1; position <= 20; position++) {
    await expect(page.getByText(`${position} / 20`, { exact: true })).toBeVisible();
    await expect(page.getByText("New", { exact: true })).toBeVisible();
    await gradeCard(page, "Know");
  }
  await getButton(page, "Back to Home").click();
  await expect(page.getByRole("tab", { name: "Search", selected: true })).toBeVisible();
});

test("acceptance 8: Forgot resets a stage 3 card and repeats it in the same session", async ({
  page,
  context,
}) => {
  const [firstHeadword, secondHeadword] = await storeDuePlan(page, 2);
  await page.goto("/study");
  await getButton(page, "Continue studying").click();
  await context.setOffline(true);

  await gradeCard(page, "Forgot");

  await expect(page.getByRole("heading")).toHaveText(secondHeadword);
  expect((await readRecords(page, "cards"))[0]).toMatchObject({ stage: 0, lapses: 1 });
  await gradeCard(page, "Know");
  await expect(page.getByRole("heading")).toHaveText(firstHeadword);
});

test("a plan made offline brings its words back on later days", async ({ page, context }) => {
  await page.goto("/");
  await page.waitForFunction(() => localStorage.getItem("content/books/starter"));
  await context.setOffline(true);
  await getButton(page, "Choose a word book").click();
  await getButton(page, "Starter: 100 Technical Words").click();
  await getButton(page, "Create plan").click();
  await page.getByLabel("New words per day").fill("5");
  await getButton(page, "Create plan").click();
  await getButton(page, "Start studying").click();
  for (const grade of ["Know", "Know", "Know", "Vague", "Vague"]) await gradeCard(page, grade);
  await getButton(page, "Back to Home").click();

  await page.clock.fastForward("24:00:00");
  await expect(getButton(page, "2 words due")).toBeVisible();
  await page.clock.fastForward("24:00:00");
  await expect(getButton(page, "5 words due")).toBeVisible();
});

test("a reminder time picked on the wheels appears on the plan", async ({ page }) => {
  await storeDuePlan(page, 1);
  await page.goto("/progress");
  await getButton(page, "Options for Starter").click();
  await getButton(page, "Edit plan").click();
  await getButton(page, "Daily reminder").click();
  await page.getByLabel("hours").getByRole("option", { name: "21" }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Save").click();

  await expect(page.getByText("Reminder 21:00")).toBeVisible();
});

test.describe("at 320 pt with 200% text", () => {
  test.use({ viewport: { width: 320, height: 640 } });

  async function openWithLargeText(page: Page, path: string): Promise<void> {
    await storeDuePlan(page, 2);
    await page.goto(path);
    await page.addStyleTag({ content: "[dir=auto]:not([aria-hidden]) { zoom: 2 }" });
  }

  async function expectCompleteButtons(page: Page, labels: string[]): Promise<void> {
    for (const label of labels) {
      const button = getButton(page, label);
      await expect(button.getByText(label)).toBeInViewport({ ratio: 1 });
      const isOverflowing = await button.evaluate(
        (node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight,
      );
      expect(isOverflowing, label).toBe(false);
      // A trial click fails when another element covers the button.
      await button.click({ trial: true });
    }
  }

  test("the three grades are complete and tappable", async ({ page }) => {
    await openWithLargeText(page, "/session");
    await getButton(page, "Show answer").click();
    await expectCompleteButtons(page, ["Forgot", "Vague", "Know"]);
  });

  test("a plan's actions do not overlap", async ({ page }) => {
    await openWithLargeText(page, "/progress");
    await getButton(page, "Options for Starter").click();
    await expectCompleteButtons(page, ["Edit plan", "Pause plan", "Delete plan"]);
  });
});
