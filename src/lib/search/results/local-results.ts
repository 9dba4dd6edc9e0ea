import type { Pack } from "@/src/lib/dictionary/pack";
import { searchPacks } from "@/src/lib/dictionary/search-packs";
import type { SearchOptions, SearchResult } from "@/src/lib/dictionary/search-types";

/** What the installed packs hold for one query. */
export interface LocalResults {
  query: string;
  options: SearchOptions;
  result: SearchResult;
  /** The query matches no headword, or a misspelt one, so suggestions come first. */
  isProbablyMisspelled: boolean;
}

export async function findLocalResults(
  packs: readonly Pack[],
  query: string,
  options: SearchOptions,
): Promise<LocalResults> {
  const result = await searchPacks(packs, query, options);
  const isProbablyMisspelled =
    result.queryType === "plain" &&
    (result.groups.length === 0 || result.suspectedMisspellings.length > 0);
  return { query, options, result, isProbablyMisspelled };
}
