import { z } from "zod";

import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { buildCard, buildCards, buildPlan } from "@/dev/fixtures/study-records";
import { listKeys, MAX_VALUE_LENGTH } from "@/src/lib/storage/key-value-storage";
import { readStoredValue, writeStoredValue } from "@/src/lib/storage/stored-value";

import { moveSignedOutData } from "./move-signed-out-data";
import { loadUserData, SIGNED_OUT_NAMESPACE } from "./user-data";

const ACCOUNT_NAMESPACE = "users/ada";
const DEVICE = { deviceId: "device", getNow: () => 1_000 };

async function loadUsers(storage = new MemoryStorage()) {
  const signedOut = await loadUserData(storage, SIGNED_OUT_NAMESPACE, DEVICE);
  return { storage, signedOut, account: await loadUserData(storage, ACCOUNT_NAMESPACE, DEVICE) };
}

function defineHistory(namespace) {
  return { key: `${namespace}/history`, schema: z.string(), initialValue: "" };
}

/** Makes `storage` fail once it has set or deleted `changeCount` keys. */
function crashAfterChanges({ values }, changeCount) {
  let remainingCount = changeCount;
  for (const method of ["set", "delete"]) {
    jest.spyOn(values, method).mockImplementation((...parameters) => {
      if (remainingCount-- === 0) throw new Error("crash");
      return Map.prototype[method].apply(values, parameters);
    });
  }
}

// Three shards are written, and then three are deleted.
test.each([0, 1, 2, 3, 4, 5])(
  "a crash after %i changed keys loses nothing",
  async (changeCount) => {
    const { storage, signedOut, account } = await loadUsers();
    await signedOut.plans.edit(() => [buildPlan()]);
    await signedOut.cards.edit(() => buildCards(300));
    crashAfterChanges(storage, changeCount);
    await expect(moveSignedOutData(storage, account)).rejects.toThrow("crash");

    const restarted = await loadUsers(storage);
    await moveSignedOutData(storage, restarted.account);

    expect(restarted.account.plans.listPendingRecords()).toHaveLength(1);
    expect(restarted.account.cards.listPendingRecords()).toHaveLength(300);
    expect(await listKeys(storage, SIGNED_OUT_NAMESPACE)).toEqual([]);
  },
);

test("a deleted plan and its cards are not moved", async () => {
  const { storage, signedOut, account } = await loadUsers();
  await signedOut.plans.edit(() => [buildPlan({ deleted: true })]);
  await signedOut.cards.edit(() => buildCards(1));

  await moveSignedOutData(storage, account);

  expect([account.plans.list(), account.cards.list()]).toEqual([[], []]);
});

test("an added card, which is older than any edit, is moved", async () => {
  const { storage, signedOut, account } = await loadUsers();
  const addedCard = { ...buildCard("router"), updatedAt: 0, isPending: true };
  await signedOut.plans.edit(() => [buildPlan()]);
  await signedOut.cards.write(() => [addedCard]);

  await moveSignedOutData(storage, account);

  expect(account.cards.list()).toEqual([addedCard]);
});

test.each([1, MAX_VALUE_LENGTH + 1])("a history of length %i is moved", async (length) => {
  const { storage, account } = await loadUsers();
  await writeStoredValue(storage, defineHistory(SIGNED_OUT_NAMESPACE), "a".repeat(length));

  await moveSignedOutData(storage, account);

  expect(await readStoredValue(storage, defineHistory(ACCOUNT_NAMESPACE))).toHaveLength(length);
  expect(await listKeys(storage, SIGNED_OUT_NAMESPACE)).toEqual([]);
});

test("the account's own history is not overwritten", async () => {
  const { storage, account } = await loadUsers();
  await writeStoredValue(storage, defineHistory(SIGNED_OUT_NAMESPACE), "signed out");
  await writeStoredValue(storage, defineHistory(ACCOUNT_NAMESPACE), "own");

  await moveSignedOutData(storage, account);

  expect(await readStoredValue(storage, defineHistory(ACCOUNT_NAMESPACE))).toBe("own");
});
