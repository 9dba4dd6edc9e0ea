import { buildSearchKey } from "@/src/lib/text/normalization";

import { groupBy, uniqueBy } from "./collections";
import { readCompletions } from "./completions";
import { findDirectMatches } from "./direct-matches";
import { summarizeEntry } from "./entry-summary";
import { FormIndex } from "./form-index";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { findParts } from "./phrase-parts";
import type { HeadwordMatches, MatchKind, ResultGroup, ResultRow } from "./search-types";

const MATCH_KIND_ORDER: readonly MatchKind[] = ["exact", "alias", "lemma", "keyOnly", "prefix"];

/** Finds exact matches, lemmas and completions, at most `getRowLimit(pack)` in each pack. */
export async function searchHeadwords(
  packSet: PackSet,
  query: string,
  getRowLimit: (pack: Pack) => number,
): Promise<HeadwordMatches> {
  const index = new FormIndex(packSet);
  const { rows, isExact } = await findDirectMatches(index, query);
  const groups = await buildGroups(packSet, buildSearchKey(query), rows, getRowLimit);
  return {
    queryType: isExact ? "exact" : "plain",
    groups: groups.sort((left, right) => getGroupOrder(left, query) - getGroupOrder(right, query)),
    suspectedMisspellings: index
      .getEntries(query, "headword")
      .filter((entry) => entry.isSuspectedMisspelling)
      .map(summarizeEntry),
    parts: isExact ? [] : await findParts(index, query),
  };
}

async function buildGroups(
  packSet: PackSet,
  searchKey: string,
  directRows: readonly ResultRow[],
  getRowLimit: (pack: Pack) => number,
): Promise<ResultGroup[]> {
  // Every headword would complete a query of only dashes.
  if (searchKey === "") {
    return [];
  }
  const distinctRows = uniqueBy(directRows, (row) => row.entryId);
  const rowsByDictionaryId = groupBy(distinctRows, (row) => row.dictionaryId);
  return packSet.collectResults(async (pack) => {
    const packRows = rowsByDictionaryId.get(pack.metadata.dictionaryId) ?? [];
    const group = await buildGroup(pack, searchKey, packRows, getRowLimit(pack));
    return group.rows.length > 0 ? [group] : [];
  });
}

async function buildGroup(
  pack: Pack,
  searchKey: string,
  directRows: readonly ResultRow[],
  rowLimit: number,
): Promise<ResultGroup> {
  const { rows: prefixRows, totalCount } = await readCompletions(pack, searchKey, rowLimit);
  // A lemma can be a completion too, as "hide" is of "hid"; it counts once.
  const uncountedRows = directRows.filter((row) => !isCompletion(row.headword, searchKey));
  const rows = uniqueBy([...directRows, ...prefixRows], (row) => row.headword);
  return {
    dictionary: pack.metadata,
    rows: rows.slice(0, rowLimit),
    totalCount: totalCount > prefixRows.length ? totalCount + uncountedRows.length : rows.length,
  };
}

function isCompletion(headword: string, searchKey: string): boolean {
  const headwordKey = buildSearchKey(headword);
  return headwordKey !== searchKey && headwordKey.startsWith(searchKey);
}

/** A dictionary that has the query in its exact case precedes those that have it in another. */
function getGroupOrder({ rows: [firstRow] }: ResultGroup, query: string): number {
  return !firstRow || firstRow.headword === query
    ? -1
    : MATCH_KIND_ORDER.indexOf(firstRow.matchKind);
}
