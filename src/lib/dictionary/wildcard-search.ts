import { buildSpelling } from "@/src/lib/text/normalization";
import { compilePattern, findRarestLiteral, WILDCARDS } from "@/src/lib/text/wildcard-pattern";

import { FORM_KIND } from "./form-kind";
import type { PackSet } from "./pack-set";
import { type RankList, readListedRows, selectMostFrequentRanks } from "./ranked-entries";
import { decodeResultRow, SUMMARY_COLUMNS, type SummaryRow } from "./result-rows";
import type { ResultGroup, WildcardMatches } from "./search-types";
import {
  countNonLetters,
  getRank,
  loadSpellingBlocks,
  type SpellingBlock,
} from "./spelling-blocks";

export const MAX_WILDCARD_RESULTS = 200;

/** Ranks in ascending order, found on demand, so that a broad pattern stops at the cap. */
type RankGenerator = Generator<number, undefined>;

/** Finds the headwords that match all of `query`, where `?` is one letter and `*` any letters. */
export async function searchWildcard(packSet: PackSet, query: string): Promise<WildcardMatches> {
  const matches = await findMatchingRanks(packSet, buildSpelling(query));
  const { lists, isCapped } = selectMostFrequentRanks(matches, MAX_WILDCARD_RESULTS);
  const groups = await packSet.collectResults(async (pack): Promise<ResultGroup[]> => {
    const summaryRows = await readListedRows<SummaryRow>(pack, lists, SUMMARY_COLUMNS);
    const rows = summaryRows.map((row) => decodeResultRow(pack, row, "wildcard"));
    return rows.length > 0 ? [{ dictionary: pack.metadata, rows, totalCount: rows.length }] : [];
  });
  return { queryType: "wildcard", groups, isCapped };
}

function findMatchingRanks(packSet: PackSet, pattern: string): Promise<RankList<RankGenerator>[]> {
  // If a spelling has only the non-letters of the pattern's literals, wildcards matched only letters.
  const nonLetterCount = countNonLetters(pattern.replace(WILDCARDS, ""));
  const minLength = pattern.replaceAll("*", "").length;
  const maxLength = pattern.includes("*") ? Number.MAX_SAFE_INTEGER : minLength;
  const expression = compilePattern(pattern);
  const literal = findRarestLiteral(pattern);
  return packSet.collectResults(async (pack) => {
    const blocks = await loadSpellingBlocks(pack, nonLetterCount, maxLength);
    const scans = blocks
      .filter((block) => block.kind === FORM_KIND.headword)
      .filter((block) => minLength <= block.spellingLength && block.spellingLength <= maxLength)
      .map((block) => scanBlock(block, expression, literal));
    return [{ pack, ranks: mergeRanks(scans) }];
  });
}

/** Checks the spellings in which the engine's native string search finds `literal`. */
function* scanBlock(block: SpellingBlock, expression: RegExp, literal: string): RankGenerator {
  const { spellings, spellingLength } = block;
  let offset = spellings.indexOf(literal);
  while (offset !== -1) {
    const start = offset - (offset % spellingLength);
    const end = start + spellingLength;
    if (expression.test(spellings.slice(start, end))) {
      yield getRank(block, start / spellingLength);
    }
    offset = spellings.indexOf(literal, end);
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
