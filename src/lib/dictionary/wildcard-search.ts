import { countCodePoints } from "@/src/lib/text/code-points";
import { buildSpelling } from "@/src/lib/text/normalization";

import { buildSummary, SUMMARY_COLUMNS, type SummaryRow } from "./entry-summary";
import {
  buildLetterMask,
  buildPrefixBound,
  countNonLetters,
  FORM_KIND,
  MAX_INDEXED_LENGTH,
} from "./headword-index";
import { parseColumn } from "./pack";
import type { PackSet } from "./pack-set";
import { countRanks, type RankList, readListedRows, takeMostFrequent } from "./ranked-entries";
import type { ResultGroup, ResultRow, WildcardMatches } from "./search-types";

export const MAX_WILDCARD_RESULTS = 200;
export const MIN_WILDCARD_LETTERS = 2;

const WILDCARDS = /[?*]/g;

// GLOB's wildcards match any character. They can have matched only letters if the spelling has no
// more non-letters than the pattern's literal part, which the index selects.
const SELECT_MATCHING_RANKS = `
  SELECT json_group_array(rank) AS ranks FROM (
    SELECT rank FROM json_each(?1)
    CROSS JOIN spellings ON non_letter_count = ?2 AND length = value
    WHERE spelling >= ?3 AND spelling < ?4
      AND letter_mask & ?5 = ?5 AND kind = ${FORM_KIND.headword} AND +spelling GLOB ?6
    ORDER BY rank LIMIT ${MAX_WILDCARD_RESULTS + 1}
  )`;

export function hasWildcard(query: string): boolean {
  return buildSpelling(query).search(WILDCARDS) !== -1;
}

export function hasEnoughLetters(query: string): boolean {
  const pattern = buildSpelling(query);
  return countCodePoints(pattern) - countNonLetters(pattern) >= MIN_WILDCARD_LETTERS;
}

/** Finds the headwords that match all of `query`, where `?` is one letter and `*` any letters. */
export async function searchWildcard(packSet: PackSet, query: string): Promise<WildcardMatches> {
  const matches = await findMatchingRanks(packSet, buildSpelling(query));
  const keptMatches = takeMostFrequent(matches, MAX_WILDCARD_RESULTS);
  const groups = await packSet.collectResults(async (pack): Promise<ResultGroup[]> => {
    const summaryRows = await readListedRows<SummaryRow>(pack, keptMatches, SUMMARY_COLUMNS);
    const rows = summaryRows.map((row): ResultRow => ({
      ...buildSummary(pack.metadata.dictionaryId, row),
      matchKind: "wildcard",
    }));
    return rows.length > 0 ? [{ dictionary: pack.metadata, rows, totalCount: rows.length }] : [];
  });
  return { queryType: "wildcard", groups, isCapped: countRanks(matches) > MAX_WILDCARD_RESULTS };
}

function findMatchingRanks(packSet: PackSet, pattern: string): Promise<RankList[]> {
  const literals = pattern.replace(WILDCARDS, "");
  const prefix = pattern.slice(0, pattern.search(WILDCARDS));
  const parameters = [
    JSON.stringify(listIndexedLengths(pattern)),
    countNonLetters(literals),
    prefix,
    buildPrefixBound(prefix),
    buildLetterMask(literals),
    // GLOB has no escape character; a one-character set stands for a literal bracket.
    pattern.replaceAll("[", "[[]"),
  ];
  return packSet.collectResults(async (pack) => {
    const rows = await pack.database.selectRows<{ ranks: string }>(
      SELECT_MATCHING_RANKS,
      parameters,
    );
    return rows.map((row) => ({ pack, ranks: parseColumn<number[]>(row.ranks) }));
  });
}

function listIndexedLengths(pattern: string): number[] {
  const minLength = Math.min(countCodePoints(pattern.replaceAll("*", "")), MAX_INDEXED_LENGTH);
  const maxLength = pattern.includes("*") ? MAX_INDEXED_LENGTH : minLength;
  return Array.from({ length: maxLength - minLength + 1 }, (_, index) => minLength + index);
}
