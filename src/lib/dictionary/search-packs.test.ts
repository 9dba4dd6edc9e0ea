import fc from "fast-check";

import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { ALL_FIELDS, listHeadwords, listRows } from "@/dev/node/run-query";

import type { Pack } from "./pack";
import { listDictionaryMatches, searchPacks } from "./search-packs";
import type { SearchOptions } from "./search-types";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

function searchSample(query: string, options: Partial<SearchOptions> = {}) {
  return searchPacks(packs, query, { ...ALL_FIELDS, ...options });
}

async function findEntryIds(query: string, options: Partial<SearchOptions> = {}) {
  return listRows(await searchSample(query, options)).map(({ entryId }) => entryId);
}

describe("classifying a query", () => {
  test.each([
    ["  ", "empty"],
    ["cell", "exact"],
    ["A*", "exact"],
    ["netw", "plain"],
    ["netw？rk", "wildcard"],
    ["z*", "rejectedWildcard"],
    ["*?*", "rejectedWildcard"],
    ["带*", "reverse"],
    ["what is latency?", "plain"],
  ])("%j is %s", async (query, queryType) => {
    expect(await searchSample(query)).toMatchObject({ queryType });
  });

  test.each(["'", '"', "%", "rou_er", "[a-z]ell", "rou%er", "🙂", "-", "\0", "\ud800", "カナ"])(
    "%j is searched as text",
    async (query) => {
      const result = await searchSample(query);

      expect(listRows(result)).toEqual([]);
      expect(result).toMatchObject({ failedDictionaryIds: [] });
    },
  );

  test("no text makes a pack fail", async () => {
    const anyCharacter = fc.oneof(
      fc.constantFrom(..."ce ?*\\([{^$|带"),
      fc.string({ unit: "binary", maxLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: anyCharacter }), async (query) => {
        expect(await searchSample(query)).not.toHaveProperty("failedDictionaryIds.0");
      }),
      { seed: 1 },
    );
  });
});

describe("matching headwords", () => {
  test.each([
    ["ﬁlter", "filter"],
    ["buﬀer", "buffer"],
    ["Moore’s law", "Moore's law"],
    ["ｒｏｕｔｅｒ", "router"],
    ["band-width", "bandwidth"],
    ["“router”,", "router"],
    [".net", ".NET"],
    ["latency [3–5].", "latency"],
    ["(C#),", "C#"],
  ])("%s is an exact hit on %s", async (query, headword) => {
    expect(listRows(await searchSample(query))[0]).toMatchObject({ headword, matchKind: "exact" });
  });

  test("a straight apostrophe finds a headword with a curly one", async () => {
    const entries = [{ headword: "Moore’s law", glossZh: "摩尔定律" }];
    const curlyPacks = await openFixturePacks([{ id: "computing", fieldId: "it", entries }]);

    const result = await searchPacks(curlyPacks, "Moore's law", ALL_FIELDS);

    expect(listRows(result)).toMatchObject([{ headword: "Moore’s law", matchKind: "exact" }]);
  });

  test.each([
    ["AM", ["networks:AM", "general:am"]],
    ["am", ["general:am", "networks:AM"]],
  ])("%s lists its exact case first", async (query, expected) => {
    expect(await findEntryIds(query)).toEqual(expected);
  });

  test("an inflected headword is followed by its lemma from every pack", async () => {
    expect(await findEntryIds("encoded")).toEqual([
      "general:encoded",
      "general:encode",
      "computing:encode",
    ]);
  });

  test.each([
    ["matrices", "matrix"],
    ["fuselages", "fuselage"],
    ["angles of attack", "angle of attack"],
  ])("%s lists the lemma %s", async (query, headword) => {
    expect(listRows(await searchSample(query))[0]).toMatchObject({ headword, matchKind: "lemma" });
  });

  test("an alias lists its entry", async () => {
    expect(await findEntryIds("bohr")).toEqual(["scientists:Niels Bohr"]);
  });

  test("completions are listed by frequency", async () => {
    const result = await searchSample("rout", { selectedFieldIds: ["it"] });

    expect(listHeadwords(result)).toEqual(["router", "routing", "routing table"]);
  });

  test("a suspected misspelling is listed apart and is no exact hit", async () => {
    expect(await searchSample("protocal")).toMatchObject({
      queryType: "plain",
      groups: [],
      suspectedMisspellings: [{ entryId: "general:protocal" }],
    });
  });

  test("a suspected misspelling completes no prefix", async () => {
    expect(listHeadwords(await searchSample("protoc"))).toEqual(["protocol"]);
  });

  test.each([
    ["graph-based", ["graph", "base"]],
    ["routing tables latency", ["routing table", "latency"]],
  ])("the unmatched %s lists the parts %j", async (query, headwords) => {
    expect(await searchSample(query)).toMatchObject({
      parts: headwords.map((headword) => ({ headword })),
    });
  });
});

describe("grouping by dictionary", () => {
  test("dictionaries follow the user's field order", async () => {
    const entryIds = await findEntryIds("buffer", { fieldOrder: ["biochemistry", "it"] });

    expect(entryIds).toEqual(["biochemistry:buffer", "computing:buffer"]);
  });

  test("a dictionary with an exact match precedes one with only completions", async () => {
    const entryIds = await findEntryIds("route", { fieldOrder: ["it", "general"] });

    expect(entryIds).toEqual(["general:route", "networks:router"]);
  });

  test("a group shows five rows and counts the rest", async () => {
    const result = await searchSample("network", { selectedFieldIds: ["it"] });

    expect(listRows(result)).toHaveLength(5);
    expect(result).toMatchObject({ groups: [{ totalCount: 6 }] });
  });

  test("a lemma that also completes the query counts once", async () => {
    const result = await searchSample("bit", { selectedFieldIds: ["general"] });

    expect(result).toMatchObject({ groups: [{ rows: [{ headword: "bite" }], totalCount: 1 }] });
  });

  test.each(["col", "colou"])("an entry with an alias is one completion of %s", async (query) => {
    const entries = [{ headword: "color", glossZh: "颜色", aliases: ["colour"] }];
    const aliasPacks = await openFixturePacks([{ id: "general", fieldId: "general", entries }]);

    expect(await searchPacks(aliasPacks, query, ALL_FIELDS)).toMatchObject({
      groups: [{ rows: [{ headword: "color" }], totalCount: 1 }],
    });
  });

  test("the longer list of a dictionary has every counted row", async () => {
    expect(await listDictionaryMatches(packs, "network", "networks")).toHaveLength(6);
  });
});

describe("the field filter", () => {
  test("only the selected fields are listed", async () => {
    expect(await findEntryIds("port", { selectedFieldIds: ["aerospace"] })).toEqual([
      "aviation:port",
    ]);
  });

  test.each([
    ["port", ["it", "general"]],
    ["enz", ["biochemistry"]],
    ["enz?me", ["biochemistry"]],
    ["细胞", ["biochemistry"]],
    ["A*", ["it"]],
    ["wing", []],
  ])("%s names the hidden fields %j", async (query, otherFieldIds) => {
    const result = await searchSample(query, { selectedFieldIds: ["aerospace"] });

    expect(result).toMatchObject({ otherFieldIds });
  });
});

test.each([
  ["cell", "biochemistry:cell"],
  ["c?ll", "biochemistry:cell"],
  ["元", "computing:cell"],
])("a corrupt pack is named, and %s still finds %s", async (query, entryId) => {
  const corruptPacks = await openFixturePacks();
  await corruptPacks[0]?.database.selectRows("DROP TABLE entries", []);

  const result = await searchPacks(corruptPacks, query, ALL_FIELDS);

  expect(result).toMatchObject({ failedDictionaryIds: ["networks"] });
  expect(listRows(result)).toContainEqual(expect.objectContaining({ entryId }));
});
