import { buildSpelling } from "@/src/lib/text/normalization";
import { buildPhoneticKey } from "@/src/lib/text/phonetic-key";

import { FORM_KIND } from "./form-kind";
import { getFrequency, type Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { decodeRanks } from "./rank-encoding";
import { readListedRows, sortRanks, selectMostFrequentRanks } from "./ranked-entries";
import { type BlockScanner, createBlockScanner } from "./similar-spellings";
import {
  countNonLetters,
  getRank,
  getSpelling,
  loadSpellingBlocks,
  type SpellingBlock,
} from "./spelling-blocks";
import { MAX_EDIT_COUNT, type SpellingEvidence } from "./suggestion-ranking";

// Two edits turn a shorter text into almost any short word.
const MIN_TWO_EDIT_LENGTH = 4;
const MAX_HOMOPHONES = 100;
// The key reads "ch" as in "chip", so a typed /k/ is also tried as "ch": "kemistry".
const FIRST_K_SOUND = /ck|k|c(?![ehiy])/;

const SELECT_HOMOPHONE_RANKS = "SELECT ranks FROM phonetic_keys WHERE phonetic_key IN (?1, ?2)";

export interface SuggestionCandidate extends SpellingEvidence {
  pack: Pack;
  rank: number;
}

/** Returns the headwords, aliases and inflections within `MAX_EDIT_COUNT` edits of `typed`. */
export function findSimilarForms(packSet: PackSet, typed: string): Promise<SuggestionCandidate[]> {
  // One of the edits may be a missing or an extra space.
  const nonLetterCounts = [-1, 0, 1]
    .map((difference) => countNonLetters(typed) + difference)
    .filter((count) => count >= 0);
  const scanBlock = createBlockScanner(
    typed,
    typed.length < MIN_TWO_EDIT_LENGTH ? 1 : MAX_EDIT_COUNT,
  );
  return packSet.collectResults(async (pack) => {
    const blocks = await Promise.all(
      nonLetterCounts.map((count) =>
        loadSpellingBlocks(pack, count, typed.length + MAX_EDIT_COUNT),
      ),
    );
    return blocks.flatMap((group) => scanBlocks(pack, group, scanBlock));
  });
}

/** Returns the most frequent single-word headwords that sound like `typed`. */
export async function findHomophones(
  packSet: PackSet,
  typed: string,
): Promise<SuggestionCandidate[]> {
  const keys = [typed, typed.replace(FIRST_K_SOUND, "ch")].map(buildPhoneticKey);
  const homophones = await packSet.collectResults(async (pack) => {
    const rows = await pack.database.selectRows<{ ranks: Uint8Array }>(
      SELECT_HOMOPHONE_RANKS,
      keys,
    );
    const ranks = sortRanks(rows.flatMap((row) => decodeRanks(row.ranks)));
    return [{ pack, ranks: ranks.filter((rank) => rank < pack.firstSuspectedRank) }];
  });
  const { lists } = selectMostFrequentRanks(homophones, MAX_HOMOPHONES);
  return packSet.collectResults(async (pack) => {
    const rows = await readListedRows<{ rank: number; headword: string }>(
      pack,
      lists,
      "rank, headword",
    );
    return rows.map(({ rank, headword }) =>
      buildCandidate(pack, rank, buildSpelling(headword), { isHomophone: true }),
    );
  });
}

/** Returns the single-word headwords within one edit of `typed`. */
export function findAdjacentWords(packSet: PackSet, typed: string): Promise<SuggestionCandidate[]> {
  const scanBlock = createBlockScanner(typed, 1);
  return packSet.collectResults(async (pack) => {
    const blocks = await loadSpellingBlocks(pack, 0, typed.length + 1);
    const headwordBlocks = blocks.filter(({ kind }) => kind === FORM_KIND.headword);
    return scanBlocks(pack, headwordBlocks, scanBlock);
  });
}

function scanBlocks(
  pack: Pack,
  blocks: readonly SpellingBlock[],
  scanBlock: BlockScanner,
): SuggestionCandidate[] {
  const candidates: SuggestionCandidate[] = [];
  for (const block of blocks) {
    const isInflection = block.kind === FORM_KIND.inflection;
    for (const index of scanBlock(block)) {
      const spelling = getSpelling(block, index);
      candidates.push(buildCandidate(pack, getRank(block, index), spelling, { isInflection }));
    }
  }
  return candidates.filter(({ rank }) => rank < pack.firstSuspectedRank);
}

function buildCandidate(
  pack: Pack,
  rank: number,
  spelling: string,
  { isInflection = false, isHomophone = false },
): SuggestionCandidate {
  return { pack, rank, spelling, frequency: getFrequency(pack, rank), isInflection, isHomophone };
}
