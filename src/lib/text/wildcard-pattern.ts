export const WILDCARDS = /[?*]/g;

const REGEXP_SYNTAX = /[\\^$.+()[\]{}|]/g;
const LETTERS_BY_RARITY = " eaiotnrslcpmudhgybfvkwxzqj";
const BASE_LETTER_RARITY = 20;

/** Returns an expression for all of a text, in which `?` is one character and `*` any number. */
export function compilePattern(pattern: string): RegExp {
  const [head = "", ...segments] = pattern
    .replace(REGEXP_SYNTAX, "\\$&")
    .replaceAll("?", ".")
    .split(/\*+/);
  const tail = segments.pop();
  // A lookahead is never retried, so each inner segment takes its first occurrence. Plain `.*`
  // between the segments would backtrack for exponential time.
  const middle = segments.map((segment, index) => `(?=(.*?${segment}))\\${index + 1}`).join("");
  return new RegExp(tail === undefined ? `^${head}$` : `^${head}${middle}.*${tail}$`);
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
