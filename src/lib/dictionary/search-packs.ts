import { containsCjk } from "@/src/lib/text/chinese";
import { countCodePoints } from "@/src/lib/text/code-points";
import { trimPunctuation } from "@/src/lib/text/tokenizer";

import { searchHeadwords } from "./headword-search";
import { type Pack, sortPacks } from "./pack";
import { PackSet } from "./pack-set";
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
import { hasEnoughLetters, hasWildcard, searchWildcard } from "./wildcard-search";

export const MAX_QUERY_LENGTH = 200;
export const MAX_GROUP_ROWS = 5;
export const MAX_DICTIONARY_ROWS = 500;

type Matches =
  HeadwordMatches | WildcardMatches | ReverseMatches | { queryType: "rejectedWildcard" };

/** Searches `packs` for the text of the search box. A "plain" result calls for `suggestWords`. */
export async function searchPacks(
  packs: readonly Pack[],
  rawQuery: string,
  options: SearchOptions,
): Promise<SearchResult> {
  const query = rawQuery.trim();
  if (query === "") {
    return { queryType: "empty" };
  }
  if (countCodePoints(query) > MAX_QUERY_LENGTH) {
    return { queryType: "tooLong" };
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

/** An exact headword wins over every other reading of the query: "A*", "C++", ".NET". */
async function findMatches(
  packSet: PackSet,
  query: string,
  getRowLimit: (pack: Pack) => number,
): Promise<Matches> {
  const matches = await searchHeadwords(packSet, query, getRowLimit);
  if (matches.queryType === "exact") {
    return matches;
  }
  if (containsCjk(query)) {
    return searchGlosses(packSet, query);
  }
  if (hasWildcard(query)) {
    return hasEnoughLetters(query)
      ? searchWildcard(packSet, query)
      : { queryType: "rejectedWildcard" };
  }

  const trimmedQuery = trimPunctuation(query);
  if (trimmedQuery === query) {
    return matches;
  }
  const trimmedMatches = await searchHeadwords(packSet, trimmedQuery, getRowLimit);
  return trimmedMatches.queryType === "exact" || matches.groups.length === 0
    ? trimmedMatches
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
