import { buildSpelling } from "@/src/lib/text/normalization";
import { buildPhoneticKey } from "@/src/lib/text/phonetic-key";

import {
  buildLetterMask,
  countNonLetters,
  FORM_KIND,
  type FormKind,
  MAX_INDEXED_LENGTH,
} from "./headword-index";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { MAX_EDIT_COUNT } from "./suggestion-ranking";

const MAX_HOMOPHONES_PER_PACK = 20;
const LENGTH_DIFFERENCES = [-2, -1, 0, 1, 2];

export interface SuggestionCandidate {
  pack: Pack;
  rank: number;
  spelling: string;
  kind: FormKind;
}

/** Builds SQL that is true if `mask` has at most `bitCount` bits. `x & (x - 1)` clears one. */
function buildBitCountCondition(mask: string, bitCount: number): string {
  return bitCount === 0
    ? `NOT (${mask})`
    : buildBitCountCondition(`(${mask}) & ((${mask}) - 1)`, bitCount - 1);
}

// An edit drops at most one letter from the query's set of letters and adds at most one. The edits
// that a difference in length takes can do only one of the two.
function buildLengthScan(lengthDifference: number): string {
  const maxDroppedCount = MAX_EDIT_COUNT - Math.max(0, lengthDifference);
  const maxAddedCount = MAX_EDIT_COUNT + Math.min(0, lengthDifference);
  const cheapestFirstConditions = [
    buildBitCountCondition("?3 & ~letter_mask", maxDroppedCount),
    buildBitCountCondition("letter_mask & ~?3", maxAddedCount),
  ].sort((left, right) => left.length - right.length);
  return `
    SELECT spelling, rank, kind FROM spellings
    WHERE non_letter_count IN (?1 - 1, ?1, ?1 + 1) AND length = ?2 + ${lengthDifference}
      AND ${cheapestFirstConditions.join(" AND ")}
      AND (instr(spelling, ?4) = 1 OR instr(spelling, ?5) OR substr(spelling, -length(?6), length(?6)) = ?6)
      AND rank < ?7`;
}

const SELECT_SIMILAR_SPELLINGS = LENGTH_DIFFERENCES.map(buildLengthScan).join(" UNION ALL ");

const SELECT_HOMOPHONES = `
  SELECT headword, rank FROM phonetic_keys CROSS JOIN entries USING (rank)
  WHERE phonetic_key = ?1 AND rank < ?2
  ORDER BY rank LIMIT ${MAX_HOMOPHONES_PER_PACK}`;

/** Returns a superset of the forms within `MAX_EDIT_COUNT` edits of `spelling`. */
export function findSimilarSpellings(
  packSet: PackSet,
  spelling: string,
): Promise<SuggestionCandidate[]> {
  const characters = Array.from(spelling);
  const parameters = [
    countNonLetters(spelling),
    Math.min(characters.length, MAX_INDEXED_LENGTH),
    buildLetterMask(spelling),
    ...splitIntoThirds(characters),
  ];
  return packSet.collectResults(async (pack) => {
    const rows = await pack.database.selectRows<Omit<SuggestionCandidate, "pack">>(
      SELECT_SIMILAR_SPELLINGS,
      [...parameters, pack.firstSuspectedRank],
    );
    return rows.map((row) => ({ pack, rank: row.rank, spelling: row.spelling, kind: row.kind }));
  });
}

/** Returns the most frequent single-word headwords with the phonetic key of `spelling`. */
export function findHomophones(packSet: PackSet, spelling: string): Promise<SuggestionCandidate[]> {
  const phoneticKey = buildPhoneticKey(spelling);
  return packSet.collectResults(async (pack) => {
    const rows = await pack.database.selectRows<{ headword: string; rank: number }>(
      SELECT_HOMOPHONES,
      [phoneticKey, pack.firstSuspectedRank],
    );
    return rows.map(({ headword, rank }) => ({
      pack,
      rank,
      spelling: buildSpelling(headword),
      kind: FORM_KIND.headword,
    }));
  });
}

/**
 * Two edits leave one of three pieces intact. One character is skipped between pieces, so that no
 * transposition touches two of them.
 */
function splitIntoThirds(characters: readonly string[]): string[] {
  const firstGap = Math.floor((characters.length - 1) / 3);
  const secondGap = firstGap + 1 + Math.floor(characters.length / 3);
  return [
    characters.slice(0, firstGap),
    characters.slice(firstGap + 1, secondGap),
    characters.slice(secondGap + 1),
  ].map((piece) => piece.join(""));
}
