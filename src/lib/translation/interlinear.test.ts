import { buildTranslation } from "@/dev/fixtures/translations";

import { buildInterlinearSentences } from "./interlinear";

test.each([
  ["It stalls, then spins.", ["It", "stalls,", "then", "spins."]],
  ['The router ("R1") fails', ["The", "router", '("R1")', "fails"]],
  ["“Lift” rises .", ["“Lift”", "rises."]],
  ["Lift — not drag", ["Lift—", "not", "drag"]],
])("the punctuation of %p stays with its words", (text, expected) => {
  const [{ words }] = buildInterlinearSentences(buildTranslation(text));

  expect(words.map(({ prefix, token, suffix }) => prefix + token.text + suffix)).toEqual(expected);
});

test("a word's offset is relative to its own sentence", () => {
  const [, sentence] = buildInterlinearSentences(buildTranslation("It fails. ", "A (new) hop."));

  expect(sentence.text).toBe("A (new) hop.");
  expect(sentence.words.map(({ offset }) => offset)).toEqual([0, 3, 8]);
});

test("a sentence of punctuation alone is left out", () => {
  expect(buildInterlinearSentences(buildTranslation("..."))).toEqual([]);
});
