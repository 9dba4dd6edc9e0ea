import { router } from "expo-router";

export const SESSION_PATH = "/session";

/** Opens today's cards of one plan, or of all plans. */
export function openSession(planId?: string): void {
  router.navigate({ pathname: SESSION_PATH, params: { planId } });
}

export function openBook(bookId: string): void {
  router.navigate({ pathname: "/book", params: { bookId } });
}

export function openPlanSetup(bookId: string): void {
  router.navigate({ pathname: "/plan-setup", params: { bookId } });
}

export function openPlan(planId: string): void {
  router.navigate({ pathname: "/plan", params: { planId } });
}

export function openPlanEditor(planId: string): void {
  router.navigate({ pathname: "/plan-edit", params: { planId } });
}

/** Shows the tab at `path`, and closes any screens that cover the tabs. */
export function returnToTab(path: "/" | "/study"): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.replace(path);
}
