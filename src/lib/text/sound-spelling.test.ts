import { respellPhonetically } from "./sound-spelling";

test.each([
  ["physics", "fisiks"],
  ["psychology", "sikology"],
  ["rhythm", "rithm"],
])("%s and %s have one sound spelling", (word, typed) => {
  expect(respellPhonetically(typed)).toBe(respellPhonetically(word));
});
