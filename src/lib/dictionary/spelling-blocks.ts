// The reader's side of the `spelling_blocks` table. Scanning a string in memory is several times
// faster than scanning rows in SQLite, so blocks are loaded at first use and then kept.

import type { FormKind } from "./form-kind";
import type { Pack } from "./pack";
import { decodeRanks } from "./rank-encoding";

const SELECT_BLOCKS = `
  SELECT length AS spellingLength, kind, spellings, ranks AS encodedRanks, signatures
  FROM spelling_blocks WHERE non_letter_count = ?1 AND length > ?2 AND length <= ?3`;

/** Spellings of one length and kind, concatenated in rank order. */
export interface SpellingBlock {
  spellingLength: number;
  kind: FormKind;
  spellings: string;
  encodedRanks: Uint8Array;
  /** Decoded at the block's first match. */
  ranks?: number[];
  /** For each spelling, which characters it has an odd number of. */
  signatures: Int32Array;
}

type BlockRow = Omit<SpellingBlock, "signatures"> & { signatures: Uint8Array };

/** All the blocks with one count of non-letters, up to `maxLength`. */
interface LoadedBlocks {
  maxLength: number;
  blocks: SpellingBlock[];
}

const blocksByPack = new WeakMap<Pack, Map<number, LoadedBlocks>>();

/**
 * Returns the spellings of `pack` that have `nonLetterCount` spaces, digits and symbols: those of
 * up to `maxLength` characters, and any longer ones that are loaded already.
 */
export async function loadSpellingBlocks(
  pack: Pack,
  nonLetterCount: number,
  maxLength: number,
): Promise<SpellingBlock[]> {
  const blocksByCount = blocksByPack.get(pack) ?? new Map<number, LoadedBlocks>();
  blocksByPack.set(pack, blocksByCount);

  const loaded = blocksByCount.get(nonLetterCount) ?? { maxLength: 0, blocks: [] };
  if (loaded.maxLength >= maxLength) {
    return loaded.blocks;
  }
  const parameters = [nonLetterCount, loaded.maxLength, maxLength];
  const rows = await pack.database.selectRows<BlockRow>(SELECT_BLOCKS, parameters);
  const blocks = [...loaded.blocks, ...rows.map(decodeBlock)];
  blocksByCount.set(nonLetterCount, { maxLength, blocks });
  return blocks;
}

function decodeBlock(row: BlockRow): SpellingBlock {
  // The copy is aligned to four bytes, which a driver's buffer need not be.
  return { ...row, signatures: new Int32Array(new Uint8Array(row.signatures).buffer) };
}

export function getSpelling({ spellings, spellingLength }: SpellingBlock, index: number): string {
  return spellings.slice(index * spellingLength, (index + 1) * spellingLength);
}

export function getRank(block: SpellingBlock, index: number): number {
  block.ranks ??= decodeRanks(block.encodedRanks);
  return block.ranks[index] ?? 0;
}

export function countNonLetters(spelling: string): number {
  return spelling.match(/\P{L}/gu)?.length ?? 0;
}
