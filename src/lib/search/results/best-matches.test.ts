import { buildEntry } from "@/dev/fixtures/build-entry";
import type { MatchKind } from "@/src/lib/dictionary/search-types";

import { type EntryMatch, selectBestMatches } from "./best-matches";

function buildMatch(headword: string, matchKind: MatchKind, frequency: number, fieldId = "it") {
  return { entry: buildEntry({ headword, frequency, fieldId }), matchKind };
}

function selectEntryIds(query: string, matches: EntryMatch[]) {
  return selectBestMatches(query, matches).map(({ entry }) => entry.id);
}

test("the most frequent completion of any dictionary is first", () => {
  const matches = [buildMatch("netware", "prefix", 20), buildMatch("network", "prefix", 44, "law")];

  expect(selectEntryIds("netw", matches)).toEqual(["law:network", "it:netware"]);
});

test("an exact match excludes completions of similar frequency", () => {
  const matches = [buildMatch("port", "exact", 40), buildMatch("portion", "prefix", 45)];

  expect(selectEntryIds("port", matches)).toEqual(["it:port"]);
});

test("a rare exact match is followed by the common word that it begins", () => {
  const matches = [buildMatch("algor", "exact", 2), buildMatch("algorithm", "prefix", 38)];

  expect(selectEntryIds("algor", matches)).toEqual(["it:algor", "it:algorithm"]);
});

test("an obscure abbreviation follows the common word that it begins", () => {
  const matches = [buildMatch("NETW", "exact", 0), buildMatch("network", "prefix", 44)];

  expect(selectEntryIds("netw", matches)).toEqual(["it:network", "it:NETW"]);
});

test("the exact case precedes a more frequent one", () => {
  const matches = [buildMatch("am", "exact", 58), buildMatch("AM", "exact", 30)];

  expect(selectEntryIds("AM", matches)).toEqual(["it:AM", "it:am"]);
});

test("an everyday word shows its general meaning", () => {
  const matches = [buildMatch("make", "exact", 58), buildMatch("make", "exact", 58, "general")];

  expect(selectEntryIds("make", matches)).toEqual(["general:make"]);
});
