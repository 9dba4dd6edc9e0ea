import type { Page } from "@playwright/test";

import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { readSignInCode, signInByMail } from "@/dev/node/sign-in-by-mail";
import { loadSyncClient } from "@/dev/node/sync-client";
import { i18n } from "@/src/lib/i18n/i18n";
import type { UserData } from "@/src/lib/user-data/user-data";

import { API_URL } from "./addresses";

/** Signs in through the screens with the mailed code, and waits on Account for the first sync. */
export async function signIn(page: Page, email: string, t = i18n.getFixedT("en")): Promise<void> {
  await page.goto("/account");
  await page.getByRole("button", { name: t("auth.signIn") }).click();
  await page.getByLabel(t("auth.email.label")).fill(email);
  await page.getByRole("button", { name: t("auth.email.sendCode") }).click();
  const codeInput = page.getByLabel(t("auth.code.label"));
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(email));
  await page.getByText(t("sync.status.synced")).waitFor();
}

/** Runs `edit` on another device of the account, without a browser, and syncs it. */
export async function editOnOtherDevice(
  email: string,
  edit: (userData: UserData) => Promise<void>,
): Promise<void> {
  const api = await signInByMail(API_URL, email);
  const { userData, synchronizer } = await loadSyncClient(api, new MemoryStorage());
  await edit(userData);
  await synchronizer.syncRecords();
}
