import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useApi } from "@/src/lib/api/use-api";
import { findEntries } from "@/src/lib/dictionary/find-entries";
import { resolveTap, type TapResolution } from "@/src/lib/dictionary/resolve-tap";
import type { LookupRequest } from "@/src/lib/lookup/lookup-request";
import {
  buildRemoteEntriesQuery,
  REMOTE_ENTRIES_QUERY_KEY,
  resolveRemoteWord,
} from "@/src/lib/lookup/remote-entries";
import { useIsRemoteLookupEnabled } from "@/src/lib/lookup/use-remote-entries";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";

interface TapResolutionState {
  tap: TapResolution | null;
  /** While it is true, `tap.headword` may still change. */
  isResolving: boolean;
  error: Error | null;
}

/**
 * Resolves a tap in the installed packs, and on the server if none of them has the word. A word
 * that has no entry in either resolves to the phrase around it, if there is one.
 */
export function useTapResolution({ text, offset, headword }: LookupRequest): TapResolutionState {
  const api = useApi();
  const { packs, packsKey } = useInstalledPacks();
  const isRemoteEnabled = useIsRemoteLookupEnabled();

  const local = useQuery({
    queryKey: ["tap", text, offset, packsKey],
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    queryFn: async () => {
      const tap = await resolveTap(packs, text, offset);
      const isUnknown = tap !== null && (await findEntries(packs, tap.headword)).length === 0;
      return { tap, isUnknown };
    },
  });
  const { tap = null, isUnknown = false } = local.data ?? {};

  // Only the tapped word is sent: the text around it may be an unpublished paper.
  const word = tap?.token.text ?? "";
  const isRemoteWord = isUnknown && headword === undefined;
  const remote = useQuery({
    queryKey: [...REMOTE_ENTRIES_QUERY_KEY, word, "resolved"],
    enabled: isRemoteEnabled && isRemoteWord,
    queryFn: ({ client }) =>
      resolveRemoteWord((form) => client.query(buildRemoteEntriesQuery(api, form)), word),
  });

  if (tap && isRemoteWord && remote.data) {
    const { entry, lemma } = remote.data;
    return { tap: { ...tap, headword: entry.headword, lemma }, isResolving: false, error: null };
  }
  if (tap?.phrase && isRemoteWord && !remote.isLoading) {
    return { tap: { ...tap, headword: tap.phrase }, isResolving: false, error: null };
  }
  return { tap, isResolving: local.isLoading || remote.isLoading, error: remote.error };
}
