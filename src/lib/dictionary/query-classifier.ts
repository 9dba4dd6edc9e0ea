import { containsCjk } from "@/src/lib/text/chinese";
import { countCodePoints } from "@/src/lib/text/code-points";
import { buildSpelling } from "@/src/lib/text/normalization";
import { WILDCARDS } from "@/src/lib/text/wildcard-pattern";

import type { SearchResult } from "./search-types";
import { countNonLetters } from "./spelling-blocks";

export const MAX_QUERY_LENGTH = 200;
export const MIN_WILDCARD_LETTERS = 2;

/** Classifies `query` by its characters alone. Only the packs can tell that it is "exact". */
export function classifyQuery(query: string): Exclude<SearchResult["queryType"], "exact"> {
  const length = countCodePoints(query.trim());
  if (length === 0) {
    return "empty";
  }
  if (length > MAX_QUERY_LENGTH) {
    return "tooLong";
  }
  if (containsCjk(query)) {
    return "reverse";
  }
  const spelling = buildSpelling(query);
  if (spelling.search(WILDCARDS) === -1) {
    return "plain";
  }
  const letterCount = countCodePoints(spelling) - countNonLetters(spelling);
  return letterCount >= MIN_WILDCARD_LETTERS ? "wildcard" : "rejectedWildcard";
}
