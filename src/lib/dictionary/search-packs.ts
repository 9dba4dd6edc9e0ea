import { cleanQuery } from "@/src/lib/text/query-cleanup";

import { findEntries } from "./find-entries";
import { searchHeadwords } from "./headword-search";
import { type Pack, sortPacks } from "./pack";
import { PackSet } from "./pack-set";
import { classifyQuery } from "./query-classifier";
import { searchGlosses } from "./reverse-search";
import type {
  HeadwordMatches,
  ResultRow,
  ReverseMatches,
  SearchOptions,
  SearchResult,
  SuggestionResult,
  WildcardMatches,
} from "./search-types";
import { searchSuggestions } from "./suggestion-search";
import { searchWildcard } from "./wildcard-search";

export const MAX_GROUP_ROWS = 5;
export const MAX_DICTIONARY_ROWS = 500;

// Its only wildcard is a final question mark.
const QUESTION_PATTERN = /^[^?*？＊]+[?？]$/;

type Matches =
  HeadwordMatches | WildcardMatches | ReverseMatches | { queryType: "rejectedWildcard" };

/** Searches `packs` for the text of the search box. A "plain" result calls for `suggestWords`. */
export async function searchPacks(
  packs: readonly Pack[],
  rawQuery: string,
  options: SearchOptions,
): Promise<SearchResult> {
  const query = rawQuery.trim();
  const queryType = classifyQuery(query);
  if (queryType === "empty" || queryType === "tooLong") {
    return { queryType };
  }

  const { selected, hidden } = partitionPacks(packs, options);
  const [matches, hiddenMatches] = await Promise.all([
    findMatches(selected, query, () => MAX_GROUP_ROWS),
    findMatches(hidden, query, () => 1),
  ]);
  const hiddenFieldIds = new Set(hidden.packs.map(({ metadata }) => metadata.fieldId));
  const matchedFieldIds = listMatchedFieldIds(hiddenMatches, matches);
  const notices = {
    otherFieldIds: [...hiddenFieldIds].filter((fieldId) => matchedFieldIds.includes(fieldId)),
    failedDictionaryIds: [...selected.failedDictionaryIds, ...hidden.failedDictionaryIds],
  };

  if (matches.queryType !== "rejectedWildcard") {
    return { ...matches, ...notices };
  }
  // "A*" is a valid query if a hidden field has it as a headword.
  return hiddenMatches.queryType === "exact"
    ? { ...hiddenMatches, groups: [], ...notices }
    : matches;
}

/** Returns the "Did you mean" list. It is slower than `searchPacks`, so ask for it afterwards. */
export async function suggestWords(
  packs: readonly Pack[],
  query: string,
  options: SearchOptions,
): Promise<SuggestionResult> {
  const { selected } = partitionPacks(packs, options);
  const suggestions = await searchSuggestions(selected, query);
  return { suggestions, failedDictionaryIds: [...selected.failedDictionaryIds] };
}

/** Returns one dictionary's group of `searchPacks` with up to `limit` rows. */
export async function listDictionaryMatches(
  packs: readonly Pack[],
  query: string,
  dictionaryId: string,
  limit = MAX_DICTIONARY_ROWS,
): Promise<ResultRow[]> {
  // The other packs take part because one of them may know the query's lemma.
  const matches = await findMatches(new PackSet(packs), query.trim(), ({ metadata }) =>
    metadata.dictionaryId === dictionaryId ? limit : 1,
  );
  const groups = "groups" in matches ? matches.groups : [];
  return groups.find(({ dictionary }) => dictionary.dictionaryId === dictionaryId)?.rows ?? [];
}

async function findMatches(
  packSet: PackSet,
  query: string,
  getRowLimit: (pack: Pack) => number,
): Promise<Matches> {
  const queryType = classifyQuery(query);
  // An exact headword such as "A*" wins over every other reading of the query.
  if (queryType === "plain" || (await findEntries(packSet.packs, query)).length > 0) {
    return searchLiteralText(packSet, query, getRowLimit);
  }
  if (queryType === "reverse") {
    return searchGlosses(packSet, query);
  }
  if (queryType !== "wildcard") {
    return { queryType: "rejectedWildcard" };
  }

  const wildcardMatches = await searchWildcard(packSet, query);
  if (wildcardMatches.groups.length > 0) {
    return wildcardMatches;
  }
  // After a miss the symbols may be text: "A* sea", "what is latency?".
  const literalMatches = await searchLiteralText(packSet, query, getRowLimit);
  return literalMatches.groups.length > 0 || QUESTION_PATTERN.test(query)
    ? literalMatches
    : wildcardMatches;
}

/** Searches `query` as typed, since its punctuation may be part of a headword, and then cleaned. */
async function searchLiteralText(
  packSet: PackSet,
  query: string,
  getRowLimit: (pack: Pack) => number,
): Promise<HeadwordMatches> {
  const matches = await searchHeadwords(packSet, query, getRowLimit);
  const cleanedQuery = cleanQuery(query);
  if (matches.queryType === "exact" || cleanedQuery === query) {
    return matches;
  }
  const cleanedMatches = await searchHeadwords(packSet, cleanedQuery, getRowLimit);
  return cleanedMatches.queryType === "exact" || matches.groups.length === 0
    ? cleanedMatches
    : matches;
}

function partitionPacks(
  packs: readonly Pack[],
  { fieldOrder, selectedFieldIds }: SearchOptions,
): { selected: PackSet; hidden: PackSet } {
  const sortedPacks = sortPacks(packs, fieldOrder);
  const isSelected = ({ metadata }: Pack) =>
    selectedFieldIds.length === 0 || selectedFieldIds.includes(metadata.fieldId);
  return {
    selected: new PackSet(sortedPacks.filter(isSelected)),
    hidden: new PackSet(sortedPacks.filter((pack) => !isSelected(pack))),
  };
}

/** Hidden completions deserve a notice only if nothing is shown; near meanings never do. */
function listMatchedFieldIds(hiddenMatches: Matches, shownMatches: Matches): string[] {
  if (hiddenMatches.queryType === "rejectedWildcard") {
    return [];
  }
  if (hiddenMatches.queryType === "reverse") {
    return hiddenMatches.candidates
      .filter(({ matchKind }) => matchKind !== "near")
      .flatMap(({ fieldIds }) => fieldIds);
  }
  const isAnyRowShown = "groups" in shownMatches && shownMatches.groups.length > 0;
  return hiddenMatches.groups
    .filter(({ rows }) => !isAnyRowShown || rows.some(({ matchKind }) => matchKind !== "prefix"))
    .map(({ dictionary }) => dictionary.fieldId);
}
