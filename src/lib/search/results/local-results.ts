import type { Pack } from "@/src/lib/dictionary/pack";
import { searchPacks } from "@/src/lib/dictionary/search-packs";
import type { SearchOptions, SearchResult } from "@/src/lib/dictionary/search-types";

import { type EntryMatch, readLeadingMatches } from "./best-matches";

/** What the installed packs hold for one query. */
export interface LocalResults {
  query: string;
  options: SearchOptions;
  result: SearchResult;
  leadingMatches: EntryMatch[];
  /** The query matches no headword, or a misspelt one, so suggestions come first. */
  isProbablyMisspelled: boolean;
}

export async function findLocalResults(
  packs: readonly Pack[],
  query: string,
  options: SearchOptions,
): Promise<LocalResults> {
  const result = await searchPacks(packs, query, options);
  const leadingMatches = "groups" in result ? await readLeadingMatches(packs, result.groups) : [];
  const isProbablyMisspelled =
    result.queryType === "plain" &&
    (result.groups.length === 0 || result.suspectedMisspellings.length > 0);
  return { query, options, result, leadingMatches, isProbablyMisspelled };
}
