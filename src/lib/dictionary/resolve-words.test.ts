import { openFixturePacks } from "@/dev/fixtures/fixture-packs";

import type { Pack } from "./pack";
import { resolveWords } from "./resolve-words";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

test.each([
  ["cell", "networks:cell"],
  ["Router", "networks:router"],
  ["packets", "networks:packet"],
  ["angles of attack", "aviation:angle of attack"],
])("%s resolves to %s", async (word, expected) => {
  expect(await resolveWords(packs, [word])).toMatchObject([{ entry: { id: expected } }]);
});

test("a long list keeps its order, with null for unknown words", async () => {
  const unknownWords = Array.from({ length: 1200 }, (_, index) => `unknown${index}`);

  const resolvedWords = await resolveWords(packs, ["wing", ...unknownWords, "enzyme"]);

  expect(resolvedWords.map((word) => word && word.entry.headword)).toEqual([
    "wing",
    ...unknownWords.map(() => null),
    "enzyme",
  ]);
});

test.each([
  ["results", "result"],
  ["damages", "damages"],
])(
  "a plural headword keeps its own entry only if it is common: %s is %s",
  async (word, headword) => {
    const entries = [
      { headword: "result", glossZh: "结果", frequency: 50 },
      { headword: "results", glossZh: "结果；成绩", frequency: 12, lemma: "result" },
      { headword: "damage", glossZh: "损害", frequency: 45 },
      { headword: "damages", glossZh: "损害赔偿金", frequency: 33, lemma: "damage" },
    ];
    const lawPacks = await openFixturePacks([{ id: "law", fieldId: "law", entries }]);

    expect(await resolveWords(lawPacks, [word])).toMatchObject([{ entry: { headword } }]);
  },
);

test("a plural resolves to its lemma, not to an abbreviation with the same letters", async () => {
  const entries = [
    { headword: "bit", glossZh: "比特", inflections: { plural: "bits" } },
    { headword: "BITS", glossZh: "后台智能传输服务" },
  ];
  const computingPacks = await openFixturePacks([{ id: "computing", fieldId: "it", entries }]);

  expect(await resolveWords(computingPacks, ["bits"])).toMatchObject([
    { entry: { headword: "bit" } },
  ]);
});
