import { buildEntry } from "@/dev/fixtures/build-entry";
import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";

import { buildSections, type DeferredResults } from "./build-sections";
import { findLocalResults } from "./local-results";
import { appendLateResults, getSectionKey, type ResultSection } from "./sections";

const OPTIONS = { fieldOrder: ["it"], selectedFieldIds: [] };

async function searchSections(query: string, deferred: Partial<DeferredResults> = {}) {
  return buildSections(await findLocalResults(await openFixturePacks(), query, OPTIONS), {
    localSuggestions: [],
    remoteSuggestions: null,
    remoteMatches: [],
    rankedCandidates: [],
    ...deferred,
  });
}

/** Returns each section as its key followed by its headwords. */
function outlineSections(sections: ResultSection[]) {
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

test("a core term leads with its meaning in the user's first field", async () => {
  const [best] = await searchSections("port");

  expect(best.rows).toMatchObject([{ headword: "port", shortGloss: "端口" }]);
});

test("an inflected headword precedes its lemma, which every dictionary lists", async () => {
  expect(outlineSections(await searchSections("encoded"))).toEqual([
    ["bestMatches", "encoded", "encode"],
    ["dictionary:general", "encoded", "encode"],
    ["dictionary:computing", "encode"],
  ]);
});

test("the server's suggestions go last, without duplicates", async () => {
  const sections = await searchSections("protocal", {
    localSuggestions: buildSuggestions(["protocol"]),
    remoteSuggestions: buildSuggestions(["protocell", "protocol"]),
  });

  expect(outlineSections(sections)).toEqual([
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

test("a word of a dictionary that is not installed gets no suggestions", async () => {
  const sections = await searchSections("tort", {
    localSuggestions: buildSuggestions(["port"]),
    remoteMatches: [
      { entry: buildEntry({ headword: "tort", fieldId: "law" }), matchKind: "exact" },
    ],
  });

  expect(outlineSections(sections)).toEqual([["dictionary:law", "tort"]]);
});

test("a local candidate that the server omits stays listed", async () => {
  const sections = await searchSections("时延", { rankedCandidates: buildCandidates(["delay"]) });

  expect(outlineSections(sections)).toEqual([["candidates", "delay", "latency"]]);
});

test("a dictionary that arrives after a touch is appended with its heading", async () => {
  const entry = buildEntry({ headword: "latency", fieldId: "medicine" });
  const shown = await searchSections("latency");
  const latest = await searchSections("latency", {
    remoteMatches: [{ entry, matchKind: "exact" }],
  });

  expect(outlineSections(appendLateResults(shown, latest))).toEqual([
    ["dictionary:networks", "latency"],
    ["dictionary:medicine", "latency"],
  ]);
});
