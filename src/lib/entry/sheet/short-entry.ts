import { GENERAL_FIELD_ID } from "@/src/lib/catalogue/catalogue";
import { groupBy, uniqueBy } from "@/src/lib/dictionary/collections";
import type { Entry, Sense } from "@/src/lib/dictionary/entry-types";
import { listGlossTerms } from "@/src/lib/dictionary/gloss";
import type { TextSubject, WordContext } from "@/src/lib/lookup/lookup-request";
import { listSenses, type SourcedSense } from "@/src/lib/lookup/merged-entry";

const MAX_SENSE_COUNT = 5;
// The senses that the leading field and general English each get before any other field gets one.
const RESERVED_SENSE_COUNT = 2;

export interface ShortEntry {
  senses: SourcedSense[];
  omittedSenseCount: number;
}

/** Selects a few distinct senses across the fields of `entries`, those of `context` first. */
export function buildShortEntry(entries: readonly Entry[], context: WordContext): ShortEntry {
  const sortedEntries = sortBySubject(entries, context).map((entry) => ({
    ...entry,
    senses: sortByMeaning(entry.senses, context),
  }));
  const senses = uniqueBy(
    listSenses(sortedEntries),
    ({ sense }) => `${sense.pos} ${sense.glossZh}`,
  );
  const selectedSenses = new Set(sortByPriority(senses).slice(0, MAX_SENSE_COUNT));
  return {
    senses: senses.filter((sense) => selectedSenses.has(sense)),
    omittedSenseCount: senses.length - selectedSenses.size,
  };
}

function sortBySubject(entries: readonly Entry[], subject: TextSubject): Entry[] {
  const subjectEntry = entries.find((entry) => entry.dictionaryId === subject.dictionaryId);
  const fieldId = subject.fieldId ?? subjectEntry?.fieldId;
  function getRank(entry: Entry): number {
    if (entry === subjectEntry) return 0;
    if (entry.fieldId === fieldId) return 1;
    // In a text of a known field, the everyday sense is likelier than another field's.
    return fieldId !== undefined && entry.fieldId === GENERAL_FIELD_ID ? 2 : 3;
  }
  return [...entries].sort((left, right) => getRank(left) - getRank(right));
}

function sortByMeaning(senses: readonly Sense[], { meaningZh }: WordContext): Sense[] {
  function getRank({ glossZh }: Sense): number {
    return meaningZh && listGlossTerms(glossZh).includes(meaningZh) ? 0 : 1;
  }
  return [...senses].sort((left, right) => getRank(left) - getRank(right));
}

/** Orders `senses` so that one field cannot crowd the others out of the short entry. */
function sortByPriority(senses: readonly SourcedSense[]): SourcedSense[] {
  const sensesByField = groupBy(senses, ({ entry }) => entry.fieldId);
  const [leadingSenses = []] = sensesByField.values();
  const generalSenses = sensesByField.get(GENERAL_FIELD_ID) ?? [];
  const prioritizedSenses = [
    ...leadingSenses.slice(0, RESERVED_SENSE_COUNT),
    ...generalSenses.slice(0, RESERVED_SENSE_COUNT),
    ...Array.from(sensesByField.values(), ([firstSense]) => firstSense),
    ...senses,
  ];
  return uniqueBy(prioritizedSenses, ({ id }) => id);
}
