export const WILDCARDS = /[?*]/g;

const LETTERS_BY_RARITY = " eaiotnrslcpmudhgybfvkwxzqj";
const BASE_LETTER_RARITY = 20;

/**
 * Tells whether all of `text` matches `pattern`, where `?` is one character and `*` any number.
 * Only the last `*` is ever retried, so unlike a regular expression it cannot take exponential time.
 */
export function matchesPattern(text: string, pattern: string): boolean {
  let textIndex = 0;
  let patternIndex = 0;
  let retryTextIndex = 0;
  let retryPatternIndex = -1;
  while (textIndex < text.length) {
    const symbol = pattern[patternIndex];
    if (symbol === "*") {
      retryPatternIndex = ++patternIndex;
      retryTextIndex = textIndex;
    } else if (symbol === "?" || symbol === text[textIndex]) {
      patternIndex++;
      textIndex++;
    } else if (retryPatternIndex !== -1) {
      patternIndex = retryPatternIndex;
      textIndex = ++retryTextIndex;
    } else {
      return false;
    }
  }
  while (pattern[patternIndex] === "*") {
    patternIndex++;
  }
  return patternIndex === pattern.length;
}

/** Returns the run of literal characters in `pattern` that the fewest English words contain. */
export function findRarestLiteral(pattern: string): string {
  return pattern
    .split(WILDCARDS)
    .reduce((left, right) => (estimateRarity(right) > estimateRarity(left) ? right : left));
}

function estimateRarity(literal: string): number {
  return Array.from(literal).reduce(
    (rarity, letter) => rarity + BASE_LETTER_RARITY + LETTERS_BY_RARITY.indexOf(letter),
    0,
  );
}
