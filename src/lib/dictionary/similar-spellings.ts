import { isWithinEditCount } from "@/src/lib/text/edit-distance";

import { getSpelling, type SpellingBlock } from "./spelling-blocks";

const SIGNATURE_BITS = 32;
// Single letters occur in too many spellings to narrow a search.
const MIN_FRAGMENT_LENGTH = 2;

/** Returns the indexes of the matching spellings of `block`. */
export type BlockScanner = (block: SpellingBlock) => number[];

/** The part of a typed text that starts at `offset`. */
interface Fragment {
  text: string;
  offset: number;
}

/** Returns a scanner for the spellings within `maxEditCount` edits of `typed`. */
export function createBlockScanner(typed: string, maxEditCount: 1 | 2): BlockScanner {
  const signature = buildSignature(typed);
  const fragments = splitIntoFragments(typed, maxEditCount + 1);
  const canSearchFragments = fragments.every(({ text }) => text.length >= MIN_FRAGMENT_LENGTH);

  function findCandidates(block: SpellingBlock, maxBitCount: number): number[] {
    if (!canSearchFragments) {
      return findSimilarSignatures(block.signatures, signature, maxBitCount);
    }
    const indexes = findFragmentMatches(block, fragments, maxEditCount);
    const signatures = indexes.map((index) => block.signatures[index] ?? 0);
    const positions = findSimilarSignatures(signatures, signature, maxBitCount);
    return [...new Set(positions.map((position) => indexes[position] ?? 0))];
  }

  return (block) => {
    const lengthDifference = Math.abs(block.spellingLength - typed.length);
    if (lengthDifference > maxEditCount) {
      return [];
    }
    // A substitution flips two bits of a signature. An insertion or an omission flips one.
    return findCandidates(block, 2 * maxEditCount - lengthDifference).filter((index) =>
      isWithinEditCount(typed, getSpelling(block, index), maxEditCount),
    );
  };
}

/**
 * Splits `typed` so that fewer than `fragmentCount` edits leave one fragment intact. One character
 * is skipped between fragments, because a transposition could otherwise change two of them.
 */
function splitIntoFragments(typed: string, fragmentCount: number): Fragment[] {
  const getOffset = (index: number) => Math.ceil((index * (typed.length + 1)) / fragmentCount);
  return Array.from({ length: fragmentCount }, (_, index) => ({
    text: typed.slice(getOffset(index), getOffset(index + 1) - 1),
    offset: getOffset(index),
  }));
}

/** Lists the spellings that have one of `fragments` within `maxShift` characters of its offset. */
function findFragmentMatches(
  { spellings, spellingLength }: SpellingBlock,
  fragments: readonly Fragment[],
  maxShift: number,
): number[] {
  const indexes: number[] = [];
  for (const { text, offset } of fragments) {
    for (let hit = spellings.indexOf(text); hit !== -1; hit = spellings.indexOf(text, hit + 1)) {
      const shift = (hit % spellingLength) - offset;
      if (-maxShift <= shift && shift <= maxShift) {
        indexes.push(Math.floor(hit / spellingLength));
      }
    }
  }
  return indexes;
}

/** Drops most signatures that differ from `target` in more than `maxBitCount` bits, 4 at most. */
function findSimilarSignatures(
  signatures: ArrayLike<number>,
  target: number,
  maxBitCount: number,
): number[] {
  const indexes: number[] = [];
  const signatureCount = signatures.length;
  for (let index = 0; index < signatureCount; index++) {
    let difference = (signatures[index] ?? 0) ^ target;
    // Each step clears the lowest bit. Unrolled, because this is the hottest loop of a search.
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
