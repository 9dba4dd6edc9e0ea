import type { TFunction } from "i18next";

import type { PlanProgress } from "../rules/plan-progress";

/** A paused plan asks for no reviews, so its line has no due count. */
export function describePlanCounts(progress: PlanProgress, t: TFunction): string {
  const { status, learnedCount, masteredCount, dueCount } = progress;
  return status === "paused"
    ? t("study.plan.countsWithoutDue", { learnedCount, masteredCount })
    : t("study.plan.counts", { learnedCount, masteredCount, dueCount });
}
