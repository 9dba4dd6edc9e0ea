import { isTranslatable } from "./translation";

test.each([
  ["only whitespace", " \n ", false],
  ["2,000 characters", "a".repeat(2_000), true],
  ["2,001 characters", "a".repeat(2_001), false],
  ["2,000 astral characters", "𝑥".repeat(2_000), true],
  ["2,000 characters within whitespace", ` ${"a".repeat(2_000)}\n`, true],
])("the length limit is applied to %s", (_description, text, expected) => {
  expect(isTranslatable(text)).toBe(expected);
});
