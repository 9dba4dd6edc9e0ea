// The reader's side of the `spelling_blocks` table. Scanning a string in memory is several times
// faster than scanning rows in SQLite, so blocks are loaded at first use and then kept.

import type { FormKind } from "./form-kind";
import type { Pack } from "./pack";
import { decodeRanks } from "./rank-encoding";

const SELECT_BLOCKS = `
  SELECT length, kind, spellings, ranks, signatures FROM spelling_blocks
  WHERE non_letter_count = ?1`;

const SIGNATURE_BITS = 32;

interface BlockRow {
  length: number;
  kind: FormKind;
  spellings: string;
  ranks: Uint8Array;
  signatures: Uint8Array;
}

/** Spellings of one length and kind, concatenated in rank order. */
export class SpellingBlock {
  readonly spellingLength: number;
  readonly kind: FormKind;
  readonly spellings: string;
  /** The `buildSignature` of each spelling. */
  readonly signatures: Int32Array;
  private readonly encodedRanks: Uint8Array;
  private ranks: Uint32Array | undefined;

  constructor(row: BlockRow) {
    this.spellingLength = row.length;
    this.kind = row.kind;
    this.spellings = row.spellings;
    // The copy is aligned to four bytes, which a driver's buffer need not be.
    this.signatures = new Int32Array(new Uint8Array(row.signatures).buffer);
    this.encodedRanks = row.ranks;
  }

  getSpelling(index: number): string {
    return this.spellings.slice(index * this.spellingLength, (index + 1) * this.spellingLength);
  }

  getRank(index: number): number {
    this.ranks ??= new Uint32Array(decodeRanks(this.encodedRanks));
    const rank = this.ranks[index];
    if (rank === undefined) {
      throw new RangeError(`index ${index} is outside a block of ${this.ranks.length} spellings`);
    }
    return rank;
  }
}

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
  const blocks = rows.map((row) => new SpellingBlock(row));
  blocksByCount.set(nonLetterCount, blocks);
  return blocks;
}

export function countNonLetters(spelling: string): number {
  return spelling.match(/\P{L}/gu)?.length ?? 0;
}

/** Flips one bit for each character, so that an edit changes at most two bits. */
export function buildSignature(spelling: string): number {
  let signature = 0;
  for (let index = 0; index < spelling.length; index++) {
    signature ^= 1 << (spelling.charCodeAt(index) % SIGNATURE_BITS);
  }
  return signature;
}
