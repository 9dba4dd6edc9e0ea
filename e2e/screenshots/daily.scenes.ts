import { API_URL } from "@/e2e/support/addresses";
import { setUpDevice } from "@/e2e/support/device";
import { setDeviceDate, storeRecords } from "@/e2e/support/study";
import { addCalendarDays, toDateString } from "@/src/lib/dates/calendar";

import { scene } from "./scene";

// The server publishes items around its own date.
const TODAY = toDateString(new Date());
const STREAK_LENGTH = 4;
const DAILY_URL = `${API_URL}/daily?*`;

scene.beforeEach(async ({ page }) => {
  await setDeviceDate(page, TODAY);
  await setUpDevice(page);
});

scene("daily items", async ({ page, t, captureScreen }) => {
  const records = Array.from({ length: STREAK_LENGTH }, (_, index) =>
    addCalendarDays(TODAY, -1 - index),
  ).flatMap((date) =>
    ["word", "translation"].map((kind) => ({ date, kind, doneAt: `${date}T02:00:00Z` })),
  );
  await storeRecords(page, "daily-done", records);
  await page.goto("/");
  const streak = page.getByText(t("daily.streak", { count: STREAK_LENGTH }));
  await streak.waitFor();
  await captureScreen("daily-home");
  await streak.click();
  await page
    .getByRole("button", { name: t("daily.markAsDone") })
    .first()
    .click();
  await captureScreen("daily");
  const missedDay = page
    .getByRole("button", { name: t("daily.progress", { doneCount: 0 }) })
    .first();
  await missedDay.scrollIntoViewIfNeeded();
  await captureScreen("daily-archive");
  await missedDay.click();
  await page.getByRole("button", { name: t("daily.showTranslation") }).click();
  await captureScreen("daily-archived-day");
});

scene("daily items that are unavailable", async ({ page, t, captureScreen }) => {
  await page.route(DAILY_URL, (route) => route.abort());
  await page.goto("/daily");
  await page.getByRole("heading", { name: t("common.errors.offline") }).waitFor();
  await captureScreen("daily-offline");
  await page.route(DAILY_URL, (route) => route.fulfill({ json: [] }));
  await page.getByRole("button", { name: t("common.retry") }).click();
  await page.getByRole("button", { name: t("daily.refresh") }).waitFor();
  await captureScreen("daily-empty");
});
