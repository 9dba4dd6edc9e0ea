import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { uniqueBy } from "@/src/lib/dictionary/collections";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { findEntries } from "@/src/lib/dictionary/find-entries";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";

import { type MergedEntry, mergeEntries } from "./merged-entry";
import { classifyForm } from "./remote-entries";
import { type LoadState, useRemoteEntries } from "./use-remote-entries";

/** `isLoading` and `error` explain a null `entry`. If neither is set, no dictionary has it. */
export interface EntryState extends LoadState {
  entry: MergedEntry | null;
}

/** Reads `headword` from the installed packs at once. Online, the other dictionaries follow. */
export function useMergedEntry(headword: string): EntryState {
  const { matches, isLoading, error, refresh } = useMatchingEntries(headword);
  const entry = useMemo(() => mergeEntries(headword, matches), [headword, matches]);
  if (entry !== null) return { entry, isLoading: false, error: null, refresh };
  return { entry, isLoading, error: isLoading ? null : error, refresh };
}

function useMatchingEntries(headword: string): LoadState & { matches: Entry[] } {
  const { packs, packsKey } = useInstalledPacks();
  const { data: localEntries } = useQuery({
    queryKey: ["entries", headword, packsKey],
    queryFn: () => findEntries(packs, headword),
    staleTime: Infinity,
    // Keeps the entry on screen while a newly installed pack is read.
    placeholderData: (previous, query) => (query?.queryKey[1] === headword ? previous : undefined),
  });
  const { entries: remoteEntries, isLoading, error, refresh } = useRemoteEntries(headword);

  const matches = useMemo(() => {
    if (!localEntries) return [];
    const remoteMatches = remoteEntries.filter(
      (entry) => classifyForm(headword, entry) !== "inflection",
    );
    return uniqueBy([...localEntries, ...remoteMatches], ({ id }) => id);
  }, [headword, localEntries, remoteEntries]);

  return { matches, isLoading: isLoading || !localEntries, error, refresh };
}
