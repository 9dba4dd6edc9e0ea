import { formatDate, toDateString, toTimeString } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { useLanguage } from "@/src/lib/i18n/language";

import type { TranslationRecord } from "./history";

/** The local time of a translation, such as "Jan 8 20:30". */
export function useRecordTime({ createdAt }: TranslationRecord): string {
  const date = new Date(createdAt);
  return `${formatDate(toDateString(date), useToday(), useLanguage())} ${toTimeString(date)}`;
}
