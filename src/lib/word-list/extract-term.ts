import { FORMULA_ESCAPE } from "@/src/lib/favourites/favourites-csv";

// Far longer than any headword. It bounds the time that the patterns below take.
const MAX_CELL_LENGTH = 200;

// "1.", "(2)", "3 ", "④", "- ", "•"
const LIST_MARKER = /^(?:[(（[]?\d+[.．)）\]:：](?![\d-])|\d+\s|[①-⑳•·●▪□☐]|[-*+–]\s)/;
// Quotes, Markdown's emphasis and the HTML of an Anki export
const MARKUP = /["“”`]|\*\*|<[^<>]+>|&nbsp;?/g;
// The "路由器：" of "路由器：router"
const LEADING_GLOSS = /^[(（【]?\p{Script=Han}[^\p{Script=Latin}\d]*/u;
const ANNOTATION_STARTS = [
  // A Chinese gloss
  /[([]?\p{Script=Han}|[（）【：。]/u,
  // Phonetics, unlike the marks in "TCP/IP/UDP" and "benzo[a]pyrene"
  /(?:\/[^/]+\/|\[[^\]]+\])(?![\w-])/,
  // A definition or a remark
  /\s[-–—=]+\s|:\s|:$|——|\s\(/,
  // Parts of speech
  /(?:(?:^|[\s(&/]+)(?:n|v|vt|vi|a|adj|ad|adv|prep|conj|pron|num|abbr|phr)\.\)?)+\s*$/,
];
const LATIN_LETTER = /\p{Script=Latin}/u;

/** Returns the English term of `cell` without its numbering and annotations, or else "". */
export function extractTerm(cell: string): string {
  let term = cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(LIST_MARKER, "")
    .replace(MARKUP, "")
    .trim()
    .replace(FORMULA_ESCAPE, "")
    .replace(LEADING_GLOSS, "");
  for (const pattern of ANNOTATION_STARTS) {
    term = term.slice(0, pattern.exec(term)?.index);
  }
  return LATIN_LETTER.test(term) ? term.trim() : "";
}
