import { z } from "zod";

import { type StoredValueState, useStoredValue } from "@/src/lib/platform/use-stored-value";
import { useUserData } from "@/src/lib/user-data/use-user-data";

const MAX_RECENT_SEARCHES = 12;

const recentSearchesSchema = z.array(z.string());

/** The current user's recent searches, newest first. */
export function useRecentSearches(): StoredValueState<string[]> {
  return useStoredValue({
    key: `${useUserData().namespace}/recent-searches`,
    schema: recentSearchesSchema,
    initialValue: [],
  });
}

export function mergeRecentSearches(newer: string[], older: string[]): string[] {
  return [...new Set([...newer, ...older])].slice(0, MAX_RECENT_SEARCHES);
}
