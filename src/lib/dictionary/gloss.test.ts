import { isInflectionNote, shortenGloss } from "./gloss";

test("a short gloss keeps four terms and never cuts a note", () => {
  expect(shortenGloss("甲；乙；丙；丁（一；二）；戊")).toBe("甲；乙；丙；丁（一；二）");
});

test.each([
  ["小包（packet的复数）", true],
  ["bite 的过去式", true],
  ["共轭的复数", false],
])("isInflectionNote(%s) is %s", (glossZh, expected) => {
  expect(isInflectionNote(glossZh)).toBe(expected);
});
