import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { buildTranslation } from "@/dev/fixtures/translations";
import { readStoredValue, writeStoredValue } from "@/src/lib/storage/stored-value";

import { defineStoredHistory, insertRecord, MAX_RECORD_COUNT } from "./history";

function buildRecord(time: number, text = `Text ${time}`) {
  return { ...buildTranslation(text), id: `id-${time}`, createdAt: new Date(time).toISOString() };
}

function buildFullHistory(text?: string) {
  return Array.from({ length: MAX_RECORD_COUNT }, (_, index) =>
    buildRecord(MAX_RECORD_COUNT - index, text),
  );
}

test("the 51st translation evicts the oldest", () => {
  const records = buildFullHistory();

  expect(insertRecord(records, buildRecord(51))).toEqual([
    buildRecord(51),
    ...records.slice(0, -1),
  ]);
});

test("translating a text again replaces its record", () => {
  const records = [buildRecord(2), buildRecord(1, "Same")];

  expect(insertRecord(records, buildRecord(3, "Same"))).toEqual([
    buildRecord(3, "Same"),
    buildRecord(2),
  ]);
});

test("a restored record returns to its position", () => {
  const records = insertRecord([buildRecord(3), buildRecord(1)], buildRecord(2));

  expect(records.map(({ id }) => id)).toEqual(["id-3", "id-2", "id-1"]);
});

test("50 long translations load again from values of at most 500 KB", async () => {
  const storage = new MemoryStorage();
  const storedHistory = defineStoredHistory("users/signed-out");
  const records = buildFullHistory("The router forwards packets. ".repeat(68));

  await writeStoredValue(storage, storedHistory, records);

  const byteCounts = Array.from(storage.values.values(), (value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000);
  expect(await readStoredValue(storage, storedHistory)).toEqual(records);
});
