import { isWithinEditCount } from "./edit-distance";

test.each([
  ["router", "ruoter", 1],
  ["router", "route", 1],
  ["router", "orutre", 2],
  ["", "ab", 2],
  ["kitten", "sitting", 3],
])("%j and %j are %i edits apart", (first, second, editCount) => {
  expect(isWithinEditCount(first, second, editCount)).toBe(true);
  expect(isWithinEditCount(first, second, editCount - 1)).toBe(false);
});
