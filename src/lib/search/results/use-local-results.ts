import {
  hashKey,
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { suggestWords } from "@/src/lib/dictionary/search-packs";
import type { SuggestionResult } from "@/src/lib/dictionary/search-types";
import { type InstalledPacks, useInstalledPacks } from "@/src/lib/packs/use-packs";
import { useFieldFilter } from "@/src/lib/search/use-field-filter";
import { useFieldOrder } from "@/src/lib/user-data/use-preferences";

import { findLocalResults, type LocalResults } from "./local-results";

/** Searches the installed packs. The previous query's results stay until these are ready. */
export function useLocalResults(query: string): UseQueryResult<LocalResults & { key: string }> {
  const queryClient = useQueryClient();
  const installedPacks = useInstalledPacks();
  const { selectedFieldIds } = useFieldFilter();
  const options = { fieldOrder: useFieldOrder(), selectedFieldIds };
  const queryKey = ["search", query, selectedFieldIds, installedPacks.packsKey];
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const local = await findLocalResults(installedPacks.packs, query, options);
      // Suggestions that lead the list must arrive with it.
      if (local.isProbablyMisspelled && !signal.aborted) {
        await queryClient.query(buildSuggestionsQuery(installedPacks, local));
      }
      return { ...local, key: hashKey(queryKey) };
    },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

export function useLocalSuggestions(local: LocalResults): UseQueryResult<SuggestionResult> {
  return useQuery({
    ...buildSuggestionsQuery(useInstalledPacks(), local),
    enabled: local.result.queryType === "plain",
    placeholderData: keepPreviousData,
  });
}

function buildSuggestionsQuery(
  { packs, packsKey }: InstalledPacks,
  { query, options }: LocalResults,
): UseQueryOptions<SuggestionResult> {
  return {
    queryKey: ["suggestions", query, options.selectedFieldIds, packsKey],
    queryFn: () => suggestWords(packs, query, options),
    staleTime: Infinity,
  };
}
