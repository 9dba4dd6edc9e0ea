import { addCalendarDays, type DateString } from "@/src/lib/dates/calendar";
import { groupBy } from "@/src/lib/dictionary/collections";
import type { DailyDone } from "@/src/lib/user-data/records";

/** Both dates are inclusive. */
export interface DateRange {
  from: DateString;
  to: DateString;
}

/** Identifies a published item, or the record that it is done. */
export type DailyKey = Pick<DailyDone, "date" | "kind">;

export const ITEMS_PER_DAY = 2;

/** Returns the dates on which `keys` has both a word and a translation, newest first. */
export function listFullDates(keys: readonly DailyKey[]): DateString[] {
  return Array.from(groupBy(keys, ({ date }) => date))
    .filter(([, dayKeys]) => dayKeys.length === ITEMS_PER_DAY)
    .map(([date]) => date)
    .sort()
    .reverse();
}

export function hasFullDay(keys: readonly DailyKey[], { from, to }: DateRange): boolean {
  return listFullDates(keys).some((date) => from <= date && date <= to);
}

/**
 * Counts the dates with both items done, back from `today`, which may be unfinished. The count
 * ends at the first gap in which the user could have finished a day, as `isGapPublished` tells.
 */
export async function countStreak(
  doneKeys: readonly DailyKey[],
  today: DateString,
  isGapPublished: (gap: DateRange) => Promise<boolean>,
): Promise<number> {
  const doneDates = listFullDates(doneKeys).filter((date) => date <= today);
  for (const [index, date] of doneDates.entries()) {
    const laterDate = doneDates[index - 1] ?? today;
    const gap = { from: addCalendarDays(date, 1), to: addCalendarDays(laterDate, -1) };
    if (gap.from <= gap.to && (await isGapPublished(gap))) return index;
  }
  return doneDates.length;
}
