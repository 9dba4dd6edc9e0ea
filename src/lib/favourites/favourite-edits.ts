import { v5 as uuidV5 } from "uuid";

import type { Word } from "@/src/lib/books/book";
import type { Favourite } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

// Changing this namespace would give every synced favourite a second id.
const FAVOURITE_ID_NAMESPACE = "6f1d3c52-8a47-4b0e-9d35-2c7e51b4a9f8";

/** Every device derives the same id from a case-preserved headword, so that sync merges them. */
export function buildFavouriteId(headword: string): string {
  return uuidV5(headword, FAVOURITE_ID_NAMESPACE);
}

/** Saves those of the distinct `words` that are not favourites yet, and returns their number. */
export async function addFavourites(
  { favourites, getNow }: UserData,
  words: readonly Word[],
  sentence: string | null = null,
): Promise<number> {
  const createdAt = new Date(getNow()).toISOString();
  let additions: Favourite[] = [];
  await favourites.edit(() => {
    additions = words
      .map(({ headword, entryId }) => {
        const id = buildFavouriteId(headword);
        return { id, headword, entryId, sentence, createdAt, deleted: false };
      })
      .filter(({ id }) => favourites.get(id)?.deleted ?? true);
    return additions;
  });
  return additions.length;
}

/** A tombstone is kept for ever, so it drops the sentence, which may be private. */
export function deleteFavourites(userData: UserData, targets: readonly Favourite[]): Promise<void> {
  return userData.favourites.edit(() =>
    targets.map((favourite) => ({ ...favourite, sentence: null, deleted: true })),
  );
}

export function removeSentence(userData: UserData, favourite: Favourite): Promise<void> {
  return userData.favourites.edit(() => [{ ...favourite, sentence: null }]);
}

/** Saves `previousVersions` as new edits, which outrank the changes that they undo. */
export function restoreFavourites(
  userData: UserData,
  previousVersions: readonly Favourite[],
): Promise<void> {
  return userData.favourites.edit(() => previousVersions);
}
