import { openFixturePacks } from "@/dev/fixtures/fixture-packs";

import type { Pack } from "./pack";
import { resolveTap } from "./resolve-tap";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

function tapWord(word: string, text = word) {
  return resolveTap(packs, text, text.indexOf(word) + 1);
}

test.each([
  ["packets", "packet"],
  ["matrices", "matrix"],
  ["indices", "index"],
  ["fuselages", "fuselage"],
  ["router’s", "router"],
])("a tap on %s opens %s and names the tapped form", async (word, headword) => {
  expect(await tapWord(word, `the ${word} table`)).toMatchObject({
    headword,
    token: { text: word },
  });
});

test.each([
  ["routing", "route"],
  ["bit", "bite"],
])("%s has a sense of its own, so it opens with a link to %s", async (headword, lemma) => {
  expect(await tapWord(headword)).toMatchObject({ headword, lemma });
});

test.each([
  ["latency", "low latency—and cost", "latency"],
  [".NET", "Use .NET, i.e. the runtime.", ".NET"],
  ["i.e.", "Use .NET, i.e. the runtime.", "i.e."],
  ["runtime", "Use .NET, i.e. the runtime.", "runtime"],
  ["Use", "Use .NET, i.e. the runtime.", "use"],
  ["watt", "one watt", "watt"],
  ["Bohr", "after Bohr", "Niels Bohr"],
])("a tap on %s in “%s” opens %s", async (word, text, headword) => {
  expect(await tapWord(word, text)).toMatchObject({ headword });
});

test.each([
  ["attack", "a high angle of attack stalls the wing", "angle of attack"],
  ["attack", "at high angles of attack", "angle of attack"],
  ["routing", "Both routing tables grow.", "routing table"],
  ["IP", "over TCP/IP links", "TCP/IP"],
  ["cell", "the cell—membrane and all", null],
  ["cell", "the cell, membrane and all", null],
  ["net", "the net work done", null],
])("a tap on %s in “%s” offers the phrase %s", async (word, text, phrase) => {
  expect(await tapWord(word, text)).toMatchObject({ phrase });
});

test("the longest phrase is offered", async () => {
  const entries = [
    { headword: "neural network", glossZh: "神经网络" },
    { headword: "deep neural network", glossZh: "深度神经网络" },
  ];
  const aiPacks = await openFixturePacks([{ id: "ai", fieldId: "it", entries }]);
  const text = "a deep neural network";

  const resolution = await resolveTap(aiPacks, text, text.indexOf("network"));

  expect(resolution?.phrase).toBe("deep neural network");
});

test("an unknown word opens as it is written", async () => {
  expect(await tapWord("Zigbee")).toMatchObject({ headword: "Zigbee", lemma: null });
});

test("a tap between words resolves to nothing", async () => {
  expect(await resolveTap(packs, "low cost", "low".length)).toBeNull();
});
