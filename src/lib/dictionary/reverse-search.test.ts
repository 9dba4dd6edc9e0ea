import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { ALL_FIELDS, listRows } from "@/dev/node/run-query";

import type { Pack } from "./pack";
import { searchPacks } from "./search-packs";

const SYSTEM_COMPOUNDS = Array.from({ length: 400 }, (_, index) => ({
  headword: `system ${index}`,
  glossZh: "某种系统",
  frequency: 30,
}));
const NETWORK_ENTRIES = [
  { headword: "effective bandwidth", glossZh: "有效带宽", frequency: 60 },
  { headword: "bandwidth allocation", glossZh: "带宽分配", frequency: 50 },
  { headword: "bandwidth", glossZh: "频宽；带宽（信道）", frequency: 20 },
  { headword: "BW", glossZh: "带宽", frequency: 10 },
  { headword: "broadband", glossZh: "宽带", frequency: 70 },
  { headword: "IP address", glossZh: "IP 地址" },
  { headword: "TCP", glossZh: "传输控制" },
  { headword: "LAN", glossZh: "局域网", frequency: 33 },
  { headword: "local area network", glossZh: "局域网", frequency: 29 },
  { headword: "packet", glossZh: "数据包" },
  { headword: "packets", glossZh: "数据包", lemma: "packet" },
  { headword: "route", glossZh: "路由", frequency: 40 },
  { headword: "routing", glossZh: "路由", lemma: "route" },
  { headword: "cell", glossZh: "信元", otherSenses: [{ glossZh: "小区" }] },
  { headword: "protocal", glossZh: "协议", isSuspectedMisspelling: true },
];
const GENERAL_ENTRIES = [
  { headword: "bandwidth", glossZh: "带宽", frequency: 20 },
  { headword: "dubnium", glossZh: "𬭊" },
  { headword: "qian", glossZh: "乾" },
  { headword: "dry", glossZh: "干", frequency: 40 },
  { headword: "system", glossZh: "系统" },
  ...SYSTEM_COMPOUNDS,
];

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks([
    { id: "networks", fieldId: "it", entries: NETWORK_ENTRIES },
    { id: "general", fieldId: "general", entries: GENERAL_ENTRIES },
  ]);
});

async function findCandidates(query: string) {
  return listRows(await searchPacks(packs, query, ALL_FIELDS));
}

async function findHeadwords(query: string) {
  return (await findCandidates(query)).map(({ headword }) => headword);
}

test("distinct headwords rank by whole term, prefix and substring, then frequency", async () => {
  expect(await findCandidates("带宽")).toMatchObject([
    { headword: "bandwidth", matchKind: "whole" },
    { headword: "BW", matchKind: "whole" },
    { headword: "bandwidth allocation", matchKind: "prefix" },
    { headword: "effective bandwidth", matchKind: "substring" },
  ]);
});

test("a rare whole term leads hundreds of more frequent substrings", async () => {
  expect((await findHeadwords("系统"))[0]).toBe("system");
});

test("a candidate shows the matching sense and its dictionary", async () => {
  expect(await findCandidates("小区")).toMatchObject([
    { entryId: "networks:cell", shortGloss: "小区", dictionary: { fieldId: "it" } },
  ]);
});

test.each([
  ["帶寬", "bandwidth"],
  ["“带宽”？", "bandwidth"],
  ["𬭊", "dubnium"],
  ["ｉｐ地址", "IP address"],
])("%s is a whole match of %s", async (query, headword) => {
  expect((await findCandidates(query))[0]).toMatchObject({ headword, matchKind: "whole" });
});

test("both the raw query and its Simplified form are searched", async () => {
  expect(await findHeadwords("乾")).toEqual(["dry", "qian"]);
});

test("an inflected form collapses into its lemma", async () => {
  expect(await findHeadwords("数据包")).toEqual(["packet"]);
});

test("a gerund stays beside its lemma", async () => {
  expect(await findHeadwords("路由")).toEqual(["route", "routing"]);
});

test("a suspected misspelling is no candidate", async () => {
  expect(await findHeadwords("协议")).toEqual([]);
});

test("a query that no gloss contains gives the nearest meaning", async () => {
  expect((await findCandidates("分配带宽"))[0]).toMatchObject({
    headword: "bandwidth allocation",
    matchKind: "near",
  });
});

test("a long query lists the terms that it contains, the longest first", async () => {
  expect(await findHeadwords("如何估计每个数据包占用的带宽")).toEqual([
    "packet",
    "bandwidth",
    "BW",
  ]);
});

test("an unmatched mixed query leads with its English word", async () => {
  expect(await findHeadwords("TCP数据包")).toEqual(["TCP", "packet"]);
});

test("a full form precedes an abbreviation of similar frequency", async () => {
  expect(await findHeadwords("局域网")).toEqual(["local area network", "LAN"]);
});
