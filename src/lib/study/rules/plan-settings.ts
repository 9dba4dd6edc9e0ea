import { z } from "zod";

import { addCalendarDays, type DateString } from "@/src/lib/dates/calendar";
import type { Plan } from "@/src/lib/user-data/records";

export const MIN_NEW_PER_DAY = 5;
export const MAX_NEW_PER_DAY = 200;

export type PlanSettings = Pick<Plan, "newPerDay" | "reminderTime" | "startDate">;

const newPerDaySchema = z
  .string()
  // A Chinese keyboard may type full-width digits.
  .normalize("NFKC")
  .trim()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().min(MIN_NEW_PER_DAY).max(MAX_NEW_PER_DAY));

/** Returns null unless `text` is a whole number from MIN_NEW_PER_DAY to MAX_NEW_PER_DAY. */
export function parseNewPerDay(text: string): number | null {
  return newPerDaySchema.safeParse(text).data ?? null;
}

export function getDefaultPlanSettings(today: DateString): PlanSettings {
  return { newPerDay: 20, reminderTime: "20:00", startDate: today };
}

/** The date on which the new words end. Reviews continue after it. */
export function computeFinishDate(
  { startDate, newPerDay }: Pick<Plan, "startDate" | "newPerDay">,
  wordCount: number,
): DateString {
  return addCalendarDays(startDate, Math.ceil(wordCount / newPerDay));
}
