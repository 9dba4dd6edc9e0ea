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
export function findFavouriteEntries(
  packs: readonly Pack[],
  words: readonly Word[],
): Promise<(Entry | null)[]> {
  return findHeadwordEntries(packs, words, (entry, { entryId }) => entry.id === entryId);
}

/**
 * Returns an array parallel to `items`: an entry with exactly the item's headword, or else null.
 * Of several such entries it takes the one that satisfies `isPreferred`, or else the first.
 */
export async function findHeadwordEntries<Item extends { headword: string }>(
  packs: readonly Pack[],
  items: readonly Item[],
  isPreferred: (entry: Entry, item: Item) => boolean,
): Promise<(Entry | null)[]> {
  const index = new FormIndex(new PackSet(packs));
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await index.loadForms(items.slice(start, start + BATCH_SIZE).map(({ headword }) => headword));
  }
  return items.map((item) => {
    const entries = index
      .getEntries(item.headword, "headword")
      .filter(({ headword }) => headword === item.headword);
    return entries.find((entry) => isPreferred(entry, item)) ?? entries[0] ?? null;
  });
}
