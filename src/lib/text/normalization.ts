// Equivalent to the server's gewu.text.normalization; shared test vectors keep the two equal.

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const STROKED_LETTERS: Record<string, string> = { ø: "o", ł: "l", đ: "d" };
// What compatibility decomposition leaves unfolded.
const LIGATURES: Record<string, string> = { æ: "ae", œ: "oe", ß: "ss", ς: "σ" };
// Control characters, spaces, zero-width characters, hyphens and dashes.
const SEPARATORS =
  /[\0-\x20\x7f-\xa0\xad\u1680\u2000-\u2015\u2028\u2029\u2043\u2060\u2212\u2e3a\u2e3b\ufeff-]+/g;

/** Returns `headword` lowercased, trimmed and without diacritics. */
export function normalizeHeadword(headword: string): string {
  return headword
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .toLowerCase()
    .replace(/[øłđ]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .normalize("NFC")
    .trim();
}

/** Returns `text` normalized and folded, with one space for each run of spaces and dashes. */
export function buildSpelling(text: string): string {
  return normalizeHeadword(text.normalize("NFKD"))
    .replace(/[æœßς]/g, (ligature) => LIGATURES[ligature] ?? ligature)
    .replace(/[‘’‛ʼ′]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(SEPARATORS, " ")
    .trim();
}

/** Returns the key on which queries match headwords: the spelling of `text` without spaces. */
export function buildSearchKey(text: string): string {
  return buildSpelling(text).replaceAll(" ", "");
}
