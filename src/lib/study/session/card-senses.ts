import { uniqueBy } from "@/src/lib/dictionary/collections";
import type { Entry, Sense } from "@/src/lib/dictionary/entry-types";
import { listGlossTerms, shortenGloss } from "@/src/lib/dictionary/gloss";
import { listSenses, type MergedEntry } from "@/src/lib/lookup/merged-entry";

const MAX_OTHER_MEANING_COUNT = 4;

export interface CardSenses {
  /** The card's own entry or, where that cannot be read, the first one with its headword. */
  leadEntry: Entry;
  /** One meaning for each field that has a term which `leadEntry` lacks. */
  otherMeanings: { fieldId: string; gloss: string }[];
}

export function selectCardSenses(entries: MergedEntry["entries"], entryId: string): CardSenses {
  const leadEntry = entries.find(({ id }) => id === entryId) ?? entries[0];
  const leadTerms = new Set(leadEntry.senses.flatMap(({ glossZh }) => listGlossTerms(glossZh)));
  const hasOtherTerm = ({ glossZh }: Sense) =>
    listGlossTerms(shortenGloss(glossZh)).some((term) => !leadTerms.has(term));

  const meanings = listSenses(entries)
    .filter(({ sense }) => hasOtherTerm(sense))
    .map(({ entry, sense }) => ({ fieldId: entry.fieldId, gloss: shortenGloss(sense.glossZh) }));
  const otherMeanings = uniqueBy(meanings, ({ fieldId }) => fieldId);
  return { leadEntry, otherMeanings: otherMeanings.slice(0, MAX_OTHER_MEANING_COUNT) };
}
