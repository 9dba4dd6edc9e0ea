import { buildSearchKey } from "@/src/lib/text/normalization";

const WILDCARDS_AND_LITERAL = /([?*]*)([^?*]+)/g;

export interface TextSegment {
  text: string;
  isMatched: boolean;
}

/** Splits `text` at the parts that match `query`, ignoring case, accents, spaces and hyphens. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text, (value) => ({ value, key: buildSearchKey(value) }));
  const textKey = characters.map(({ key }) => key).join("");
  const ranges = findLiteralRanges(textKey, buildSearchKey(query));

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { value, key } of characters) {
    const isMatched = ranges.some(({ start, end }) => start < offset + key.length && offset < end);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatched === isMatched) lastSegment.text += value;
    else segments.push({ text: value, isMatched });
    offset += key.length;
  }
  return segments;
}

/** Locates the runs between the wildcards of `pattern`. Returns none unless all are found. */
function findLiteralRanges(textKey: string, pattern: string): { start: number; end: number }[] {
  const ranges = [];
  let end = 0;
  for (const match of pattern.matchAll(WILDCARDS_AND_LITERAL)) {
    const [matchedText, wildcards = "", literal = ""] = match;
    const isSuffix = wildcards !== "" && match.index + matchedText.length === pattern.length;
    const minStart = end + wildcards.replaceAll("*", "").length;
    const start = isSuffix ? textKey.lastIndexOf(literal) : textKey.indexOf(literal, minStart);
    if (start === -1) return [];
    end = start + literal.length;
    ranges.push({ start, end });
  }
  return ranges;
}
