import { addCalendarDays, toDateString, toLocalDateTime } from "@/src/lib/dates/calendar";
import { groupBy } from "@/src/lib/dictionary/collections";
import { countDueCards, type PlanDeck } from "@/src/lib/study/rules/plan-progress";
import { INTERVAL_DAYS } from "@/src/lib/study/rules/schedule";

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const PROJECTED_DAY_COUNT = Math.max(...INTERVAL_DAYS) + MAX_REMINDER_COUNT;

export interface Reminder {
  date: Date;
  /** The cards due by then, if the user does not study meanwhile. */
  dueCount: number;
}

/** The reminders after `now`, earliest first. Plans with the same time share one. */
export function listReminders(plans: readonly PlanDeck[], now: Date): Reminder[] {
  const today = toDateString(now);
  const days = Array.from({ length: PROJECTED_DAY_COUNT }, (_, offset) =>
    addCalendarDays(today, offset),
  );
  return [...groupBy(plans, ({ plan }) => plan.reminderTime)]
    .flatMap(([time, plansAtTime]) =>
      days.map((day) => ({
        date: toLocalDateTime(day, time),
        dueCount: countDueCards(plansAtTime, day),
      })),
    )
    .filter(({ date, dueCount }) => dueCount > 0 && date > now)
    .sort((left, right) => left.date.getTime() - right.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
