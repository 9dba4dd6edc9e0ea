import { buildFavourite } from "@/dev/fixtures/build-favourite";
import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { SAMPLE_DICTIONARIES } from "@/dev/fixtures/sample-dictionaries";
import type { Pack } from "@/src/lib/dictionary/pack";
import { buildFavouritesCsv } from "@/src/lib/favourites/favourites-csv";

import { matchWordList } from "./match-word-list";

const LAW = {
  id: "law",
  fieldId: "law",
  entries: [
    { headword: "damage", glossZh: "损害", frequency: 45, inflections: { plural: "damages" } },
    { headword: "damages", glossZh: "损害赔偿金" },
    { headword: "800 number", glossZh: "免费电话" },
  ],
};

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks([...SAMPLE_DICTIONARIES, LAW]);
});

test.each([
  ["an inflection to its lemma", "routers", ["router"]],
  ["a capitalized word to its headword", "Router", ["router"]],
  ["two cases to their own entries", "AM\nam", ["AM", "am"]],
  ["a word with stray punctuation", "router.\n.NET", ["router", ".NET"]],
  ["a known phrase as one term", "network layer", ["network layer"]],
  ["a line of words between spaces", "router port latency", ["router", "port", "latency"]],
])("a list resolves %s", async (_, text, expectedHeadwords) => {
  const { foundWords } = await matchWordList(packs, text);
  expect(foundWords.map(({ headword }) => headword)).toEqual(expectedHeadwords);
});

test("repetitions and forms of one headword are merged", async () => {
  expect(await matchWordList(packs, "router\nrouters\nrouter")).toMatchObject({
    foundWords: [{ headword: "router" }],
    duplicateCount: 2,
  });
});

test("unknown terms and suspected misspellings are listed as not found", async () => {
  const { unknownTerms } = await matchWordList(packs, "router\nrouter cost\nprotocal");
  expect(unknownTerms).toEqual(["router cost", "protocal"]);
});

test.each([
  ["an inflected headword", "damages", "law:damages"],
  ["a headword that starts with a number", "800 number", "law:800 number"],
  ["a headword of several dictionaries", "cell", "biochemistry:cell"],
])("an exported favourite with %s imports as the same entry", async (_, headword, entryId) => {
  const csv = await buildFavouritesCsv(packs, [buildFavourite(headword, { entryId })]);
  expect((await matchWordList(packs, csv)).foundWords).toMatchObject([{ headword, entryId }]);
});

test("an inflection that the user appends to an export resolves to its lemma", async () => {
  const csv = `${await buildFavouritesCsv(packs, [])}\r\nrouters`;
  expect((await matchWordList(packs, csv)).foundWords).toMatchObject([{ headword: "router" }]);
});
