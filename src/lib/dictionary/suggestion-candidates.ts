import { buildSpelling } from "@/src/lib/text/normalization";
import { buildPhoneticKey } from "@/src/lib/text/phonetic-key";

import { FORM_KIND, type FormKind } from "./form-kind";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { decodeRanks } from "./rank-encoding";
import { readListedRows, takeMostFrequent } from "./ranked-entries";
import {
  buildSignature,
  countNonLetters,
  loadSpellingBlocks,
  type SpellingBlock,
} from "./spelling-blocks";
import { MAX_EDIT_COUNT } from "./suggestion-ranking";

const MAX_HOMOPHONES = 60;

const SELECT_HOMOPHONE_RANKS = "SELECT ranks FROM phonetic_keys WHERE phonetic_key = ?1";

export interface SuggestionCandidate {
  pack: Pack;
  rank: number;
  spelling: string;
  kind: FormKind;
}

/** Returns a superset of the forms within `MAX_EDIT_COUNT` edits of `typed`. */
export function findSimilarSpellings(
  packSet: PackSet,
  typed: string,
): Promise<SuggestionCandidate[]> {
  const nonLetterCount = countNonLetters(typed);
  const signature = buildSignature(typed);
  const { start, middle, end } = splitIntoThirds(typed);

  function scanBlock(pack: Pack, block: SpellingBlock): SuggestionCandidate[] {
    // A substitution flips two bits. An insertion or an omission flips one.
    const maxBitCount = 2 * MAX_EDIT_COUNT - Math.abs(block.spellingLength - typed.length);
    const candidates: SuggestionCandidate[] = [];
    for (const index of findCloseSignatures(block.signatures, signature, maxBitCount)) {
      const spelling = block.getSpelling(index);
      if (spelling.startsWith(start) || spelling.includes(middle) || spelling.endsWith(end)) {
        candidates.push({ pack, rank: block.getRank(index), spelling, kind: block.kind });
      }
    }
    return candidates;
  }

  return packSet.collectResults(async (pack) => {
    const blocks = await Promise.all(
      [-1, 0, 1].map((difference) => loadSpellingBlocks(pack, nonLetterCount + difference)),
    );
    return blocks
      .flat()
      .filter((block) => Math.abs(block.spellingLength - typed.length) <= MAX_EDIT_COUNT)
      .flatMap((block) => scanBlock(pack, block))
      .filter(({ rank }) => rank < pack.firstSuspectedRank);
  });
}

/** Returns the most frequent single-word headwords with the phonetic key of `typed`. */
export async function findHomophones(
  packSet: PackSet,
  typed: string,
): Promise<SuggestionCandidate[]> {
  const parameters = [buildPhoneticKey(typed)];
  const homophones = await packSet.collectResults(async (pack) => {
    const rows = await pack.database.selectRows<{ ranks: Uint8Array }>(
      SELECT_HOMOPHONE_RANKS,
      parameters,
    );
    const ranks = rows.flatMap((row) => decodeRanks(row.ranks));
    return [{ pack, ranks: ranks.filter((rank) => rank < pack.firstSuspectedRank) }];
  });
  const keptHomophones = takeMostFrequent(homophones, MAX_HOMOPHONES);
  return packSet.collectResults(async (pack) => {
    const rows = await readListedRows<{ rank: number; headword: string }>(
      pack,
      keptHomophones,
      "rank, headword",
    );
    return rows.map(({ rank, headword }) => ({
      pack,
      rank,
      spelling: buildSpelling(headword),
      kind: FORM_KIND.headword,
    }));
  });
}

/** Returns the indexes of the `signatures` that differ from `target` in at most `maxBitCount` bits. */
function findCloseSignatures(
  signatures: Int32Array,
  target: number,
  maxBitCount: number,
): number[] {
  const indexes: number[] = [];
  const signatureCount = signatures.length;
  for (let index = 0; index < signatureCount; index++) {
    let difference = (signatures[index] ?? 0) ^ target;
    // Each step clears the lowest bit. Unrolled, because this loop is most of a search's time.
    difference &= difference - 1;
    difference &= difference - 1;
    if (maxBitCount > 2) difference &= difference - 1;
    if (maxBitCount > 3) difference &= difference - 1;
    if (difference === 0) {
      indexes.push(index);
    }
  }
  return indexes;
}

/**
 * Two edits leave one of three pieces intact. One character is skipped between pieces, so that no
 * transposition touches two of them.
 */
function splitIntoThirds(text: string): { start: string; middle: string; end: string } {
  const firstGap = Math.floor((text.length - 2) / 3);
  const secondGap = firstGap + 1 + Math.floor(text.length / 3);
  return {
    start: text.slice(0, firstGap),
    middle: text.slice(firstGap + 1, secondGap),
    end: text.slice(secondGap + 1),
  };
}
