import { useMemo } from "react";
import { z } from "zod";

import { saveWithRetryToast } from "@/src/lib/components/toast";
import { useStoredValue } from "@/src/lib/platform/use-stored-value";
import type { StoredValue } from "@/src/lib/storage/stored-value";
import type { Favourite } from "@/src/lib/user-data/records";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { SORT_ORDERS, type SortOrder } from "./sort-favourites";

const storedSortOrder: StoredValue<SortOrder> = {
  key: "device/favourites-sort-order",
  schema: z.enum(SORT_ORDERS),
  initialValue: "date",
};

/** The current user's favourites, without tombstones. */
export function useFavourites(): Favourite[] {
  const records = useRecords(useUserData().favourites);
  return useMemo(() => records.filter(({ deleted }) => !deleted), [records]);
}

export function useSortOrder(): [SortOrder, (order: SortOrder) => void] {
  const { value = storedSortOrder.initialValue, update } = useStoredValue(storedSortOrder);
  return [value, (order) => saveWithRetryToast(() => update(() => order))];
}
