import { listWords } from "@/src/lib/text/tokenizer";

import { findHeadwordOffsets, type HeadwordForms } from "./headword-occurrences";

function listBoldWords(text: string, forms: HeadwordForms) {
  const offsets = findHeadwordOffsets(text, forms);
  return listWords(text)
    .filter(({ start }) => offsets.has(start))
    .map((word) => word.text);
}

test.each([
  ["cell", "Cells divide, and each cell grows.", ["Cells", "cell"]],
  ["port", "We ported the report.", ["ported"]],
  ["router", "Clear the router’s table.", ["router’s"]],
  ["routing table", "A table lists routing tables.", ["routing", "tables"]],
  ["real time", "It is a real-time system.", ["real", "time"]],
  ["C", "C++ grew out of C.", ["C"]],
  ["angle of attack", "Measure the angle", []],
])("%s in “%s” is %j", (headword, text, expected) => {
  expect(listBoldWords(text, { headword })).toEqual(expected);
});

test("an irregular form is found through the entry's inflections", () => {
  const inflections = [{ kind: "plural", form: "indices" }] as const;

  expect(listBoldWords("Sort the indices.", { headword: "index", inflections })).toEqual([
    "indices",
  ]);
});
