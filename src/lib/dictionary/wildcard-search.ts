import { countCodePoints } from "@/src/lib/text/code-points";
import { buildSpelling } from "@/src/lib/text/normalization";
import { findRarestLiteral, matchesPattern, WILDCARDS } from "@/src/lib/text/wildcard-pattern";

import { SUMMARY_COLUMNS, summarizeRow, type SummaryRow } from "./entry-summary";
import { FORM_KIND } from "./form-kind";
import type { PackSet } from "./pack-set";
import {
  countRanks,
  type RankList,
  readListedRows,
  sortRanks,
  takeMostFrequent,
} from "./ranked-entries";
import type { ResultGroup, ResultRow, WildcardMatches } from "./search-types";
import { countNonLetters, loadSpellingBlocks, type SpellingBlock } from "./spelling-blocks";

export const MAX_WILDCARD_RESULTS = 200;
export const MIN_WILDCARD_LETTERS = 2;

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
      ...summarizeRow(pack, row),
      matchKind: "wildcard",
    }));
    return rows.length > 0 ? [{ dictionary: pack.metadata, rows, totalCount: rows.length }] : [];
  });
  return { queryType: "wildcard", groups, isCapped: countRanks(matches) > MAX_WILDCARD_RESULTS };
}

function findMatchingRanks(packSet: PackSet, pattern: string): Promise<RankList[]> {
  // If a spelling has only the non-letters of the pattern's literals, wildcards matched only letters.
  const nonLetterCount = countNonLetters(pattern.replace(WILDCARDS, ""));
  const literal = findRarestLiteral(pattern);
  return packSet.collectResults(async (pack) => {
    const blocks = await loadSpellingBlocks(pack, nonLetterCount);
    const ranks = blocks
      .filter((block) => block.kind === FORM_KIND.headword)
      .filter((block) => pattern.includes("*") || block.spellingLength === pattern.length)
      .flatMap((block) => scanBlock(block, pattern, literal));
    return [{ pack, ranks: sortRanks(ranks) }];
  });
}

/** Checks the spellings in which the engine's native string search finds `literal`. */
function scanBlock(block: SpellingBlock, pattern: string, literal: string): number[] {
  const ranks: number[] = [];
  let offset = block.spellings.indexOf(literal);
  while (offset !== -1 && ranks.length <= MAX_WILDCARD_RESULTS) {
    const index = Math.floor(offset / block.spellingLength);
    if (matchesPattern(block.getSpelling(index), pattern)) {
      ranks.push(block.getRank(index));
    }
    offset = block.spellings.indexOf(literal, (index + 1) * block.spellingLength);
  }
  return ranks;
}
