import fc from "fast-check";

import { classifyQuery, MAX_QUERY_LENGTH } from "./query-classifier";

fc.configureGlobal({ seed: 1 });

function generateText(alphabet: string, minLength = 0) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength });
}

/** Generates the characters of `parts` in any order. */
function generateMixture(...parts: fc.Arbitrary<string>[]) {
  return fc
    .tuple(...parts)
    .map((texts) => [...texts.join("")])
    .chain((characters) => fc.shuffledSubarray(characters, { minLength: characters.length }))
    .map((characters) => characters.join(""));
}

const letters = generateText("abZéσ", 2);
const symbols = generateText(" 1%_['\"-.🙂");
const wildcards = generateText("?*？＊", 1);

test.each([
  ["white space", "empty", generateText(" \t\n\u00a0\u3000")],
  ["letters and symbols", "plain", generateMixture(letters, symbols)],
  ["wildcards and two letters", "wildcard", generateMixture(wildcards, letters, symbols)],
  [
    "wildcards and one letter at most",
    "rejectedWildcard",
    generateMixture(wildcards, fc.constantFrom("", "a", "é"), symbols),
  ],
  ["Chinese and anything else", "reverse", generateMixture(generateText("带寬𬭊", 1), fc.string())],
])("any query of %s is %s", (_, expected, anyQuery) => {
  fc.assert(fc.property(anyQuery, (query) => expect(classifyQuery(query)).toBe(expected)));
});

test.each([
  [MAX_QUERY_LENGTH, "reverse"],
  [MAX_QUERY_LENGTH + 1, "tooLong"],
])("%i astral characters are %s", (count, expected) => {
  expect(classifyQuery("𬭊".repeat(count))).toBe(expected);
});
