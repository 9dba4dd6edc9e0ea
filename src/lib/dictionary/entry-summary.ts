import { buildEntryId } from "./entry-id";
import type { Entry, EntrySummary } from "./entry-types";
import { shortenGloss } from "./gloss";

/** Selects only the first sense, so that a list does not load definitions and examples. */
export const SUMMARY_COLUMNS =
  "headword, senses ->> '$[0][0]' AS pos, senses ->> '$[0][1]' AS glossZh";

export interface SummaryRow {
  headword: string;
  pos: string;
  glossZh: string;
}

export function buildSummary(dictionaryId: string, row: SummaryRow): EntrySummary {
  return {
    entryId: buildEntryId(dictionaryId, row.headword),
    dictionaryId,
    headword: row.headword,
    pos: row.pos,
    shortGloss: shortenGloss(row.glossZh),
  };
}

export function summarizeEntry({ dictionaryId, headword, senses }: Entry): EntrySummary {
  const { pos, glossZh } = senses[0] ?? { pos: "", glossZh: "" };
  return buildSummary(dictionaryId, { headword, pos, glossZh });
}
