import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import type { Pack } from "@/src/lib/dictionary/pack";

import { matchTerms } from "./match-terms";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

test.each([
  ["an inflection to its lemma", ["routers"], ["router"]],
  ["a capitalized word to its headword", ["Router"], ["router"]],
  ["two cases to their own entries", ["AM", "am"], ["AM", "am"]],
  ["a word with stray punctuation", ["router.", ".NET"], ["router", ".NET"]],
  ["a known phrase as one term", ["network layer"], ["network layer"]],
  ["a line of words between spaces", ["router port latency"], ["router", "port", "latency"]],
])("resolves %s", async (_, terms, expectedHeadwords) => {
  const { foundWords } = await matchTerms(packs, terms);
  expect(foundWords.map(({ headword }) => headword)).toEqual(expectedHeadwords);
});

test("merges repetitions and forms of one headword", async () => {
  expect(await matchTerms(packs, ["router", "routers", "router"])).toMatchObject({
    foundWords: [{ headword: "router" }],
    duplicateCount: 2,
  });
});

test("lists unknown terms and suspected misspellings as not found", async () => {
  const { unknownTerms } = await matchTerms(packs, ["router", "router cost", "protocal"]);
  expect(unknownTerms).toEqual(["router cost", "protocal"]);
});
