// The reader's side of the `spelling_blocks` table. Scanning a string in memory is several times
// faster than scanning rows in SQLite, so blocks are loaded at first use and then kept.

import type { FormKind } from "./form-kind";
import type { Pack } from "./pack";
import { decodeRanks } from "./rank-encoding";

const SELECT_BLOCKS = `
  SELECT length AS spellingLength, kind, spellings, ranks, signatures FROM spelling_blocks
  WHERE non_letter_count = ?1`;

/** Spellings of one length and kind, concatenated in rank order. */
export interface SpellingBlock {
  spellingLength: number;
  kind: FormKind;
  spellings: string;
  ranks: Uint32Array;
  /** For each spelling, which characters it has an odd number of. */
  signatures: Int32Array;
}

type BlockRow = Omit<SpellingBlock, "ranks" | "signatures"> &
  Record<"ranks" | "signatures", Uint8Array>;

const blocksByPack = new WeakMap<Pack, Map<number, SpellingBlock[]>>();

/** Returns the spellings of `pack` that have `nonLetterCount` spaces, digits and symbols. */
export async function loadSpellingBlocks(
  pack: Pack,
  nonLetterCount: number,
): Promise<SpellingBlock[]> {
  const blocksByCount = blocksByPack.get(pack) ?? new Map<number, SpellingBlock[]>();
  blocksByPack.set(pack, blocksByCount);

  const cachedBlocks = blocksByCount.get(nonLetterCount);
  if (cachedBlocks) {
    return cachedBlocks;
  }
  const rows = await pack.database.selectRows<BlockRow>(SELECT_BLOCKS, [nonLetterCount]);
  const blocks = rows.map((row) => ({
    ...row,
    ranks: new Uint32Array(decodeRanks(row.ranks)),
    // The copy is aligned to four bytes, which a driver's buffer need not be.
    signatures: new Int32Array(new Uint8Array(row.signatures).buffer),
  }));
  blocksByCount.set(nonLetterCount, blocks);
  return blocks;
}

export function getSpelling({ spellings, spellingLength }: SpellingBlock, index: number): string {
  return spellings.slice(index * spellingLength, (index + 1) * spellingLength);
}

export function getRank({ ranks }: SpellingBlock, index: number): number {
  return ranks[index] ?? 0;
}

export function countNonLetters(spelling: string): number {
  return spelling.match(/\P{L}/gu)?.length ?? 0;
}
