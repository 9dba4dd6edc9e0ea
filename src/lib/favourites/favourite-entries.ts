import type { Word } from "@/src/lib/books/book";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { FormIndex } from "@/src/lib/dictionary/form-index";
import type { Pack } from "@/src/lib/dictionary/pack";
import { PackSet } from "@/src/lib/dictionary/pack-set";

// Bounds the time between two yields of the JavaScript thread.
const BATCH_SIZE = 500;

/**
 * Returns an array parallel to `words`: the saved entry, or else the same headword in another of
 * `packs`, or else null.
 */
export async function findFavouriteEntries(
  packs: readonly Pack[],
  words: readonly Word[],
): Promise<(Entry | null)[]> {
  const index = new FormIndex(new PackSet(packs));
  for (let start = 0; start < words.length; start += BATCH_SIZE) {
    await index.loadForms(words.slice(start, start + BATCH_SIZE).map(({ headword }) => headword));
  }
  return words.map(({ headword, entryId }) => {
    const entries = index
      .getEntries(headword, "headword")
      .filter((entry) => entry.headword === headword);
    return entries.find(({ id }) => id === entryId) ?? entries[0] ?? null;
  });
}
