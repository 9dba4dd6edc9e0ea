import { normalizeHeadword } from "@/src/lib/text/normalization";
import type { Favourite } from "@/src/lib/user-data/records";

export const SORT_ORDERS = ["date", "alphabet"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Sorts from A to Z, or newest first with the words of one import from A to Z. */
export function sortFavourites(favourites: readonly Favourite[], order: SortOrder): Favourite[] {
  return favourites
    .map((favourite) => ({
      favourite,
      time: order === "date" ? Date.parse(favourite.createdAt) : 0,
      spelling: normalizeHeadword(favourite.headword),
    }))
    .sort((left, right) => right.time - left.time || compareStrings(left.spelling, right.spelling))
    .map(({ favourite }) => favourite);
}

// On Hermes, localeCompare makes a native call for every comparison.
function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
