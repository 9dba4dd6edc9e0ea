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

test("the tokens of any text join up to that text", () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."aZé1 .'’-+#&带𬭊\n") });
  fc.assert(
    fc.property(anyText, (text) => {
      expect(
        tokenizeText(text)
          .map((token) => token.text)
          .join(""),
      ).toBe(text);
    }),
  );
});
