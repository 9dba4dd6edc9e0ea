import { addCalendarDays, type DateString } from "@/src/lib/dates/calendar";
import type { StudyDay } from "@/src/lib/user-data/records";

export const CHART_DAY_COUNT = 14;

export type StudyCounts = Pick<StudyDay, "newCount" | "reviewCount">;

export interface ChartDay extends StudyCounts {
  date: DateString;
}

export function sumCounts<Key extends string>(
  items: readonly Record<NoInfer<Key>, number>[],
  key: Key,
): number {
  return items.reduce((sum, item) => sum + item[key], 0);
}

export function sumStudyDays(days: readonly StudyCounts[]): StudyCounts {
  return { newCount: sumCounts(days, "newCount"), reviewCount: sumCounts(days, "reviewCount") };
}

/** The totals of all plans and devices for each date of the chart, ending with `today`. */
export function listChartDays(studyDays: readonly StudyDay[], today: DateString): ChartDay[] {
  const firstDate = addCalendarDays(today, 1 - CHART_DAY_COUNT);
  const recentDays = studyDays.filter(({ date }) => date >= firstDate);
  return Array.from({ length: CHART_DAY_COUNT }, (_, offset) => {
    const date = addCalendarDays(firstDate, offset);
    return { date, ...sumStudyDays(recentDays.filter((day) => day.date === date)) };
  });
}
