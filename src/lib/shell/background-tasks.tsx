import type { ReactElement } from "react";

import { useSessionState } from "@/src/lib/auth/use-session";
import { useSignInPrompt } from "@/src/lib/auth/use-sign-in-prompt";
import { useReminders } from "@/src/lib/reminders/use-reminders";
import { usePlanBooks } from "@/src/lib/study/plans/use-plans";
import { DuplicatePlansPrompt } from "@/src/lib/sync/duplicate-plans/duplicate-plans-prompts";
import { useLiveUpdates } from "@/src/lib/sync/use-live-updates";

import { useQueryLifecycle } from "./use-query-lifecycle";

/** Runs the work that belongs to no screen. Its renders do not reach the screens. */
export function BackgroundTasks(): ReactElement | null {
  const { account, syncScheduler } = useSessionState();
  useQueryLifecycle();
  useLiveUpdates(account?.token ?? null, syncScheduler);
  useSignInPrompt();
  useReminders();
  usePlanBooks();
  return syncScheduler && <DuplicatePlansPrompt scheduler={syncScheduler} />;
}
