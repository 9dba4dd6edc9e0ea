// The reader's side of the `search_keys` and `spellings` tables. See docs/packs.md.

export const FORM_KIND = { headword: 0, inflection: 1, alias: 2 } as const;
export type FormKind = (typeof FORM_KIND)[keyof typeof FORM_KIND];

/** Longer spellings are stored under this length. */
export const MAX_INDEXED_LENGTH = 32;

const LAST_CODE_POINT = "\u{10ffff}";
const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

/** Returns the exclusive upper bound of the strings that start with `prefix`. */
export function buildPrefixBound(prefix: string): string {
  return prefix + LAST_CODE_POINT;
}

export function countNonLetters(spelling: string): number {
  return spelling.match(/\P{L}/gu)?.length ?? 0;
}

/** Returns one bit for each of the letters a to z that `spelling` contains. */
export function buildLetterMask(spelling: string): number {
  return Array.from(ALPHABET).reduce(
    (mask, letter, index) => (spelling.includes(letter) ? mask | (1 << index) : mask),
    0,
  );
}
