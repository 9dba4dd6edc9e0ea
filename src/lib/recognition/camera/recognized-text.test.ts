import { findNearestWord, splitSentences } from "./recognized-text";

test.each([
  ["It stalls. Why? “Lift falls.” Then", ["It stalls.", "Why?", "“Lift falls.”", "Then"]],
  ["See Fig. A by N. Bohr, e.g. Node.js 2.5.", ["See Fig. A by N. Bohr, e.g. Node.js 2.5."]],
  ["Title\n\nIt works。OK", ["Title", "It works。", "OK"]],
  ["", []],
])("%p is split into %j", (passage, expected) => {
  expect(splitSentences(passage).map(({ text }) => text)).toEqual(expected);
});

test("a sentence has its offset in the passage", () => {
  expect(splitSentences("Title\n\nIt works. Yes.").map(({ start }) => start)).toEqual([0, 7, 17]);
});

test.each([
  [20, "next"],
  [47, "hop"],
  [120, undefined],
])("a tap at x = %i selects the word %p", (x, expected) => {
  const words = [
    { text: "next", start: 0, end: 4, box: { x: 0, y: 0, width: 40, height: 10 } },
    { text: "hop", start: 5, end: 8, box: { x: 50, y: 0, width: 30, height: 10 } },
  ];

  expect(findNearestWord(words, { x, y: 5 }, 20)?.text).toBe(expected);
});
