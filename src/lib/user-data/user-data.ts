import { type KeyValueStorage, listKeys } from "@/src/lib/storage/key-value-storage";

import { type ChangeListener, RecordCollection } from "./record-collection";
import { COLLECTION_NAMES, type CollectionName, KEY_GETTERS, type RecordTypes } from "./records";

export const SIGNED_OUT_NAMESPACE = "users/signed-out";

export interface DeviceContext {
  /** Stable across launches and accounts, and never shared by two phones. */
  deviceId: string;
  /** Returns epoch milliseconds, corrected to the server's clock where that is known. */
  getNow: () => number;
}

export type Collections = { [Name in CollectionName]: RecordCollection<RecordTypes[Name]> };

/** Everything that belongs to one account, or to the signed-out user. */
export interface UserData extends Collections, DeviceContext {
  /** The prefix of this user's storage keys, including unsynced values such as histories. */
  namespace: string;
}

const SHARD_LAYOUTS: Record<CollectionName, { directory: string; shardCapacity: number }> = {
  plans: { directory: "plans", shardCapacity: 200 },
  cards: { directory: "cards", shardCapacity: 200 },
  studyDays: { directory: "study-days", shardCapacity: 200 },
  // A favourite's sentence makes it several times larger than any other record.
  favourites: { directory: "favourites", shardCapacity: 40 },
  dailyDone: { directory: "daily-done", shardCapacity: 200 },
  preferences: { directory: "preferences", shardCapacity: 200 },
};

export async function loadUserData(
  storage: KeyValueStorage,
  namespace: string,
  { deviceId, getNow }: DeviceContext,
): Promise<UserData> {
  function loadCollection<Name extends CollectionName>(
    name: Name,
  ): Promise<RecordCollection<RecordTypes[Name]>> {
    const keyPrefix = getShardKeyPrefix(namespace, name);
    const { shardCapacity } = SHARD_LAYOUTS[name];
    const getKey = KEY_GETTERS[name];
    return RecordCollection.load({ storage, keyPrefix, shardCapacity, getKey, getNow });
  }

  const [plans, cards, studyDays, favourites, dailyDone, preferences] = await Promise.all([
    loadCollection("plans"),
    loadCollection("cards"),
    loadCollection("studyDays"),
    loadCollection("favourites"),
    loadCollection("dailyDone"),
    loadCollection("preferences"),
  ]);
  const collections = { plans, cards, studyDays, favourites, dailyDone, preferences };
  return { namespace, deviceId, getNow, ...collections };
}

/** Removes the user's records and unsynced values from `storage`. */
export async function eraseUserData(storage: KeyValueStorage, userData: UserData): Promise<void> {
  const keys = await listKeys(storage, `${userData.namespace}/`);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Calls `listener` after a change to any collection. Returns a function that unsubscribes. */
export function subscribeToRecords(
  userData: UserData,
  listener: ChangeListener<unknown>,
): () => void {
  const unsubscribers = COLLECTION_NAMES.map((name) => userData[name].subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function countPendingRecords(userData: UserData): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + userData[name].pendingCount, 0);
}

/** Whether the storage key `key` holds records, and not an unsynced value. */
export function isShardKey(namespace: string, key: string): boolean {
  return COLLECTION_NAMES.some((name) => key.startsWith(getShardKeyPrefix(namespace, name)));
}

function getShardKeyPrefix(namespace: string, name: CollectionName): string {
  return `${namespace}/${SHARD_LAYOUTS[name].directory}/`;
}
