import fc from "fast-check";

import { findRarestLiteral, matchesPattern } from "./wildcard-pattern";

test("a pattern matches what the equivalent regular expression matches", () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."ab"), maxLength: 6 });
  const anyPattern = fc.string({ unit: fc.constantFrom(..."ab?*"), maxLength: 5 });
  fc.assert(
    fc.property(anyText, anyPattern, (text, pattern) => {
      const expression = new RegExp(`^${pattern.replaceAll("?", ".").replaceAll("*", ".*")}$`);

      expect(matchesPattern(text, pattern)).toBe(expression.test(text));
    }),
  );
});

test("a pattern with a hundred stars is decided", () => {
  expect(matchesPattern("a".repeat(200), `${"*a".repeat(100)}b`)).toBe(false);
});

test.each([
  ["a*tion", "tion"],
  ["e?q*", "q"],
])("the rarest literal of %s is %s", (pattern, expected) => {
  expect(findRarestLiteral(pattern)).toBe(expected);
});
