import { openFixturePacks } from "@/dev/fixtures/fixture-packs";

import { findDirectMatches } from "./direct-matches";
import { FormIndex } from "./form-index";
import type { Pack } from "./pack";
import { PackSet } from "./pack-set";

const ENTRIES = [
  { headword: "go", frequency: 59, inflections: { past: "went" } },
  { headword: "Go", frequency: 27 },
  { headword: "API", frequency: 30 },
  { headword: "Apis", frequency: 28 },
  { headword: "TEH", frequency: 0 },
  { headword: "band with", frequency: 0 },
  { headword: "fiber" },
  { headword: "fibre" },
  { headword: "tokenize", inflections: { past: "tokenized" } },
  { headword: "alpha helix" },
  { headword: "Ohm's law" },
].map((entry) => ({ ...entry, glossZh: "释义" }));

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks([{ id: "general", fieldId: "general", entries: ENTRIES }]);
});

function findMatches(query: string) {
  return findDirectMatches(new FormIndex(new PackSet(packs)), query);
}

test.each([
  ["went", ["go"]],
  ["APIs", ["API", "Apis"]],
  ["fibre", ["fibre", "fiber"]],
  ["tokenised", ["tokenize"]],
  ["α-helices", ["alpha helix"]],
  ["Ohms law", ["Ohm's law"]],
  ["teh", ["TEH"]],
])("%s matches %j", async (query, expected) => {
  const { rows } = await findMatches(query);

  expect(rows.map(({ headword }) => headword)).toEqual(expected);
});

test.each(["api", "TEH", "APIs", "fiber's"])("%s is an exact match", async (query) => {
  expect(await findMatches(query)).toMatchObject({ isExact: true });
});

test.each([
  ["an obscure abbreviation in another case", "teh"],
  ["an obscure phrase without its space", "bandwith"],
  ["a plural that no pack records", "fibers"],
])("%s may be a misspelling: %s", async (_, query) => {
  expect(await findMatches(query)).toMatchObject({ isExact: false });
});
