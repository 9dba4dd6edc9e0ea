import { z } from "zod";

import { type KeyValueStorage, listKeys } from "@/src/lib/storage/key-value-storage";
import {
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from "@/src/lib/storage/stored-value";

import type { RecordCollection } from "./record-collection";
import { isShardKey, loadUserData, SIGNED_OUT_NAMESPACE, type UserData } from "./user-data";

/**
 * Moves the signed-out user's data into `target`. Nothing is removed before it has been copied, and
 * copying twice changes nothing, so after a crash at any step it only has to run again.
 */
export async function moveSignedOutData(storage: KeyValueStorage, target: UserData): Promise<void> {
  const keys = await listKeys(storage, `${SIGNED_OUT_NAMESPACE}/`);
  const shardKeys = keys.filter((key) => isShardKey(SIGNED_OUT_NAMESPACE, key));
  if (shardKeys.length > 0) {
    await copyRecords(await loadUserData(storage, SIGNED_OUT_NAMESPACE, target), target);
    await storage.multiRemove(shardKeys);
  }
  // A key with "#" is a chunk of another value.
  for (const key of keys.filter((key) => !shardKeys.includes(key) && !key.includes("#"))) {
    await moveValue(storage, key, key.replace(SIGNED_OUT_NAMESPACE, target.namespace));
  }
}

/** Tombstones stay behind: they would delete the account's own records with the same key. */
async function copyRecords(source: UserData, target: UserData): Promise<void> {
  const hasPlan = ({ planId }: { planId: string }) => target.plans.get(planId) !== undefined;
  await copyNewerRecords(source.plans, target.plans, (plan) => !plan.deleted);
  await copyNewerRecords(source.cards, target.cards, hasPlan);
  await copyNewerRecords(source.studyDays, target.studyDays, hasPlan);
  await copyNewerRecords(source.favourites, target.favourites, (favourite) => !favourite.deleted);
  await copyNewerRecords(source.dailyDone, target.dailyDone);
  await copyNewerRecords(source.preferences, target.preferences);
}

function copyNewerRecords<Data>(
  source: RecordCollection<Data>,
  target: RecordCollection<Data>,
  isIncluded: (data: Data) => boolean = () => true,
): Promise<void> {
  return target.write(() =>
    source
      .list()
      .filter(isIncluded)
      .filter((record) => {
        const existing = target.get(target.getKey(record));
        return existing === undefined || record.updatedAt > existing.updatedAt;
      })
      .map((record) => ({ ...record, isPending: true })),
  );
}

/** Moves an unsynced value, such as a history. If the account has its own, both stay as they are. */
async function moveValue(
  storage: KeyValueStorage,
  sourceKey: string,
  targetKey: string,
): Promise<void> {
  if ((await storage.getItem(targetKey)) !== null) return;
  const value = await readStoredValue(storage, defineValue(sourceKey));
  await writeStoredValue(storage, defineValue(targetKey), value);
  await storage.multiRemove([sourceKey, ...(await listKeys(storage, `${sourceKey}#`))]);
}

function defineValue(key: string): StoredValue<unknown> {
  return { key, schema: z.unknown(), initialValue: null };
}
