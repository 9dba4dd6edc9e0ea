import { buildSearchKey } from "@/src/lib/text/normalization";
import { listWords } from "@/src/lib/text/tokenizer";

import { groupBy, uniqueBy } from "./collections";
import { readCompletions } from "./completions";
import { summarizeEntry } from "./entry-summary";
import type { Entry, EntrySummary } from "./entry-types";
import { FormIndex } from "./form-index";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { resolveForms } from "./resolve-words";
import type { HeadwordMatches, MatchKind, ResultGroup, ResultRow } from "./search-types";

const MATCH_KIND_ORDER: readonly MatchKind[] = ["exact", "alias", "lemma", "prefix"];

/** Finds exact matches, lemmas and completions, at most `getRowLimit(pack)` in each pack. */
export async function searchHeadwords(
  packSet: PackSet,
  query: string,
  getRowLimit: (pack: Pack) => number,
): Promise<HeadwordMatches> {
  const words = listWords(query).map(({ text }) => text);
  const index = new FormIndex(packSet);
  await index.loadForms([query, ...words]);

  const recordedRows = await findRecordedRows(index, query);
  const directRows =
    recordedRows.length > 0
      ? recordedRows
      : await findLemmaRows(index, index.listBasePhrases(query));
  // One word that only looks like a plural may as well be misspelt, so it gets suggestions too.
  const isExact = (words.length > 1 ? directRows : recordedRows).length > 0;
  const groups = await buildGroups(packSet, buildSearchKey(query), directRows, getRowLimit);
  return {
    queryType: isExact ? "exact" : "plain",
    groups: groups.sort((left, right) => getGroupOrder(left, query) - getGroupOrder(right, query)),
    suspectedMisspellings: index
      .getEntries(query, "headword")
      .filter((entry) => entry.isSuspectedMisspelling)
      .map(summarizeEntry),
    parts: isExact || words.length < 2 ? [] : await findParts(index, words),
  };
}

async function findRecordedRows(index: FormIndex, query: string): Promise<ResultRow[]> {
  return [
    ...buildRows(index.getEntries(query, "headword"), "exact"),
    ...buildRows(index.getEntries(query, "alias"), "alias"),
    ...(await findLemmaRows(index, index.getLemmas(query))),
  ];
}

async function findLemmaRows(index: FormIndex, lemmas: readonly string[]): Promise<ResultRow[]> {
  await index.loadForms(lemmas);
  return lemmas.flatMap((lemma) => buildRows(index.getEntries(lemma, "headword"), "lemma"));
}

function buildRows(entries: readonly Entry[], matchKind: MatchKind): ResultRow[] {
  return entries
    .filter((entry) => !entry.isSuspectedMisspelling)
    .map((entry) => ({ ...summarizeEntry(entry), matchKind }));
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
  const { summaries, totalCount } = await readCompletions(pack, searchKey, rowLimit);
  const prefixRows = summaries.map((summary): ResultRow => ({ ...summary, matchKind: "prefix" }));
  // A lemma can be a completion too, as "hide" is of "hid"; it counts once.
  const uncountedRows = directRows.filter((row) => !isCompletion(row.headword, searchKey));
  return {
    dictionary: pack.metadata,
    rows: uniqueBy([...directRows, ...prefixRows], (row) => row.headword).slice(0, rowLimit),
    totalCount: totalCount + uncountedRows.length,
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

async function findParts(index: FormIndex, words: readonly string[]): Promise<EntrySummary[]> {
  const resolvedWords = await resolveForms(index, words);
  const parts = resolvedWords.flatMap((word) => (word ? [summarizeEntry(word.entry)] : []));
  return uniqueBy(parts, (part) => part.entryId);
}
