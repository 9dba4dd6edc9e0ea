import type { Account } from "./credentials";

/** Why `account` has to sign in again, as a key of the `auth` translations, or null if it need not. */
export function getSignInReason(account: Account | null): "expired" | "deleted" | null {
  if (account?.token !== null) return null;
  return account.isDeleted ? "deleted" : "expired";
}
