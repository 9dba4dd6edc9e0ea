import { groupBy } from "@/src/lib/dictionary/collections";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { listGlossTerms } from "@/src/lib/dictionary/gloss";

const MAX_SUMMARY_TERM_COUNT = 6;

export interface FieldGroup {
  fieldId: string;
  /** One for each dictionary of the field. */
  entries: Entry[];
}

/** Groups `entries` by field, in order of first appearance. */
export function groupByField(entries: readonly Entry[]): FieldGroup[] {
  const groups = groupBy(entries, (entry) => entry.fieldId);
  return Array.from(groups, ([fieldId, fieldEntries]) => ({ fieldId, entries: fieldEntries }));
}

/** Returns a field's meanings as one line: each sense's first term, and synonyms if they fit. */
export function summarizeField({ entries }: FieldGroup): string {
  const termsBySense = entries
    .flatMap((entry) => entry.senses)
    .map((sense) => listGlossTerms(sense.glossZh));
  const termsPerSense = Math.max(1, Math.floor(MAX_SUMMARY_TERM_COUNT / termsBySense.length));
  const terms = termsBySense.flatMap((senseTerms) => senseTerms.slice(0, termsPerSense));
  return [...new Set(terms)].filter((term) => term !== "").join("；");
}
