import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { findEntries } from "@/src/lib/dictionary/find-entries";

import { type CardSenses, selectCardSenses } from "./card-senses";

const DICTIONARIES = [
  { id: "networks", fieldId: "it", entries: [{ headword: "token", glossZh: "令牌" }] },
  { id: "ai", fieldId: "it", entries: [{ headword: "token", glossZh: "词元；标记" }] },
  { id: "logic", fieldId: "mathematics", entries: [{ headword: "token", glossZh: "标记" }] },
  { id: "general", fieldId: "general", entries: [{ headword: "token", glossZh: "代币" }] },
];

async function selectTokenSenses(entryId: string): Promise<CardSenses | undefined> {
  const [first, ...others] = await findEntries(await openFixturePacks(DICTIONARIES), "token");
  return first && selectCardSenses([first, ...others], entryId);
}

test("a card leads with the entry of its book", async () => {
  expect((await selectTokenSenses("ai:token"))?.leadEntry.id).toBe("ai:token");
});

test("a card whose entry is unavailable leads with another entry of its headword", async () => {
  expect((await selectTokenSenses("law:token"))?.leadEntry.id).toBe("networks:token");
});

test("other meanings omit those that repeat the lead entry", async () => {
  expect((await selectTokenSenses("ai:token"))?.otherMeanings).toEqual([
    { fieldId: "it", gloss: "令牌" },
    { fieldId: "general", gloss: "代币" },
  ]);
});
