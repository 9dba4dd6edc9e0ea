import type { EntrySummary } from "@/src/lib/dictionary/entry-types";
import { MAX_DICTIONARY_ROWS } from "@/src/lib/dictionary/search-packs";

import type { FieldMeaning } from "./best-matches";

export interface SectionRow extends EntrySummary {
  /** Replaces `headword` as the title: "received" opens "receive". */
  text?: string;
  /** Why a row is listed that does not contain the query. */
  note?: "lemma" | "synonym";
  /** Shown as a tag, where the section's heading names no dictionary. */
  taggedFieldId?: string;
  /** Shown instead of `shortGloss`. */
  meanings?: FieldMeaning[];
}

interface TitledSection {
  kind:
    | "bestMatches"
    | "parts"
    | "suggestions"
    | "moreSuggestions"
    | "suspectedMisspellings"
    | "candidates"
    | "nearCandidates"
    | "lateResults";
  rows: SectionRow[];
}

export interface DictionarySection {
  kind: "dictionary";
  dictionaryId: string;
  fieldId: string;
  rows: SectionRow[];
  /** Above `rows.length`, the section offers to show all. */
  totalCount: number;
  isInstalled: boolean;
}

export type ResultSection = TitledSection | DictionarySection;

export function getSectionKey(section: ResultSection): string {
  return section.kind === "dictionary" ? `dictionary:${section.dictionaryId}` : section.kind;
}

export function collectHeadwords(sections: readonly ResultSection[]): Set<string> {
  return new Set(sections.flatMap(({ rows }) => rows.map((row) => row.headword)));
}

/** Keeps every row of `shown` at its position, and appends the rows that only `latest` has. */
export function appendLateResults(
  shown: readonly ResultSection[],
  latest: readonly ResultSection[],
): ResultSection[] {
  const shownKeys = new Set(shown.map(getSectionKey));
  const newSections = latest.filter(
    (section) => section.kind === "dictionary" && !shownKeys.has(getSectionKey(section)),
  );
  const sections = [...shown, ...newSections];
  const headwords = collectHeadwords(sections);
  const rows = latest.flatMap(({ rows }) => rows.filter((row) => !headwords.has(row.headword)));
  return rows.length > 0 ? [...sections, { kind: "lateResults", rows }] : sections;
}

export function hasHiddenRows(section: ResultSection): boolean {
  if (section.kind !== "dictionary") return false;
  return section.totalCount > section.rows.length || section.rows.length === MAX_DICTIONARY_ROWS;
}
