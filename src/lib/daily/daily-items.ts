import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import type { CachedRequest } from "@/src/lib/api/use-cached-request";
import { addCalendarDays } from "@/src/lib/dates/calendar";
import { getToday } from "@/src/lib/dates/use-today";

import { type DateRange, hasFullDay } from "./streak";

export type DailyItem = ApiSchemas["DailyItem"];

/** All items that are published in a range of dates, oldest first. */
export interface DailyWindow extends DateRange {
  items: DailyItem[];
}

export const ARCHIVE_DAY_COUNT = 30;
const PREFETCHED_DAY_COUNT = 30;
/** The longest range that the server accepts. */
const MAX_RANGE_DAY_COUNT = 366;

export const dailyWindowRequest: CachedRequest<DailyWindow> = {
  key: "daily",
  async fetchValue(api) {
    const from = addCalendarDays(getToday(), -ARCHIVE_DAY_COUNT);
    const to = addCalendarDays(getToday(), PREFETCHED_DAY_COUNT);
    return { from, to, items: await fetchItems(api, { from, to }) };
  },
};

/** Asks whether both items were published on some date of `gap`, or of its last year. */
export function buildGapRequest(gap: DateRange): CachedRequest<boolean> {
  const earliestDate = addCalendarDays(gap.to, 1 - MAX_RANGE_DAY_COUNT);
  const range = { from: gap.from > earliestDate ? gap.from : earliestDate, to: gap.to };
  return {
    key: `daily/${range.from}/${range.to}`,
    fetchValue: async (api) => hasFullDay(await fetchItems(api, range), range),
  };
}

async function fetchItems(api: ApiClient, range: DateRange): Promise<DailyItem[]> {
  return (await api.get<DailyItem[]>("/daily", { params: range })).data;
}
