/** A run of `text` from the UTF-16 offset `start` up to, but not including, `end`. */
export interface TextToken {
  text: string;
  start: number;
  end: number;
  /** True for an English word, which can be tapped; false for the text between words. */
  isWord: boolean;
}

const LETTER = String.raw`[\p{Script=Latin}\p{Script=Greek}]`;
const ALPHANUMERIC = String.raw`[\p{Script=Latin}\p{Script=Greek}\d\u0300-\u036f\u00ad]`;
// i.e., U.S.A.
const INITIALISM = String.raw`(?:${LETTER}\.){2,}(?!${ALPHANUMERIC})`;
// .NET
const LEADING_DOT = String.raw`(?:(?<=^|[\s(（"“，、])\.)?`;
// router’s, Node.js, R&D
const WORD_BODY = String.raw`${ALPHANUMERIC}+(?:['’.&]${ALPHANUMERIC}+)*`;
// C++, C#
const TRAILING_SYMBOL = String.raw`(?:\+\+|#)?`;

const WORD_CANDIDATES = new RegExp(
  `${INITIALISM}|${LEADING_DOT}${WORD_BODY}${TRAILING_SYMBOL}`,
  "gu",
);
const HAS_LETTER = new RegExp(LETTER, "u");
const OUTER_PUNCTUATION = /^[\p{P}\s]+|[\p{P}\s]+$/gu;

/** Returns the English words of `text`. Hyphens and dashes separate words; numbers are none. */
export function listWords(text: string): TextToken[] {
  return Array.from(text.matchAll(WORD_CANDIDATES))
    .filter(([word]) => HAS_LETTER.test(word))
    .map((match) => sliceToken(text, match.index, match.index + match[0].length, true));
}

/** Splits `text` into words and the runs between them. Joined, the tokens equal `text`. */
export function tokenizeText(text: string): TextToken[] {
  const tokens: TextToken[] = [];
  let offset = 0;
  for (const word of listWords(text)) {
    tokens.push(sliceToken(text, offset, word.start, false), word);
    offset = word.end;
  }
  tokens.push(sliceToken(text, offset, text.length, false));
  return tokens.filter((token) => token.text !== "");
}

export function trimPunctuation(text: string): string {
  return text.replace(OUTER_PUNCTUATION, "");
}

function sliceToken(text: string, start: number, end: number, isWord: boolean): TextToken {
  return { text: text.slice(start, end), start, end, isWord };
}
