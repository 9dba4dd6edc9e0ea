import { isWithinEditCount } from "@/src/lib/text/edit-distance";

import { getSpelling, type SpellingBlock } from "./spelling-blocks";

const SIGNATURE_BITS = 32;

export type EditCount = 1 | 2;

/** Returns the indexes of the spellings of `block` within `maxEditCount` edits of `typed`. */
export function findSimilarIndexes(
  block: SpellingBlock,
  typed: string,
  maxEditCount: EditCount,
): number[] {
  const lengthDifference = Math.abs(block.spellingLength - typed.length);
  if (lengthDifference > maxEditCount) {
    return [];
  }
  // A substitution flips two bits. An insertion or an omission flips one.
  const maxBitCount = 2 * maxEditCount - lengthDifference;
  return findCloseSignatures(block.signatures, buildSignature(typed), maxBitCount).filter((index) =>
    isWithinEditCount(typed, getSpelling(block, index), maxEditCount),
  );
}

/** Drops most signatures that differ from `target` in more than `maxBitCount` bits, 4 at most. */
function findCloseSignatures(
  signatures: Int32Array,
  target: number,
  maxBitCount: number,
): number[] {
  const indexes: number[] = [];
  const signatureCount = signatures.length;
  for (let index = 0; index < signatureCount; index++) {
    let difference = (signatures[index] ?? 0) ^ target;
    // Each step clears the lowest bit. Unrolled, because this loop takes half of a search's time.
    difference &= difference - 1;
    difference &= difference - 1;
    if (maxBitCount > 2) {
      difference &= difference - 1;
      if (maxBitCount > 3) {
        difference &= difference - 1;
      }
    }
    if (difference === 0) {
      indexes.push(index);
    }
  }
  return indexes;
}

/** Flips one bit for each character, as the pack writer does. */
function buildSignature(spelling: string): number {
  let signature = 0;
  for (let index = 0; index < spelling.length; index++) {
    signature ^= 1 << (spelling.charCodeAt(index) % SIGNATURE_BITS);
  }
  return signature;
}
