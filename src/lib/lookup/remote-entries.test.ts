import { buildEntry } from "@/dev/fixtures/build-entry";
import type { Entry } from "@/src/lib/dictionary/entry-types";

import { resolveRemoteWord } from "./remote-entries";

const matrix = buildEntry({
  headword: "matrix",
  inflections: [{ kind: "plural", form: "matrices" }],
});
const route = buildEntry({
  headword: "route",
  inflections: [{ kind: "presentParticiple", form: "routing" }],
});
const RESPONSES: Record<string, Entry[]> = {
  matrix: [matrix],
  matrices: [matrix],
  route: [route],
  routing: [buildEntry({ headword: "routing", lemma: "route" }), route],
  router: [buildEntry({ headword: "router" })],
  Bohr: [buildEntry({ headword: "Niels Bohr" })],
  It: [buildEntry({ headword: "IT" }), buildEntry({ headword: "it" })],
};

async function fetchEntries(form: string) {
  return RESPONSES[form] ?? [];
}

test.each([
  ["matrices", "matrix"],
  ["routing", "routing"],
  ["router’s", "router"],
  ["Bohr", "Niels Bohr"],
  ["It", "it"],
])("%s resolves to the published entry %s", async (word, expected) => {
  expect((await resolveRemoteWord(fetchEntries, word))?.entry.headword).toBe(expected);
});

test("an unpublished word resolves to null", async () => {
  expect(await resolveRemoteWord(fetchEntries, "blorp")).toBeNull();
});
