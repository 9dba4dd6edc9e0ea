import { buildEntryId } from "./entry-id";
import { decodeGlosses, type EntryRow, type SenseGloss } from "./entry-rows";
import type { Entry, EntrySummary } from "./entry-types";
import { shortenGloss } from "./gloss";
import type { Pack } from "./pack";

export const SUMMARY_COLUMNS = "headword, senses";
export type SummaryRow = Pick<EntryRow, "headword" | "senses">;

export function buildSummary(
  dictionaryId: string,
  headword: string,
  sense: SenseGloss | undefined,
): EntrySummary {
  return {
    entryId: buildEntryId(dictionaryId, headword),
    dictionaryId,
    headword,
    pos: sense?.pos ?? "",
    shortGloss: shortenGloss(sense?.glossZh ?? ""),
  };
}

export function summarizeRow(pack: Pack, { headword, senses }: SummaryRow): EntrySummary {
  return buildSummary(pack.metadata.dictionaryId, headword, decodeGlosses(senses)[0]);
}

export function summarizeEntry({ dictionaryId, headword, senses }: Entry): EntrySummary {
  return buildSummary(dictionaryId, headword, senses[0]);
}
