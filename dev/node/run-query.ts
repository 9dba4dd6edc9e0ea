import type { EntrySummary } from "@/src/lib/dictionary/entry-types";
import type { Pack } from "@/src/lib/dictionary/pack";
import { searchPacks, suggestWords } from "@/src/lib/dictionary/search-packs";
import type { SearchOptions, SearchResult } from "@/src/lib/dictionary/search-types";
import { selectBestMatches } from "@/src/lib/search/results/best-matches";

export const ALL_FIELDS: SearchOptions = { fieldOrder: [], selectedFieldIds: [] };

export interface QueryOutput {
  queryType: SearchResult["queryType"];
  headwords: string[];
  suggestions: string[];
  elapsedMs: number;
}

/** Searches all fields as the Results screen does. Lists are distinct and in display order. */
export async function runQuery(packs: readonly Pack[], query: string): Promise<QueryOutput> {
  const startMs = performance.now();
  const result = await searchAllFields(packs, query);
  const suggestions = result.queryType === "plain" ? await listSuggestions(packs, query) : [];
  return {
    queryType: result.queryType,
    headwords: [...new Set([...listBestHeadwords(query, result), ...listHeadwords(result)])],
    suggestions,
    elapsedMs: Number((performance.now() - startMs).toFixed(3)),
  };
}

export async function searchAllFields(
  packs: readonly Pack[],
  query: string,
): Promise<SearchResult> {
  const result = await searchPacks(packs, query, ALL_FIELDS);
  reportFailures("failedDictionaryIds" in result ? result.failedDictionaryIds : []);
  return result;
}

function listBestHeadwords(query: string, result: SearchResult): string[] {
  const rows = "groups" in result ? result.groups.flatMap((group) => group.rows) : [];
  return selectBestMatches(query, rows).map(({ headword }) => headword);
}

async function listSuggestions(packs: readonly Pack[], query: string): Promise<string[]> {
  const { suggestions, failedDictionaryIds } = await suggestWords(packs, query, ALL_FIELDS);
  reportFailures(failedDictionaryIds);
  return suggestions.map(({ text }) => text);
}

/** Search skips unreadable packs, which would make a measurement look better than it is. */
function reportFailures(dictionaryIds: readonly string[]): void {
  if (dictionaryIds.length > 0) {
    console.error(`Unreadable packs: ${dictionaryIds.join(", ")}`);
    process.exitCode = 1;
  }
}

export function listHeadwords(result: SearchResult): string[] {
  return [...new Set(listRows(result).map(({ headword }) => headword))];
}

/** Returns every entry of `result` in display order. */
export function listRows(result: SearchResult): EntrySummary[] {
  switch (result.queryType) {
    case "exact":
    case "plain":
      return [
        ...result.groups.flatMap(({ rows }) => rows),
        ...result.parts,
        ...result.suspectedMisspellings,
      ];
    case "wildcard":
      return result.groups.flatMap(({ rows }) => rows);
    case "reverse":
      return result.candidates;
    default:
      return [];
  }
}
