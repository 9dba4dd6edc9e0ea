import { openSqlJsDatabase } from "@/dev/fakes/sql-js-database";
import { FIXTURE_SOURCE } from "@/dev/fixtures/dictionary-fixture";
import { buildPackFiles } from "@/dev/fixtures/fixture-packs";

import { openPack, PACK_FORMAT_VERSION, UnsupportedPackFormatError } from "./pack";

function openLawDatabase() {
  const entries = [{ headword: "tort", glossZh: "侵权" }];
  const [file] = buildPackFiles([
    {
      id: "torts",
      fieldId: "law",
      titleZh: "侵权法",
      titleEn: "Torts",
      contentVersion: 4,
      entries,
    },
  ]);
  return openSqlJsDatabase(file!.bytes);
}

test("a pack describes its dictionary", async () => {
  const pack = await openPack(await openLawDatabase());

  expect(pack.metadata).toEqual({
    formatVersion: PACK_FORMAT_VERSION,
    contentVersion: 4,
    dictionaryId: "torts",
    fieldId: "law",
    titleZh: "侵权法",
    titleEn: "Torts",
    sortIndex: 0,
    entryCount: 1,
    sources: [FIXTURE_SOURCE],
  });
});

test("a pack of an unknown format is refused", async () => {
  const database = await openLawDatabase();
  await database.selectRows(`UPDATE metadata SET json = '{"formatVersion": 99}'`, []);

  await expect(openPack(database)).rejects.toThrow(UnsupportedPackFormatError);
});

test("a file that is no SQLite database is refused", async () => {
  const database = await openSqlJsDatabase(new Uint8Array(4096).fill(1));

  await expect(openPack(database)).rejects.toThrow("not a database");
});
