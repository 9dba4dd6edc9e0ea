import { buildCards, buildPlan } from "@/dev/fixtures/study-records";
import { createEmailAddress, readSignInCode, signInByMail } from "@/dev/node/sign-in-by-mail";
import { editOnOtherDevice, signIn } from "@/e2e/support/accounts";
import { API_URL } from "@/e2e/support/addresses";
import { setUpDevice } from "@/e2e/support/device";
import { pressButton } from "@/e2e/support/press-button";

import { scene } from "./scene";

scene.beforeEach(({ page }) => setUpDevice(page));

scene("sign-in", async ({ page, t, captureScreen }) => {
  const email = createEmailAddress();
  await page.goto("/sign-in");
  await page.getByText(t("auth.email.title")).waitFor();
  await captureScreen("sign-in");

  await page.getByLabel(t("auth.email.label")).fill("lin@example");
  await pressButton(page, t("auth.email.sendCode"));
  await captureScreen("sign-in-invalid-address");

  await page.getByLabel(t("auth.email.label")).fill(email);
  await pressButton(page, t("auth.email.sendCode"));
  await page.getByLabel(t("auth.code.label")).fill("2048");
  await captureScreen("sign-in-code");

  const wrongCode = (await readSignInCode(email)) === "000000" ? "111111" : "000000";
  await page.getByLabel(t("auth.code.label")).fill(wrongCode);
  await page.getByRole("alert").waitFor();
  await captureScreen("sign-in-wrong-code");
});

scene("account", async ({ page, t, captureScreen }) => {
  await signIn(page, createEmailAddress(), t);
  await page.goto("/");
  await pressButton(page, t("common.menu"));
  await captureScreen("account-side-menu");

  await pressButton(page, new RegExp(t("auth.account.title")));
  await page.getByText(t("sync.status.synced")).waitFor();
  await captureScreen("account");

  await pressButton(page, t("auth.delete.action"));
  await captureScreen("account-delete");

  await pressButton(page, t("auth.delete.confirm"));
  await page.getByText(t("auth.account.signedOutTitle")).waitFor();
  await captureScreen("account-signed-out");
});

scene("expired sign-in", async ({ page, t, captureScreen }) => {
  await signIn(page, createEmailAddress(), t);
  await page.getByText(t("auth.signedIn"), { exact: true }).waitFor({ state: "hidden" });
  await page.route("**/sync", (route) => route.fulfill({ status: 401, json: {} }));
  await pressButton(page, t("sync.syncNow"));
  await page.getByRole("heading", { name: t("auth.expired.title") }).waitFor();
  await captureScreen("sign-in-expired");

  await pressButton(page, t("common.back"));
  await captureScreen("account-expired");
});

scene("sync in progress", async ({ page, t, captureScreen }) => {
  await signIn(page, createEmailAddress(), t);
  await page.route("**/sync", () => undefined);
  await page.reload();
  await page.getByText(t("sync.status.syncing")).waitFor();
  await captureScreen("account-syncing");
});

scene("account deleted on another device", async ({ page, t, captureScreen }) => {
  const email = createEmailAddress();
  await signIn(page, email, t);
  await page.getByText(t("auth.signedIn"), { exact: true }).waitFor({ state: "hidden" });
  await (await signInByMail(API_URL, email)).delete("/account");
  await page.getByRole("heading", { name: t("auth.deleted.title") }).waitFor();
  await captureScreen("sign-in-deleted");

  await pressButton(page, t("common.back"));
  await captureScreen("account-deleted");
});

scene("two plans for one book", async ({ page, request, t, captureScreen }) => {
  const email = createEmailAddress();
  const [{ id: bookId }] = await (await request.get(`${API_URL}/books`)).json();
  await editOnOtherDevice(email, async ({ plans, cards }) => {
    const planId = crypto.randomUUID();
    await plans.edit(() => [
      buildPlan({ bookId, newPerDay: 20, startDate: "2026-11-02" }),
      buildPlan({ id: planId, bookId, newPerDay: 30, startDate: "2027-01-05" }),
    ]);
    await cards.edit(() => [...buildCards(126), ...buildCards(18, { planId })]);
  });
  await signIn(page, email, t);
  await captureScreen("account-duplicate-plans");

  await pressButton(page, t("sync.duplicates.later"));
  await captureScreen("account-duplicate-plans-postponed");

  // The network fails between the sync that precedes the choice and the one that sends it.
  await page.route("**/sync", (route) =>
    route.request().postDataJSON().changes.plans.length > 0 ? route.abort() : route.continue(),
  );
  await pressButton(page, t("sync.duplicates.choose"));
  await pressButton(page, t("sync.duplicates.keep"));
  await page.getByText(t("sync.status.retryHint")).waitFor();
  await captureScreen("account-offline");

  await pressButton(page, t("auth.signOut.action"));
  await page.getByRole("dialog").waitFor();
  await captureScreen("account-sign-out-unsent");
});

scene("help", async ({ page, t, captureScreen }) => {
  await page.goto("/help");
  await pressButton(page, t("feedback.faq.wildcards.question"));
  await captureScreen("help");
});

scene("feedback", async ({ page, context, t, captureScreen }) => {
  await page.goto("/feedback");
  await page.getByLabel(t("feedback.message")).waitFor();
  await captureScreen("feedback");

  await pressButton(page, t("feedback.send"));
  await captureScreen("feedback-invalid");

  await page.goto("/feedback?headword=throughput");
  await page.getByLabel(t("feedback.message")).fill("化工领域里更常用的译法是“处理量”。");
  const buffer = await page.screenshot();
  const choosing = page.waitForEvent("filechooser");
  await pressButton(page, new RegExp(t("feedback.screenshot.add")));
  await (await choosing).setFiles({ name: "screenshot.png", mimeType: "image/png", buffer });
  await page.getByText(t("feedback.screenshot.attached")).waitFor();
  await context.setOffline(true);
  await pressButton(page, t("feedback.send"));
  await page.getByText(t("common.errors.offline")).waitFor();
  await captureScreen("feedback-offline");

  await context.setOffline(false);
  await pressButton(page, t("common.retry"));
  await page.getByText(t("feedback.sentTitle")).waitFor();
  await captureScreen("feedback-sent");
});
