import { buildEntry } from "@/dev/fixtures/build-entry";
import { buildResultRow } from "@/src/lib/dictionary/result-rows";
import type { MatchKind, ResultRow } from "@/src/lib/dictionary/search-types";

import { listFieldMeanings, selectBestMatches } from "./best-matches";

function buildMatch(headword: string, matchKind: MatchKind, frequency: number, fieldId = "it") {
  return buildResultRow(buildEntry({ headword, frequency, fieldId }), matchKind);
}

function selectEntryIds(query: string, matches: ResultRow[]) {
  return selectBestMatches(query, matches).map(({ entryId }) => entryId);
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
  const matches = [buildMatch("NETW", "keyOnly", 0), buildMatch("network", "prefix", 44)];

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

describe("meanings by field", () => {
  function buildCoreTerm(fieldId: string, shortGloss: string) {
    return { ...buildMatch("cell", "exact", 45, fieldId), shortGloss, hasExample: true };
  }

  function listTerms(rows: ResultRow[]) {
    return listFieldMeanings("cell", rows).flatMap(({ terms }) => terms);
  }

  test("repeat no term", () => {
    const rows = [buildCoreTerm("medicine", "细胞"), buildCoreTerm("general", "细胞；牢房")];

    expect(listTerms(rows)).toEqual(["细胞"]);
  });

  test("leave out a field in which the word is no core term", () => {
    const rows = [
      buildCoreTerm("it", "小区"),
      { ...buildCoreTerm("law", "牢房"), hasExample: false },
    ];

    expect(listTerms(rows)).toEqual(["小区"]);
  });

  test("give every field a term before one field gets more", () => {
    const itRows = Array.from("甲乙丙丁戊", (term) => buildCoreTerm("it", term));

    expect(listTerms([...itRows, buildCoreTerm("law", "牢房")])).toEqual([..."甲乙丙丁", "牢房"]);
  });
});
