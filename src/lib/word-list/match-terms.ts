import { uniqueBy } from "@/src/lib/dictionary/collections";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import type { EntrySummary } from "@/src/lib/dictionary/entry-types";
import type { Pack } from "@/src/lib/dictionary/pack";
import { resolveWords } from "@/src/lib/dictionary/resolve-words";
import { trimPunctuation } from "@/src/lib/text/tokenizer";

export interface FoundWord extends EntrySummary {
  /** The word as the list has it, such as "packets" for the headword "packet". */
  term: string;
}

export interface MatchResult {
  /** One for each headword, in the order of the list. */
  foundWords: FoundWord[];
  unknownTerms: string[];
  duplicateCount: number;
}

/** Looks `terms` up in `packs`, resolving inflections and merging duplicates. */
export async function matchTerms(
  packs: readonly Pack[],
  terms: readonly string[],
): Promise<MatchResult> {
  const result = await matchEachTerm(packs, terms);
  // A whole list that is one unknown phrase is words separated by spaces.
  const isSpaceSeparated = terms.length === 1 && result.foundWords.length === 0;
  return isSpaceSeparated
    ? matchEachTerm(
        packs,
        terms.flatMap((term) => term.split(/\s+/)),
      )
    : result;
}

async function matchEachTerm(
  packs: readonly Pack[],
  terms: readonly string[],
): Promise<MatchResult> {
  const distinctTerms = [...new Set(terms)];
  const exactMatches = await findSummaries(packs, distinctTerms);
  // Punctuation is trimmed only after a miss, because it is part of ".NET" and "i.e.".
  const trimmedTerms = distinctTerms
    .filter((term) => !exactMatches.has(term) && trimPunctuation(term) !== term)
    .map(trimPunctuation);
  const trimmedMatches = await findSummaries(packs, trimmedTerms);

  const matches: FoundWord[] = [];
  const unknownTerms: string[] = [];
  for (const term of distinctTerms) {
    const summary = exactMatches.get(term) ?? trimmedMatches.get(trimPunctuation(term));
    if (summary) matches.push({ ...summary, term });
    else unknownTerms.push(term);
  }
  const foundWords = uniqueBy(matches, ({ headword }) => headword);
  const duplicateCount = terms.length - foundWords.length - unknownTerms.length;
  return { foundWords, unknownTerms, duplicateCount };
}

async function findSummaries(
  packs: readonly Pack[],
  terms: readonly string[],
): Promise<Map<string, EntrySummary>> {
  const resolvedWords = await resolveWords(packs, terms);
  const summariesByTerm = new Map<string, EntrySummary>();
  terms.forEach((term, index) => {
    const entry = resolvedWords[index]?.entry;
    if (entry && !entry.isSuspectedMisspelling) summariesByTerm.set(term, summarizeEntry(entry));
  });
  return summariesByTerm;
}
