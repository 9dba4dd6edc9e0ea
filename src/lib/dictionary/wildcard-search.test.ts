import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { ALL_FIELDS, listHeadwords, listRows } from "@/dev/node/run-query";

import type { Pack } from "./pack";
import { searchPacks } from "./search-packs";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

test.each([
  ["netw?rk", ["network"]],
  ["netw？rk", ["network"]],
  ["net＊rk", ["network"]],
  ["NET*work", ["network"]],
  ["*width", ["bandwidth"]],
  ["*zy*", ["enzyme"]],
  ["* table", ["routing table"]],
  ["tcp/??", ["TCP/IP"]],
])("%s matches %j", async (query, expected) => {
  expect(listHeadwords(await searchPacks(packs, query, ALL_FIELDS))).toEqual(expected);
});

test.each([
  ["? is exactly one letter", "netw?ork"],
  ["a pattern is anchored", "etw?r"],
  ["? is no space", "routing?table"],
  ["* spans no space", "rout*table"],
  ["? is no symbol", "tcp?ip"],
  ["a bracket is literal", "*[c]p/ip"],
])("%s, so %s matches nothing", async (_, query) => {
  expect(await searchPacks(packs, query, ALL_FIELDS)).toMatchObject({
    queryType: "wildcard",
    groups: [],
  });
});

describe("the cap of 200", () => {
  function buildDictionary(id: string, entryCount: number, frequency = 0) {
    const entries = Array.from({ length: entryCount }, (_, index) => {
      const letters = String(index).replace(/\d/g, (digit) => "abcdefghij".charAt(Number(digit)));
      return { headword: `${id}${letters}tion`, glossZh: "词", frequency };
    });
    return { id, fieldId: "it", entries };
  }

  async function searchSuffix(...dictionaries: ReturnType<typeof buildDictionary>[]) {
    return searchPacks(await openFixturePacks(dictionaries), "*tion", ALL_FIELDS);
  }

  test("packs share the rows evenly when their matches are equally frequent", async () => {
    const result = await searchSuffix(
      buildDictionary("a", 150),
      buildDictionary("b", 100),
      buildDictionary("c", 100),
    );

    expect(listRows(result)).toHaveLength(200);
    expect(result).toMatchObject({
      isCapped: true,
      groups: [{ totalCount: 67 }, { totalCount: 67 }, { totalCount: 66 }],
    });
  });

  test("frequent matches of a later pack displace all but one rare match", async () => {
    const result = await searchSuffix(
      buildDictionary("rare", 50, 10),
      buildDictionary("common", 250, 40),
    );

    expect(result).toMatchObject({ groups: [{ totalCount: 1 }, { totalCount: 199 }] });
  });

  test("exactly 200 matches are not capped", async () => {
    expect(await searchSuffix(buildDictionary("a", 200))).toMatchObject({ isCapped: false });
  });
});
