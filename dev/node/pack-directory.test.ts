import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { DictionaryFixture } from "@/dev/fixtures/dictionary-fixture";
import { buildPackFiles } from "@/dev/fixtures/fixture-packs";

import { openNewestPacks } from "./pack-directory";
import { runQuery } from "./run-query";

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "gewu-packs-"));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writePacks(dictionaries?: DictionaryFixture[]) {
  buildPackFiles(dictionaries).forEach(({ bytes }, index) => {
    writeFileSync(path.join(directory, `${index}.sqlite`), bytes);
  });
}

test("only the newest pack of a dictionary is opened", async () => {
  writePacks(
    [1, 3, 2].map((contentVersion) => ({ id: "law", fieldId: "law", contentVersion, entries: [] })),
  );

  expect(await openNewestPacks(directory)).toMatchObject([{ metadata: { contentVersion: 3 } }]);
});

test("a directory without packs says how to build them", async () => {
  await expect(openNewestPacks(directory)).rejects.toThrow("npm run dev");
});

test.each([
  ["netw?rk", { queryType: "wildcard", headwords: ["network"] }],
  ["protocal", { queryType: "plain", suggestions: ["protocol", "protocols"] }],
  ["路由器", { queryType: "reverse", headwords: ["router"] }],
])("%s is answered through the native driver", async (query, expected) => {
  writePacks();

  expect(await runQuery(await openNewestPacks(directory), query)).toMatchObject(expected);
});
