import { type CachedRequestState, useCachedRequest } from "@/src/lib/api/use-cached-request";
import type { DateString } from "@/src/lib/dates/calendar";
import { getDailyDoneKey } from "@/src/lib/user-data/records";
import { useRecord, useUserData } from "@/src/lib/user-data/use-user-data";

import { type DailyItem, dailyWindowRequest } from "./daily-items";
import type { DailyKey } from "./streak";

/** The items of `date`, the word first. */
export function useDailyItems(date: DateString): CachedRequestState<DailyItem[]> {
  const { value, error, refresh } = useCachedRequest(dailyWindowRequest);
  return { value: value?.items.filter((item) => item.date === date), error, refresh };
}

export function useIsDone(key: DailyKey): boolean {
  return useRecord(useUserData().dailyDone, getDailyDoneKey(key)) !== undefined;
}

export function useDoneCount(date: DateString): number {
  const isWordDone = useIsDone({ date, kind: "word" });
  const isTranslationDone = useIsDone({ date, kind: "translation" });
  return Number(isWordDone) + Number(isTranslationDone);
}
