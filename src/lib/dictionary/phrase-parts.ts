import { listWords } from "@/src/lib/text/tokenizer";

import { uniqueBy } from "./collections";
import { summarizeEntry } from "./entry-summary";
import type { EntrySummary } from "./entry-types";
import type { FormIndex } from "./form-index";
import { isResolvedPhrase, resolveForms } from "./resolve-words";

// Longest first. Longer terms are too rare to be worth a lookup at every word.
const PART_WORD_COUNTS = [4, 3, 2, 1];

interface Span {
  start: number;
  end: number;
  wordCount: number;
}

/** Splits `phrase` from left to right into the longest terms that have an entry. */
export async function findParts(index: FormIndex, phrase: string): Promise<EntrySummary[]> {
  const spans = listSpans(phrase);
  const resolvedSpans = await resolveForms(
    index,
    spans.map(({ start, end }) => phrase.slice(start, end)),
  );

  const parts: EntrySummary[] = [];
  let offset = 0;
  spans.forEach(({ start, end, wordCount }, spanIndex) => {
    const resolved = resolvedSpans[spanIndex];
    if (resolved && start >= offset && (wordCount === 1 || isResolvedPhrase(resolved))) {
      parts.push(summarizeEntry(resolved.entry));
      offset = end;
    }
  });
  return uniqueBy(parts, (part) => part.entryId);
}

/** Returns the runs of words that are shorter than all of `phrase`. */
function listSpans(phrase: string): Span[] {
  const words = listWords(phrase);
  return words.flatMap(({ start }, wordIndex) =>
    PART_WORD_COUNTS.flatMap((wordCount) => {
      const lastWord = words[wordIndex + wordCount - 1];
      return lastWord && wordCount < words.length ? [{ start, end: lastWord.end, wordCount }] : [];
    }),
  );
}
