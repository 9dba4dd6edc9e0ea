import { respellBySound } from "./sound-spelling";

test.each([
  ["physics", "fisiks"],
  ["psychology", "sikology"],
  ["rhythm", "rithm"],
])("%s and %s have one sound spelling", (word, typed) => {
  expect(respellBySound(typed)).toBe(respellBySound(word));
});
