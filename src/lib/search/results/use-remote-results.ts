import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ApiSchemas } from "@/src/lib/api/api-client";
import { useApi } from "@/src/lib/api/use-api";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { buildResultRow, classifyHeadwordMatch } from "@/src/lib/dictionary/result-rows";
import type { MatchKind, ResultRow } from "@/src/lib/dictionary/search-types";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { classifyForm } from "@/src/lib/lookup/remote-entries";
import { type LoadState, useRemoteEntries } from "@/src/lib/lookup/use-remote-entries";
import { usePackState } from "@/src/lib/packs/use-packs";

import type { DeferredResults } from "./build-sections";
import type { LocalResults } from "./local-results";

interface RemoteResults extends Omit<DeferredResults, "localSuggestions">, LoadState {
  /** Unselected fields with a match in a dictionary that is not installed. */
  otherFieldIds: string[];
}

interface InferenceRoutes {
  "/suggest": { request: ApiSchemas["SuggestRequest"]; response: ApiSchemas["SuggestResponse"] };
  "/rerank": { request: ApiSchemas["RerankRequest"]; response: ApiSchemas["RerankResponse"] };
}

/** What the server adds to `local`. Offline, and when a request fails, it adds nothing. */
export function useRemoteResults(local: LocalResults): RemoteResults {
  const { query, options, result } = local;
  const isOnline = useIsOnline();
  const request = { query, fieldIds: [...options.selectedFieldIds] };
  const isReverse = result.queryType === "reverse";
  const candidateEntryIds = isReverse ? result.candidates.map(({ entryId }) => entryId) : [];

  const { matches, otherFieldIds, isLoading, error, refresh } = useRemoteMatches(local);
  const suggest = useInference("/suggest", request, isOnline && result.queryType === "plain");
  const rerank = useInference("/rerank", { ...request, candidateEntryIds }, isOnline && isReverse);
  return {
    remoteMatches: matches,
    otherFieldIds,
    remoteSuggestions: suggest.data?.suggestions ?? (isOnline ? [] : null),
    rankedCandidates: rerank.data?.candidates ?? [],
    isLoading: isLoading || suggest.isLoading || rerank.isLoading,
    error: error ?? rerank.error,
    refresh: isReverse ? () => void rerank.refetch() : refresh,
  };
}

function useRemoteMatches({
  query,
  options: { selectedFieldIds },
  result: { queryType },
}: LocalResults): LoadState & { matches: ResultRow[]; otherFieldIds: string[] } {
  const installed = usePackState((state) => state.installed);
  const isHeadwordQuery = queryType === "exact" || queryType === "plain";
  const { entries, ...loadState } = useRemoteEntries(isHeadwordQuery ? query : "");
  const uninstalledEntries = entries.filter(
    (entry) => !installed.has(entry.dictionaryId) && !entry.isSuspectedMisspelling,
  );
  const isSelected = (fieldId: string) =>
    selectedFieldIds.length === 0 || selectedFieldIds.includes(fieldId);
  return {
    matches: uninstalledEntries
      .filter(({ fieldId }) => isSelected(fieldId))
      .map((entry) => buildResultRow(entry, classifyRemoteMatch(query, entry))),
    otherFieldIds: uninstalledEntries.map(({ fieldId }) => fieldId).filter((id) => !isSelected(id)),
    ...loadState,
  };
}

function classifyRemoteMatch(query: string, entry: Entry): MatchKind {
  const formKind = classifyForm(query, entry);
  if (formKind === "headword") return classifyHeadwordMatch(query, entry);
  return formKind === "inflection" ? "lemma" : "alias";
}

function useInference<Path extends keyof InferenceRoutes>(
  path: Path,
  request: InferenceRoutes[Path]["request"],
  isEnabled: boolean,
): UseQueryResult<InferenceRoutes[Path]["response"]> {
  const api = useApi();
  return useQuery({
    queryKey: [path, request],
    queryFn: async ({ signal }) =>
      (await api.post<InferenceRoutes[Path]["response"]>(path, request, { signal })).data,
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
