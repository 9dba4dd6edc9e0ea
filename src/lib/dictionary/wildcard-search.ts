import { countCodePoints } from "@/src/lib/text/code-points";
import { buildSpelling } from "@/src/lib/text/normalization";
import { findRarestLiteral, matchesPattern, WILDCARDS } from "@/src/lib/text/wildcard-pattern";

import { SUMMARY_COLUMNS, summarizeRow, type SummaryRow } from "./entry-summary";
import { FORM_KIND } from "./form-kind";
import type { PackSet } from "./pack-set";
import { type RankList, readListedRows, takeMostFrequent } from "./ranked-entries";
import type { ResultGroup, ResultRow, WildcardMatches } from "./search-types";
import {
  countNonLetters,
  getRank,
  getSpelling,
  loadSpellingBlocks,
  type SpellingBlock,
} from "./spelling-blocks";

export const MAX_WILDCARD_RESULTS = 200;
export const MIN_WILDCARD_LETTERS = 2;

/** Ranks in ascending order, found on demand, so that a broad pattern stops at the cap. */
type RankGenerator = Generator<number, undefined>;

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
  const { lists, isCapped } = takeMostFrequent(matches, MAX_WILDCARD_RESULTS);
  const groups = await packSet.collectResults(async (pack): Promise<ResultGroup[]> => {
    const summaryRows = await readListedRows<SummaryRow>(pack, lists, SUMMARY_COLUMNS);
    const rows = summaryRows.map((row): ResultRow => ({
      ...summarizeRow(pack, row),
      matchKind: "wildcard",
    }));
    return rows.length > 0 ? [{ dictionary: pack.metadata, rows, totalCount: rows.length }] : [];
  });
  return { queryType: "wildcard", groups, isCapped };
}

function findMatchingRanks(packSet: PackSet, pattern: string): Promise<RankList<RankGenerator>[]> {
  // If a spelling has only the non-letters of the pattern's literals, wildcards matched only letters.
  const nonLetterCount = countNonLetters(pattern.replace(WILDCARDS, ""));
  const minLength = pattern.replaceAll("*", "").length;
  const maxLength = pattern.includes("*") ? Infinity : minLength;
  const literal = findRarestLiteral(pattern);
  return packSet.collectResults(async (pack) => {
    const blocks = await loadSpellingBlocks(pack, nonLetterCount);
    const scans = blocks
      .filter((block) => block.kind === FORM_KIND.headword)
      .filter((block) => minLength <= block.spellingLength && block.spellingLength <= maxLength)
      .map((block) => scanBlock(block, pattern, literal));
    return [{ pack, ranks: mergeRanks(scans) }];
  });
}

/** Checks the spellings in which the engine's native string search finds `literal`. */
function* scanBlock(block: SpellingBlock, pattern: string, literal: string): RankGenerator {
  let offset = block.spellings.indexOf(literal);
  while (offset !== -1) {
    const index = Math.floor(offset / block.spellingLength);
    if (matchesPattern(getSpelling(block, index), pattern)) {
      yield getRank(block, index);
    }
    offset = block.spellings.indexOf(literal, (index + 1) * block.spellingLength);
  }
}

function* mergeRanks(scans: readonly RankGenerator[]): RankGenerator {
  const nextRanks = scans.map((scan) => scan.next().value ?? Infinity);
  for (let rank = Math.min(...nextRanks); rank < Infinity; rank = Math.min(...nextRanks)) {
    yield rank;
    const index = nextRanks.indexOf(rank);
    nextRanks[index] = scans[index]?.next().value ?? Infinity;
  }
}
