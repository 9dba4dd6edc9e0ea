// Packs record the inflections of common words only. These rules cover the regular rest.

type SuffixRule = readonly [suffix: RegExp, replacement: string];

// Shorter stems are mostly unrelated abbreviations: "bus" is no plural of "BU".
const MIN_STEM_LENGTH = 3;

const PLURAL_RULES: readonly SuffixRule[] = [
  [/['’]s$/, ""],
  [/(?<![sxz'’]|[cs]h|[^aeou]y)s$/, ""],
  [/(?<=[sxz]|[cs]h)es$/, ""],
  [/ies$/, "y"],
  [/ices$/, "ix"],
];
const PARTICIPLE_RULES: readonly SuffixRule[] = [
  [/(?:ed|ing)$/, "e"],
  [/(?:ed|ing)$/, ""],
  [/(.)\1(?:ed|ing)$/, "$1"],
  [/ied$/, "y"],
];

/** Returns the words of which `word` could be the regular plural or possessive. */
export function guessSingulars(word: string): string[] {
  return applySuffixRules(word, PLURAL_RULES);
}

/** Returns the words of which `word` could be any regular inflection. */
export function guessLemmas(word: string): string[] {
  return applySuffixRules(word, [...PLURAL_RULES, ...PARTICIPLE_RULES]);
}

function applySuffixRules(word: string, rules: readonly SuffixRule[]): string[] {
  return rules
    .map(([suffix, replacement]) => word.replace(suffix, replacement))
    .filter((stem) => stem !== word && stem.length >= MIN_STEM_LENGTH);
}
