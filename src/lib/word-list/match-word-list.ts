import { uniqueBy } from "@/src/lib/dictionary/collections";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import type { Entry, EntrySummary } from "@/src/lib/dictionary/entry-types";
import type { Pack } from "@/src/lib/dictionary/pack";
import { resolveWords } from "@/src/lib/dictionary/resolve-words";
import { findExportedEntries, parseFavouritesCsv } from "@/src/lib/favourites/favourites-csv";
import { trimPunctuation } from "@/src/lib/text/tokenizer";

import { parseWordList } from "./parse-word-list";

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

/** Looks the terms of `text` up in `packs` and merges duplicates. Rejects with WordListError. */
export async function matchWordList(packs: readonly Pack[], text: string): Promise<MatchResult> {
  const terms = parseWordList(text);
  // An exported favourite is an entry that the user chose, so "damages" does not become "damage".
  const exportedEntries = await findExportedEntries(packs, parseFavouritesCsv(text) ?? []);
  const result = await matchTerms(packs, terms, exportedEntries);
  if (terms.length > 1 || result.foundWords.length > 0) return result;

  // A whole list that is one unknown phrase is words separated by spaces.
  return matchTerms(packs, terms.join().split(/\s+/), []);
}

async function matchTerms(
  packs: readonly Pack[],
  terms: readonly string[],
  knownEntries: readonly Entry[],
): Promise<MatchResult> {
  const distinctTerms = [...new Set(terms)];
  const entriesByTerm = new Map(knownEntries.map((entry) => [entry.headword, entry]));
  const listUnknownTerms = () => distinctTerms.filter((term) => !entriesByTerm.has(term));

  async function resolveTerms(pendingTerms: string[], forms = pendingTerms): Promise<void> {
    const resolvedWords = await resolveWords(packs, forms);
    pendingTerms.forEach((term, index) => {
      const entry = resolvedWords[index]?.entry;
      if (entry && !entry.isSuspectedMisspelling) entriesByTerm.set(term, entry);
    });
  }

  await resolveTerms(listUnknownTerms());
  // Punctuation is trimmed only after a miss, because it is part of ".NET" and "i.e.".
  const punctuatedTerms = listUnknownTerms().filter((term) => trimPunctuation(term) !== term);
  await resolveTerms(punctuatedTerms, punctuatedTerms.map(trimPunctuation));

  const matches = distinctTerms.flatMap((term) => {
    const entry = entriesByTerm.get(term);
    return entry ? { ...summarizeEntry(entry), term } : [];
  });
  const foundWords = uniqueBy(matches, ({ headword }) => headword);
  const unknownTerms = listUnknownTerms();
  const duplicateCount = terms.length - foundWords.length - unknownTerms.length;
  return { foundWords, unknownTerms, duplicateCount };
}
