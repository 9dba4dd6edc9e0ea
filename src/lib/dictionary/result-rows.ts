import { isAbbreviation, isPluralOfAbbreviation } from "@/src/lib/text/abbreviations";
import { listWords } from "@/src/lib/text/tokenizer";

import { containsExample, decodeFirstGloss, type EntryRow } from "./entry-rows";
import { buildSummary, summarizeEntry } from "./entry-summary";
import type { Entry } from "./entry-types";
import { getFrequency, type Pack } from "./pack";
import type { MatchKind, ResultRow } from "./search-types";

/** Up to this frequency, hardly any text uses a word. */
export const MAX_RARE_WORD_FREQUENCY = 5;

export const SUMMARY_COLUMNS = "rank, headword, senses";
export type SummaryRow = Pick<EntryRow, "rank" | "headword" | "senses">;

export function decodeResultRow(pack: Pack, row: SummaryRow, matchKind: MatchKind): ResultRow {
  const { dictionaryId, fieldId } = pack.metadata;
  return {
    matchKind,
    fieldId,
    frequency: getFrequency(pack, row.rank),
    hasExample: containsExample(row.senses),
    ...buildSummary(dictionaryId, row.headword, decodeFirstGloss(row.senses)),
  };
}

export function buildResultRow(entry: Entry, matchKind: MatchKind): ResultRow {
  const { fieldId, frequency, senses } = entry;
  const hasExample = senses.some(({ examples }) => examples.length > 0);
  return { ...summarizeEntry(entry), matchKind, fieldId, frequency, hasExample };
}

/** Classifies an `entry` whose headword has the search key of `query`. */
export function classifyHeadwordMatch(query: string, { headword, frequency }: Entry): MatchKind {
  const isWrittenDifferently =
    isAbbreviation(headword) || (headword.includes(" ") && listWords(query).length === 1);
  const isUnlikely =
    isPluralOfAbbreviation(query) || (isWrittenDifferently && frequency <= MAX_RARE_WORD_FREQUENCY);
  return isUnlikely && headword !== query ? "keyOnly" : "exact";
}

/** Tells whether the query names the whole entry of `row`, rather than a part of its headword. */
export function isDirectMatch({ matchKind }: ResultRow): boolean {
  return matchKind !== "prefix" && matchKind !== "wildcard";
}
