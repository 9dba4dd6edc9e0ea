import { MAX_SENTENCE_LENGTH } from "@/src/lib/user-data/records";

import { extractSentence } from "./tapped-sentence";

test("a short sentence is kept whole", () => {
  expect(extractSentence({ text: " The router is on. ", offset: 5 }, "router")).toBe(
    "The router is on.",
  );
});

test.each([
  ["routers", "router"],
  ["angle of attack", "angle of attack"],
])("the bare term %s is no sentence", (text, headword) => {
  expect(extractSentence({ text, offset: 0 }, headword)).toBeNull();
});

test("a long sentence is cut at word boundaries around the tapped word", () => {
  const text = `${"before ".repeat(100)}router${" after".repeat(100)}`;
  const sentence = extractSentence({ text, offset: text.indexOf("router") }, "router");

  expect(sentence).toMatch(/^…(before )+router( after)+…$/);
  expect(sentence?.length).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
});
