import { z } from "zod";

import { MemoryStorage } from "@/dev/fakes/memory-storage";

import { StorageReadError } from "./key-value-storage";
import { readStoredValue, writeStoredValue } from "./stored-value";

const storedNote = { key: "note", schema: z.string(), initialValue: "empty" };
const LARGE_NOTE = "带宽".repeat(300_000);

async function createStorageWithNote(note) {
  const storage = new MemoryStorage();
  await writeStoredValue(storage, storedNote, note);
  return storage;
}

test("a value that was never written reads as its initial value", async () => {
  expect(await readStoredValue(new MemoryStorage(), storedNote)).toBe("empty");
});

test("a value in format version 1 is readable", async () => {
  const storage = new MemoryStorage();
  storage.values.set("note", '{"formatVersion":1,"value":"router"}');

  expect(await readStoredValue(storage, storedNote)).toBe("router");
});

test("a large value reads back whole", async () => {
  const storage = await createStorageWithNote(LARGE_NOTE);

  expect(await readStoredValue(storage, storedNote)).toBe(LARGE_NOTE);
});

test("no chunk of a large value exceeds 500 KB", async () => {
  const storage = await createStorageWithNote(LARGE_NOTE);

  const sizes = [...storage.values.values()].map((chunk) => Buffer.byteLength(chunk));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
});

test("no chunk splits a surrogate pair", async () => {
  const storage = await createStorageWithNote("𬭊".repeat(200_000));

  const brokenChunks = [...storage.values.values()].filter((chunk) => !chunk.isWellFormed());
  expect(brokenChunks).toHaveLength(0);
});

test("replacing a large value removes its chunks", async () => {
  const storage = await createStorageWithNote(LARGE_NOTE);

  await writeStoredValue(storage, storedNote, "short");

  expect([...storage.values.keys()]).toEqual(["note"]);
});

test("a write interrupted after its chunks leaves the previous value", async () => {
  const storage = await createStorageWithNote(LARGE_NOTE);
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await expect(writeStoredValue(storage, storedNote, "时延".repeat(300_000))).rejects.toThrow();

  expect(await readStoredValue(storage, storedNote)).toBe(LARGE_NOTE);
});

test.each([
  ["truncated JSON", '{"formatVersion":1,"val'],
  ["an unknown format version", '{"formatVersion":2,"value":"router"}'],
  ["a value that fails its schema", '{"formatVersion":1,"value":7}'],
])("%s is a read error, not an empty value", async (_description, text) => {
  const storage = new MemoryStorage();
  storage.values.set("note", text);

  await expect(readStoredValue(storage, storedNote)).rejects.toThrow(StorageReadError);
});
