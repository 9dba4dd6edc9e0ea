import type { Page } from "@playwright/test";

import { buildFavourite } from "@/dev/fixtures/build-favourite";
import { buildCard, buildPlan, PLAN_ID, TODAY } from "@/dev/fixtures/study-records";
import { API_URL } from "@/e2e/support/addresses";
import { setUpDevice } from "@/e2e/support/device";
import { pressButton } from "@/e2e/support/press-button";
import { fetchBookCards, setDeviceDate, storeRecords } from "@/e2e/support/study";
import { addCalendarDays } from "@/src/lib/dates/calendar";

import { scene } from "./scene";

const REVIEW_COUNTS_BY_DAY = [4, 18, 22, 30, 0, 44, 31, 38, 26, 40, 35, 18, 42];

/** A running plan with `dueCount` reviews and no new words left today, and a paused plan. */
async function storeStudyHistory(page: Page, dueCount = 24): Promise<void> {
  const startDate = addCalendarDays(TODAY, -REVIEW_COUNTS_BY_DAY.length);
  const cards = (await fetchBookCards(page, "networks")).slice(2, 128).map((card, index) => ({
    ...card,
    stage: index < 100 ? 2 : 7,
    nextDue: addCalendarDays(TODAY, index < dueCount ? 0 : 3),
  }));
  const studyDays = [...REVIEW_COUNTS_BY_DAY, 9]
    .map((reviewCount, offset) => ({ date: addCalendarDays(startDate, offset), reviewCount }))
    .filter(({ reviewCount }) => reviewCount > 0)
    .map((day) => ({ ...day, planId: PLAN_ID, deviceId: "other-device", newCount: 20 }));
  const { headword, entryId } = cards[1];
  const sentence = `We measure how each ${headword} affects the end-to-end delay.`;

  await storeRecords(page, "plans", [
    buildPlan({ newPerDay: 20, reminderTime: "20:30", startDate }),
    buildPlan({ id: "paused-plan", bookId: "cet6", newPerDay: 30, status: "paused" }),
  ]);
  await storeRecords(page, "cards", cards);
  await storeRecords(page, "study-days", studyDays);
  await storeRecords(page, "favourites", [buildFavourite(headword, { entryId, sentence })]);
}

scene.beforeEach(({ page }) => setDeviceDate(page, TODAY));

scene("creating a plan", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await page.goto("/progress");
  await page.getByText(t("study.progress.emptyTitle")).waitFor();
  await captureScreen("progress-empty");
  await pressButton(page, t("study.chooseBook"));
  await page.getByText(t("books.wordCount", { count: 100 }), { exact: true }).waitFor();
  await captureScreen("study-empty");
  await page.getByText(t("books.wordCount", { count: 100 }), { exact: true }).click();
  await page.getByText(t("books.wordList")).waitFor();
  await captureScreen("book");
  await pressButton(page, t("study.plan.create"));
  await captureScreen("plan-setup");
  await page.getByText(t("study.plan.reminderTime")).click();
  await captureScreen("plan-setup-time");
  await pressButton(page, t("common.done"));
  await page.getByText(t("study.plan.startDate")).click();
  await captureScreen("plan-setup-date");
  await pressButton(page, t("common.done"));
  await page.getByLabel(t("study.plan.newPerDay")).fill("500");
  await captureScreen("plan-setup-invalid");
  await pressButton(page, t("common.back"));
  await page.getByText(t("study.plan.discardTitle")).waitFor();
  await captureScreen("plan-setup-discard");
});

scene("plans and progress", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await storeStudyHistory(page);
  await page.evaluate(() => localStorage.setItem("notifications/permission", "denied"));
  await page.goto("/study");
  await page.getByText(t("study.status.paused")).waitFor();
  await captureScreen("study");
  await page.getByRole("tab", { name: t("shell.tabs.progress") }).click();
  await captureScreen("progress-reminders-refused");
  await page.evaluate(() => localStorage.setItem("notifications/permission", "granted"));
  await page.reload();
  await page.getByText(t("study.status.paused")).waitFor();
  await captureScreen("progress");
  const menuButton = page.getByLabel(new RegExp(t("study.plan.actions", { title: ".+" }))).first();
  await menuButton.click();
  await captureScreen("progress-menu");
  await pressButton(page, t("study.plan.delete"));
  await captureScreen("progress-delete");
  await pressButton(page, t("common.cancel"));
  await menuButton.click();
  await pressButton(page, t("study.plan.edit"));
  await captureScreen("plan-edit");
});

scene("a plan's words", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await storeStudyHistory(page, 3);
  await page.goto(`/plan?planId=${PLAN_ID}`);
  await page.getByText(t("study.today.continue")).waitFor();
  await captureScreen("plan");
  await pressButton(page, new RegExp(t("study.plan.actions", { title: ".+" })));
  await pressButton(page, t("study.plan.delete"));
  await pressButton(page, t("common.delete"));
  await page.getByText(t("study.plan.missingTitle")).waitFor();
  await captureScreen("plan-deleted");
});

scene("study session", async ({ page, t, captureScreen }) => {
  await setUpDevice(page, ["it"]);
  await storeStudyHistory(page, 3);
  await page.goto("/");
  await page.getByText(t("study.home.review")).waitFor();
  await captureScreen("study-home-badge");
  await page.getByText(t("study.home.review")).click();
  await page.getByText(t("study.session.reveal")).waitFor();
  await captureScreen("session-question");
  await pressButton(page, t("study.session.reveal"));
  await captureScreen("session-answer");
  await pressButton(page, new RegExp(t("study.grade.vague")));
  await pressButton(page, t("study.session.reveal"));
  await captureScreen("session-saved-sentence");
  await pressButton(page, new RegExp(t("study.grade.vague")));
  await page.getByText("3 / 3").waitFor();
  await pressButton(page, t("common.more"));
  await captureScreen("session-menu");
  await page.getByText(t("study.session.markMastered")).click();
  await captureScreen("session-summary");
  await page.reload();
  await page.getByText(t("study.session.emptyTitle")).waitFor();
  await captureScreen("session-empty");
});

scene("a long headword", async ({ page, t, captureScreen }) => {
  const headword = "2,2-bis(4-hydroxy-3,5-dibromophenyl)hexafluoropropanediolate";
  await setUpDevice(page);
  await storeRecords(page, "plans", [buildPlan({ bookId: "my-words" })]);
  await storeRecords(page, "cards", [buildCard(headword)]);
  await page.goto("/session");
  await page.getByText(t("study.session.reveal")).waitFor();
  await captureScreen("session-long-headword");
});

scene("studying without packs", async ({ page, context, t, captureScreen }) => {
  await setUpDevice(page);
  await storeStudyHistory(page);
  await page.goto("/study");
  await page.getByText(t("study.today.missingPacks")).waitFor();
  await captureScreen("study-missing-packs");
  await context.setOffline(true);
  await pressButton(page, t("study.today.continue"));
  await pressButton(page, t("study.session.reveal"));
  await captureScreen("session-offline");
});

scene("unavailable books", async ({ page, t, captureScreen }) => {
  await setUpDevice(page);
  await storeRecords(page, "plans", [buildPlan()]);
  await page.route(`${API_URL}/books{,/*}`, () => {});
  await page.goto("/study");
  await page.getByRole("progressbar").first().waitFor();
  await captureScreen("study-loading");
  await page.route(`${API_URL}/books{,/*}`, (route) => route.abort());
  await page.reload();
  await page.getByText(t("books.loadFailed")).waitFor();
  await captureScreen("study-offline");
  await page.goto("/book?bookId=cet6");
  await page.getByText(t("common.errors.offlineHint")).waitFor();
  await captureScreen("book-offline");
});
