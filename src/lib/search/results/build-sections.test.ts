import { buildEntry } from "@/dev/fixtures/build-entry";
import type { DictionaryFixture } from "@/dev/fixtures/dictionary-fixture";
import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import { buildResultRow } from "@/src/lib/dictionary/result-rows";

import { buildSections, type DeferredResults } from "./build-sections";
import { findLocalResults } from "./local-results";
import { appendLateResults, getSectionKey, type ResultSection } from "./sections";

const OPTIONS = { fieldOrder: ["it"], selectedFieldIds: [] };

async function searchSections(
  query: string,
  deferred: Partial<DeferredResults> = {},
  dictionaries?: DictionaryFixture[],
) {
  const packs = await openFixturePacks(dictionaries);
  return buildSections(await findLocalResults(packs, query, OPTIONS), {
    localSuggestions: [],
    remoteSuggestions: null,
    remoteMatches: [],
    rankedCandidates: [],
    ...deferred,
  });
}

/** Returns each section as its key followed by its headwords. */
function summarizeSections(sections: ResultSection[]) {
  return sections.map((section) => [
    getSectionKey(section),
    ...section.rows.map((row) => row.headword),
  ]);
}

function buildSuggestions(words: Iterable<string>) {
  return Array.from(words, (text) => ({ ...summarizeEntry(buildEntry({ headword: text })), text }));
}

function buildCandidates(headwords: string[]) {
  return buildSuggestions(headwords).map((row) => ({
    ...row,
    fieldId: "it",
    matchKind: "whole" as const,
  }));
}

test("the best match lists a word's meanings by field", async () => {
  const [bestMatches] = await searchSections("port");

  expect(bestMatches.rows[0].meanings).toMatchObject([
    { fieldId: "it", terms: ["端口"] },
    { fieldId: "aerospace", terms: ["左舷"] },
    { fieldId: "general", terms: ["港口"] },
  ]);
});

test("best matches that would repeat the first rows are left out", async () => {
  expect(summarizeSections(await searchSections("encoded"))).toEqual([
    ["dictionary:general", "encoded", "encode"],
    ["dictionary:computing", "encode"],
  ]);
});

test.each([
  [3, 3],
  [5, 5],
  [6, 3],
])("a dictionary with %i matches lists %i", async (matchCount, expected) => {
  const entries = Array.from("abcdef".slice(0, matchCount), (letter) => ({
    headword: `net${letter}`,
    glossZh: "词",
  }));

  const [section] = await searchSections("net", {}, [{ id: "networks", fieldId: "it", entries }]);

  expect(section.rows).toHaveLength(expected);
});

test("an obscure abbreviation on the server does not hide the suggestions", async () => {
  const sections = await searchSections("teh", {
    localSuggestions: buildSuggestions(["the"]),
    remoteMatches: [buildResultRow(buildEntry({ headword: "TEH" }), "keyOnly")],
  });

  expect(summarizeSections(sections)[0]).toEqual(["suggestions", "the"]);
});

test("the server's suggestions go last, without duplicates", async () => {
  const sections = await searchSections("protocal", {
    localSuggestions: buildSuggestions(["protocol"]),
    remoteSuggestions: buildSuggestions(["protocell", "protocol"]),
  });

  expect(summarizeSections(sections)).toEqual([
    ["suggestions", "protocol"],
    ["suspectedMisspellings", "protocal"],
    ["moreSuggestions", "protocell"],
  ]);
});

test("local and server suggestions share the cap of ten", async () => {
  const sections = await searchSections("zzz", {
    localSuggestions: buildSuggestions("abcdefghij"),
    remoteSuggestions: buildSuggestions("klmnopqrst"),
  });

  expect(sections.map(({ rows }) => rows.length)).toEqual([7, 3]);
});

test("suggestions follow the completions of an unfinished word", async () => {
  const sections = await searchSections("latenc", {
    localSuggestions: buildSuggestions(["latent"]),
  });

  expect(sections.map(getSectionKey)).toEqual(["dictionary:networks", "suggestions"]);
});

test("a listed completion is not suggested again", async () => {
  const sections = await searchSections("latenc", {
    localSuggestions: buildSuggestions(["latency"]),
  });

  expect(sections.map(getSectionKey)).toEqual(["dictionary:networks"]);
});

test("a word of a dictionary that is not installed gets no suggestions", async () => {
  const sections = await searchSections("tort", {
    localSuggestions: buildSuggestions(["port"]),
    remoteMatches: [buildResultRow(buildEntry({ headword: "tort", fieldId: "law" }), "exact")],
  });

  expect(summarizeSections(sections)).toEqual([["dictionary:law", "tort"]]);
});

test("a local candidate that the server omits stays listed", async () => {
  const sections = await searchSections("时延", { rankedCandidates: buildCandidates(["delay"]) });

  expect(summarizeSections(sections)).toEqual([["candidates", "delay", "latency"]]);
});

test("a dictionary that arrives after a touch is appended with its heading", async () => {
  const entry = buildEntry({ headword: "latency", fieldId: "medicine" });
  const shown = await searchSections("latency");
  const latest = await searchSections("latency", {
    remoteMatches: [buildResultRow(entry, "exact")],
  });

  expect(summarizeSections(appendLateResults(shown, latest))).toEqual([
    ["dictionary:networks", "latency"],
    ["dictionary:medicine", "latency"],
  ]);
});
