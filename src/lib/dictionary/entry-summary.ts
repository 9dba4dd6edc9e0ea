import { buildEntryId } from "./entry-id";
import type { SenseGloss } from "./entry-rows";
import type { Entry, EntrySummary } from "./entry-types";
import { shortenGloss } from "./gloss";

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

export function summarizeEntry({ dictionaryId, headword, senses }: Entry): EntrySummary {
  return buildSummary(dictionaryId, headword, senses[0]);
}
