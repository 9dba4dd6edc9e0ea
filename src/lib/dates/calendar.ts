import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A local calendar date, "2027-03-02". Such strings sort chronologically. */
export type DateString = string;

export function toDateString(date: Date): DateString {
  return formatISO(date, { representation: "date" });
}

export function addCalendarDays(date: DateString, dayCount: number): DateString {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(start: DateString, end: DateString): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Formats `date` as "1月8日" or "Jan 8", with the year when it is not that of `today`. */
export function formatDate(date: DateString, today: DateString, language: string): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric";
  return parseISO(date).toLocaleDateString(language, { year, month: "short", day: "numeric" });
}

/** A local time of day, "20:30". */
export type TimeString = string;

export function toTimeString(date: Date): TimeString {
  return lightFormat(date, "HH:mm");
}

/** The instant at which the device's clock shows `time` on `date`. */
export function toLocalDateTime(date: DateString, time: TimeString): Date {
  return parseISO(`${date}T${time}`);
}
