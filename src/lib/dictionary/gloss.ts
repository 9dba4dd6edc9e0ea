const PARENTHESIZED_NOTES = /（[^）]*）/g;
const TERM_SEPARATOR = "；";
const TERM_SEPARATOR_OUTSIDE_NOTE = /；(?![^（]*）)/;
const INFLECTION_NOTE =
  /[a-z]\s*的\s*(?:名词)?(?:复数|过去式|过去分词|现在分词|第三人称|ing\s*形式|比较级|最高级)/i;

const SHORT_GLOSS_TERM_COUNT = 4;

/** Returns the terms of `glossZh` without their notes. */
export function listGlossTerms(glossZh: string): string[] {
  return glossZh.replace(PARENTHESIZED_NOTES, "").split(TERM_SEPARATOR);
}

export function shortenGloss(glossZh: string): string {
  return glossZh.split(TERM_SEPARATOR_OUTSIDE_NOTE, SHORT_GLOSS_TERM_COUNT).join(TERM_SEPARATOR);
}

/** Tells whether `glossZh` explains its headword as a form of another word: "packet的复数". */
export function isInflectionNote(glossZh: string): boolean {
  return INFLECTION_NOTE.test(glossZh);
}
