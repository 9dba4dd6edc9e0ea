// What comes along when a term is copied from a paper.

const TRADEMARK_SIGNS = /[®™©]/g;
// 1. latency; (a) latency
const LIST_MARKER = /^(?:\d+[.)]|\([a-z\d]\))\s+/;
// eigenvector(s)
const OPTIONAL_PLURALS = /(?<=\p{L})\(e?s\)/gu;
// latency [3, 7–9]
const BRACKETED_CITATIONS = /\[\d[\d\s,;–-]*\]/g;
// latency (Smith et al., 2020); neural network (NN)
const TRAILING_PARENTHETICAL = /(?<=\p{L})\s+\([^()]*\)\P{L}*$/u;
// latency¹², or latency12 from a PDF. After a short word the digits belong to it: CO₂, base64.
const TRAILING_FOOTNOTE_MARKS = /(?<=\p{Ll}{5})[.,]?\p{N}\P{L}*$/u;
// These keep wildcards, and the symbols of .NET, C++ and C#.
const LEADING_SYMBOLS = /^(?:[^\p{L}\p{N}.?*？＊]|\.(?!\p{L}))+/u;
const TRAILING_SYMBOLS = /[^\p{L}\p{N}\p{M}+#?*？＊]+$/u;

/** Returns the term in `query`, without citations, enclosing punctuation and underscores. */
export function cleanQuery(query: string): string {
  return query
    .replace(TRADEMARK_SIGNS, "")
    .replace(LIST_MARKER, "")
    .replace(OPTIONAL_PLURALS, "")
    .replace(BRACKETED_CITATIONS, "")
    .replace(TRAILING_PARENTHETICAL, "")
    .replace(TRAILING_FOOTNOTE_MARKS, "")
    .replace(LEADING_SYMBOLS, "")
    .replace(TRAILING_SYMBOLS, "")
    .replaceAll("_", " ");
}
