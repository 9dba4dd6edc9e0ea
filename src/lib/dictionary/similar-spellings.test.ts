import fc from "fast-check";

import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { isWithinEditCount } from "@/src/lib/text/edit-distance";

import { createBlockScanner } from "./similar-spellings";
import { getSpelling, loadSpellingBlocks } from "./spelling-blocks";

fc.configureGlobal({ seed: 1 });

const MAX_LENGTH = 10;
// A small alphabet makes many words similar.
const anyWord = fc.string({ unit: fc.constantFrom(..."abc"), minLength: 3, maxLength: MAX_LENGTH });
const words = [...new Set(fc.sample(anyWord, 500))];

test.each([1, 2] as const)("a scan finds exactly the words within %i edits", async (editCount) => {
  const entries = words.map((headword) => ({ headword, glossZh: "词" }));
  const [pack] = await openFixturePacks([{ id: "general", fieldId: "general", entries }]);
  const blocks = await loadSpellingBlocks(pack!, 0, MAX_LENGTH);

  fc.assert(
    fc.property(anyWord, (typed) => {
      const scanBlock = createBlockScanner(typed, editCount);
      const spellings = blocks.flatMap((block) =>
        scanBlock(block).map((index) => getSpelling(block, index)),
      );
      const expected = words.filter((word) => isWithinEditCount(typed, word, editCount));

      expect(spellings.sort()).toEqual(expected.sort());
    }),
  );
});
