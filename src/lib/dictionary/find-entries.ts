import { buildSearchKey } from "@/src/lib/text/normalization";

import { parseEntryId } from "./entry-id";
import type { Entry } from "./entry-types";
import { FormIndex, readFormMatches } from "./form-index";
import type { Pack } from "./pack";
import { PackSet } from "./pack-set";

/**
 * Returns the entries that share the search key of `headword`: its exact spelling first, then
 * other cases ("AM" for "am"), then those with that alias. Ties keep the order of `packs`.
 * Unreadable packs are skipped.
 */
export async function findEntries(packs: readonly Pack[], headword: string): Promise<Entry[]> {
  const index = new FormIndex(new PackSet(packs));
  await index.loadForms([headword]);
  return [...index.getEntries(headword, "headword"), ...index.getEntries(headword, "alias")];
}

/** Returns null if the entry or its pack is missing. Rejects if its pack is unreadable. */
export async function findEntryById(
  packs: readonly Pack[],
  entryId: string,
): Promise<Entry | null> {
  const parsedId = parseEntryId(entryId);
  const pack = packs.find(({ metadata }) => metadata.dictionaryId === parsedId?.dictionaryId);
  if (!parsedId || !pack) {
    return null;
  }
  const matches = await readFormMatches(pack, [buildSearchKey(parsedId.headword)]);
  return matches.find(({ entry }) => entry.id === entryId)?.entry ?? null;
}
