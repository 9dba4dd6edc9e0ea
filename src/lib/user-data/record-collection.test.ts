import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { StorageReadError } from "@/src/lib/storage/key-value-storage";

import { RecordCollection } from "./record-collection";

function loadCounters({ storage = new MemoryStorage(), now = 1_000 } = {}) {
  return RecordCollection.load({
    storage,
    keyPrefix: "counters/",
    shardCapacity: 2,
    getKey: (counter) => counter.name,
    getNow: () => now,
  });
}

function buildCounters(...names) {
  return names.map((name) => ({ name, count: 0 }));
}

test("an edit is pending and carries the current time", async () => {
  const counters = await loadCounters({ now: 5_000 });

  await counters.edit(() => buildCounters("a"));

  expect(counters.get("a")).toEqual({ name: "a", count: 0, updatedAt: 5_000, isPending: true });
});

test("an edit outranks the previous version after the clock has gone back", async () => {
  const storage = new MemoryStorage();
  await (await loadCounters({ storage, now: 5_000 })).edit(() => buildCounters("a"));
  const counters = await loadCounters({ storage, now: 1_000 });

  await counters.edit(() => buildCounters("a"));

  expect(counters.get("a").updatedAt).toBe(5_001);
});

test("records in several shards load again in insertion order", async () => {
  const storage = new MemoryStorage();
  await (await loadCounters({ storage })).edit(() => buildCounters("e", "d", "c", "b", "a"));

  const counters = await loadCounters({ storage });

  expect(counters.list().map((counter) => counter.name)).toEqual(["e", "d", "c", "b", "a"]);
});

test("an edit writes only the shard of its record", async () => {
  const storage = new MemoryStorage();
  const counters = await loadCounters({ storage });
  await counters.edit(() => buildCounters("a", "b", "c", "d", "e"));
  const multiSet = jest.spyOn(storage, "multiSet");

  await counters.edit(() => [{ name: "c", count: 1 }]);

  expect(multiSet.mock.calls).toEqual([[[["counters/1", expect.any(String)]]]]);
});

test("a key that occurs twice in one edit is stored once", async () => {
  const counters = await loadCounters();

  await counters.edit(() => buildCounters("a", "a"));

  expect(counters.list()).toHaveLength(1);
});

test("overlapping edits each see the result of the previous one", async () => {
  const counters = await loadCounters();
  const computeIncrement = () => [{ name: "a", count: (counters.get("a")?.count ?? 0) + 1 }];

  await Promise.all([counters.edit(computeIncrement), counters.edit(computeIncrement)]);

  expect(counters.get("a").count).toBe(2);
});

test("a failed write leaves the records unchanged", async () => {
  const storage = new MemoryStorage();
  const counters = await loadCounters({ storage });
  storage.writeError = new Error("disk full");

  await expect(counters.edit(() => buildCounters("a"))).rejects.toThrow("disk full");

  expect(counters.list()).toEqual([]);
});

test("a write succeeds after an earlier one has failed", async () => {
  const storage = new MemoryStorage();
  const counters = await loadCounters({ storage });
  jest.spyOn(storage, "multiSet").mockRejectedValueOnce(new Error("disk full"));
  await expect(counters.edit(() => buildCounters("a"))).rejects.toThrow();

  await counters.edit(() => buildCounters("a"));

  expect(counters.list()).toHaveLength(1);
});

test("a write that failed after storing one of its shards leaves no duplicate record", async () => {
  const storage = new MemoryStorage();
  const counters = await loadCounters({ storage });
  jest.spyOn(storage, "multiSet").mockImplementationOnce(async ([, secondShard]) => {
    storage.values.set(...secondShard);
    throw new Error("disk full");
  });
  await expect(counters.edit(() => buildCounters("a", "b", "c"))).rejects.toThrow();

  await counters.edit(() => [{ name: "c", count: 1 }]);

  expect((await loadCounters({ storage })).list()).toMatchObject([{ name: "c", count: 1 }]);
});

test("a read error fails the load instead of giving an empty collection", async () => {
  const storage = new MemoryStorage();
  storage.readError = new Error("database is locked");

  await expect(loadCounters({ storage })).rejects.toThrow(StorageReadError);
});

test("a listener receives the changed records only", async () => {
  const counters = await loadCounters();
  await counters.edit(() => buildCounters("a", "b"));
  const listener = jest.fn();
  counters.subscribe(listener);

  await counters.edit(() => buildCounters("b"));

  expect(listener).toHaveBeenCalledWith([expect.objectContaining({ name: "b" })]);
});
