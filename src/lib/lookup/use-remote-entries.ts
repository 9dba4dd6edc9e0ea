import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/src/lib/api/use-api";
import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { sortByFieldOrder } from "@/src/lib/dictionary/field-order";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { usePackState } from "@/src/lib/packs/use-packs";
import { useFieldOrder } from "@/src/lib/user-data/use-preferences";

import { buildRemoteEntriesQuery, REMOTE_ENTRIES_QUERY_KEY } from "./remote-entries";

export interface LoadState {
  isLoading: boolean;
  error: Error | null;
  refresh: () => void;
}

/** Whether the device is online and lacks the pack of some published dictionary. */
export function useIsRemoteLookupEnabled(): boolean {
  const isOnline = useIsOnline();
  const installed = usePackState((state) => state.installed);
  const dictionaries = useCatalogue().value?.dictionaries;
  return isOnline && !dictionaries?.every(({ id }) => installed.has(id));
}

/** The server's entries for a headword, alias or inflected `form`, in the user's field order. */
export function useRemoteEntries(form: string): LoadState & { entries: Entry[] } {
  const queryClient = useQueryClient();
  const fieldOrder = useFieldOrder();
  const { data, isLoading, error } = useQuery({
    ...buildRemoteEntriesQuery(useApi(), form),
    enabled: useIsRemoteLookupEnabled() && form !== "",
  });
  const entries = useMemo(
    () => sortByFieldOrder(data ?? [], fieldOrder, (entry) => entry.fieldId),
    [data, fieldOrder],
  );
  return {
    entries,
    isLoading,
    error,
    refresh: () => void queryClient.invalidateQueries({ queryKey: REMOTE_ENTRIES_QUERY_KEY }),
  };
}
