import { openFixturePacks } from "@/dev/fixtures/fixture-packs";

import { findEntries, findEntryById } from "./find-entries";
import type { Pack } from "./pack";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

async function findEntryIds(headword: string) {
  return (await findEntries(packs, headword)).map(({ id }) => id);
}

test("an entry comes back as it was written", async () => {
  const source = { sourceId: "glossary", isModelWritten: true };

  expect(await findEntryById(packs, "networks:router")).toEqual({
    id: "networks:router",
    dictionaryId: "networks",
    fieldId: "it",
    headword: "router",
    headwordNorm: "router",
    ipaUk: "ˈruːtə",
    ipaUs: "ˈraʊtɚ",
    senses: [
      {
        pos: "n.",
        glossZh: "路由器",
        glossEn: "A device that forwards packets between networks.",
        examples: [
          {
            en: "The router forwards packets.",
            zh: "路由器转发数据包。",
            attribution: null,
            ...source,
          },
        ],
        ...source,
      },
    ],
    lemma: null,
    inflections: [{ kind: "plural", form: "routers" }],
    examTags: [],
    frequency: 35,
    isSuspectedMisspelling: false,
  });
});

test("a separator character in a gloss does not shift the other fields", async () => {
  const entries = [{ headword: "tort", glossZh: "侵权\x1f行为", glossEn: "A civil wrong." }];
  const lawPacks = await openFixturePacks([{ id: "law", fieldId: "law", entries }]);

  const entry = await findEntryById(lawPacks, "law:tort");

  expect(entry?.senses).toMatchObject([{ glossZh: "侵权 行为", glossEn: "A civil wrong." }]);
});

test("a headword's entries come from every dictionary, in pack order", async () => {
  expect(await findEntryIds("cell")).toEqual([
    "networks:cell",
    "computing:cell",
    "biochemistry:cell",
    "general:cell",
  ]);
});

test("the unit watt precedes the person Watt, who stays reachable", async () => {
  expect(await findEntryIds("watt")).toEqual(["general:watt", "scientists:Watt"]);
});

test("an alias finds its entry", async () => {
  expect(await findEntryIds("Bohr")).toEqual(["scientists:Niels Bohr"]);
});

test.each(["C++", "C#", "C"])("%s has an entry of its own", async (headword) => {
  expect(await findEntryIds(headword)).toEqual([`computing:${headword}`]);
});

test.each(["networks:am", "law:tort", "router"])("the id %s finds no entry", async (entryId) => {
  expect(await findEntryById(packs, entryId)).toBeNull();
});
