import { computeTypoCost } from "./typo-cost";

test("the intended word itself costs nothing", () => {
  expect(computeTypoCost("buffer", "buffer", 2)).toBe(0);
});

test.each([
  ["an omission", "bufer"],
  ["a transposition", "buffre"],
  ["a doubled letter", "buuffer"],
  ["a wrong vowel", "buffor"],
  ["an adjacent key", "bufger"],
])("%s costs less than an arbitrary wrong letter", (_, typed) => {
  expect(computeTypoCost(typed, "buffer", 1)).toBeLessThan(computeTypoCost("bufmer", "buffer", 1));
});

test("an error in the first letter costs more than the same error later", () => {
  expect(computeTypoCost("est", "test", 1)).toBeGreaterThan(computeTypoCost("tes", "test", 1));
});

test("more edits than allowed cost infinitely much", () => {
  expect(computeTypoCost("baffle", "buffer", 2)).toBe(Infinity);
});
