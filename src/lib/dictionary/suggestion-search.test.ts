import fc from "fast-check";

import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { addTypos } from "@/dev/fixtures/typos";
import { ALL_FIELDS } from "@/dev/node/run-query";

import type { Pack } from "./pack";
import { suggestWords } from "./search-packs";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

async function findSuggestedTexts(query: string, options = ALL_FIELDS) {
  return (await suggestWords(packs, query, options)).suggestions.map(({ text }) => text);
}

test.each([
  ["protocal", "protocol"],
  ["Ntework,", "network"],
  ["angel of atack", "angle of attack"],
  ["routingtabel", "routing table"],
  ["Borh", "Bohr"],
  ["latency?", "latency"],
])("%s suggests %s first", async (query, expected) => {
  expect((await findSuggestedTexts(query))[0]).toBe(expected);
});

test.each([
  ["phyoozelaj", "fuselage"],
  ["pakkitts", "packets"],
])("%s suggests %s, which only sounds like it", async (query, expected) => {
  expect(await findSuggestedTexts(query)).toEqual([expected]);
});

test("an inflected form is suggested with its lemma's entry", async () => {
  const { suggestions } = await suggestWords(packs, "recieved", ALL_FIELDS);

  expect(suggestions[0]).toMatchObject({
    text: "received",
    entryId: "general:receive",
    shortGloss: "收到；接收",
  });
});

test("a phrase with an error in each of three words is corrected", async () => {
  const headwords = ["support", "vector", "machine", "support vector machine"];
  const entries = headwords.map((headword) => ({ headword, glossZh: "词" }));
  const phrasePacks = await openFixturePacks([{ id: "general", fieldId: "general", entries }]);

  const { suggestions } = await suggestWords(phrasePacks, "suport vectr machnie", ALL_FIELDS);

  expect(suggestions).toMatchObject([{ text: "support vector machine" }]);
});

test("a regular inflection that no pack records is derived", async () => {
  expect((await findSuggestedTexts("fuslages"))[0]).toBe("fuselages");
});

test("no inflection is derived against a recorded one", async () => {
  expect(await findSuggestedTexts("mtarixes")).not.toContain("matrixes");
});

test("a word in several dictionaries is suggested once", async () => {
  const texts = await findSuggestedTexts("celll");

  expect(texts.filter((text) => text === "cell")).toHaveLength(1);
});

test("a suspected misspelling is never suggested", async () => {
  expect(await findSuggestedTexts("protocall")).not.toContain("protocal");
});

test("suggestions respect the field filter", async () => {
  expect(await findSuggestedTexts("enzime", { ...ALL_FIELDS, selectedFieldIds: ["it"] })).toEqual(
    [],
  );
});

test("a query without letters has no suggestions", async () => {
  expect(await findSuggestedTexts("🙂")).toEqual([]);
});

test("the ten most frequent of equally close words are kept", async () => {
  const entries = Array.from("bcdfghjklmnp", (letter, index) => ({
    headword: `ra${letter}o`,
    glossZh: "词",
    frequency: 20 + index,
  }));
  const similarWordPacks = await openFixturePacks([{ id: "general", fieldId: "general", entries }]);

  const { suggestions } = await suggestWords(similarWordPacks, "ra1o", ALL_FIELDS);

  expect(suggestions).toHaveLength(10);
  expect(suggestions.map(({ text }) => text)).not.toContain("rabo");
});

test.each(["enzyme", "fuselage", "effective bandwidth"])(
  "any two typing errors in %s still find it",
  async (word) => {
    const misspelling = addTypos(word).filter((text) => text !== word);
    await fc.assert(
      fc.asyncProperty(misspelling, async (query) => {
        expect(await findSuggestedTexts(query)).toContain(word);
      }),
      { seed: 1 },
    );
  },
);
