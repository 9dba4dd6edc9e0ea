import fc from "fast-check";

import { listWords, tokenizeText } from "./tokenizer";

test.each([
  ["the router’s table", ["the", "router’s", "table"]],
  ["low latency—and cost", ["low", "latency", "and", "cost"]],
  ["Use .NET, i.e. the runtime.", ["Use", ".NET", "i.e.", "the", "runtime"]],
  ["C++, C# and Node.js", ["C++", "C#", "and", "Node.js"]],
  ["graph-based TCP/IP", ["graph", "based", "TCP", "IP"]],
  ["丢包会降低TCP吞吐量。", ["TCP"]],
  ["IPv6 has 128 bits", ["IPv6", "has", "bits"]],
  ["‘Schrödinger’ wait...what", ["Schrödinger", "wait", "what"]],
])("%s has the words %j", (text, expected) => {
  expect(listWords(text).map((word) => word.text)).toEqual(expected);
});

test("tokens carry their UTF-16 offsets", () => {
  expect(tokenizeText("𬭊 Db.")).toEqual([
    { text: "𬭊 ", start: 0, end: 3, isWord: false },
    { text: "Db", start: 3, end: 5, isWord: true },
    { text: ".", start: 5, end: 6, isWord: false },
  ]);
});

describe("for any text", () => {
  const anyText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(..."aZéσ1 .'’-+#&带𬭊\n"),
      fc.string({ unit: "binary", maxLength: 1 }),
    ),
  });

  function assertForAnyText(assertText: (text: string) => void) {
    fc.assert(fc.property(anyText, assertText), { seed: 1, numRuns: 300 });
  }

  test("the tokens join up to the text", () => {
    assertForAnyText((text) => {
      const tokenTexts = tokenizeText(text).map((token) => token.text);

      expect(tokenTexts.join("")).toBe(text);
    });
  });

  test("each token's offsets select its text", () => {
    assertForAnyText((text) => {
      for (const token of tokenizeText(text)) {
        expect(text.slice(token.start, token.end)).toBe(token.text);
      }
    });
  });

  test("no word contains white space or Chinese", () => {
    assertForAnyText((text) => {
      for (const word of listWords(text)) {
        expect(word.text).not.toMatch(/[\s\p{Script=Han}]/u);
      }
    });
  });
});
