import fc from "fast-check";

import { compilePattern, findRarestLiteral } from "./wildcard-pattern";

test("a pattern matches what a backtracking regular expression matches", () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."ab"), maxLength: 6 });
  const anyPattern = fc.string({ unit: fc.constantFrom(..."ab?*"), maxLength: 5 });
  fc.assert(
    fc.property(anyText, anyPattern, (text, pattern) => {
      const expression = new RegExp(`^${pattern.replaceAll("?", ".").replaceAll("*", ".*")}$`);

      expect(compilePattern(pattern).test(text)).toBe(expression.test(text));
    }),
    { seed: 1 },
  );
});

test.each([
  ["c++*", "c++x"],
  ["*(a)*2*3", "x(a)x2x3"],
])("the symbols and digits of %s are literal", (pattern, text) => {
  expect(text).toMatch(compilePattern(pattern));
});

test("a pattern with a hundred stars is decided", () => {
  expect(compilePattern(`${"*a".repeat(100)}b`).test("a".repeat(200))).toBe(false);
});

test.each([
  ["a*tion", "tion"],
  ["e?q*", "q"],
])("the rarest literal of %s is %s", (pattern, expected) => {
  expect(findRarestLiteral(pattern)).toBe(expected);
});
