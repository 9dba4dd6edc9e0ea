import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/src/lib/api/use-api";
import {
  buildContentQuery,
  getDeviceCopy,
  useCachedRequest,
} from "@/src/lib/api/use-cached-request";
import { useToday } from "@/src/lib/dates/use-today";
import { useServices } from "@/src/lib/platform/services";
import { readStoredValue } from "@/src/lib/storage/stored-value";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { buildGapRequest, dailyWindowRequest } from "./daily-items";
import { countStreak, type DateRange, hasFullDay, listFullDates } from "./streak";

/** The length of the streak in days. Undefined until it is first counted. */
export function useStreak(): number | undefined {
  const api = useApi();
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const doneRecords = useRecords(useUserData().dailyDone);
  const cached = useCachedRequest(dailyWindowRequest).value;
  const cachedItems = cached?.items ?? [];

  async function isGapPublished(gap: DateRange): Promise<boolean> {
    if (hasFullDay(cachedItems, gap)) return true;
    if (cached && cached.from <= gap.from && gap.to <= cached.to) return false;

    const request = buildGapRequest(gap);
    const storedAnswer = await readStoredValue(storage, getDeviceCopy(request));
    // Nearly every day has items, so that is assumed while the server is unreachable.
    return (
      storedAnswer ?? queryClient.query(buildContentQuery(api, storage, request)).catch(() => true)
    );
  }

  return useQuery({
    queryKey: ["streak", today, listFullDates(doneRecords), listFullDates(cachedItems)],
    queryFn: () => countStreak(doneRecords, today, isGapPublished),
    enabled: cached !== undefined,
    placeholderData: keepPreviousData,
  }).data;
}
