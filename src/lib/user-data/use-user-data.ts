import { useCallback, useSyncExternalStore } from "react";

import { createRequiredContext } from "@/src/lib/hooks/create-required-context";

import type { RecordCollection, StoredRecord } from "./record-collection";
import { countPendingRecords, subscribeToRecords, type UserData } from "./user-data";

/** The current user's data. Signing in or out replaces the object. */
export const [UserDataContext, useUserData] = createRequiredContext<UserData>("UserDataContext");

/** Returns all records of `collection`, and renders again when any of them changes. */
export function useRecords<Data>(
  collection: RecordCollection<Data>,
): readonly StoredRecord<Data>[] {
  return useSyncExternalStore(collection.subscribe, collection.list);
}

/** Returns the record with `key`, and renders again only when that record changes. */
export function useRecord<Data>(
  collection: RecordCollection<Data>,
  key: string,
): StoredRecord<Data> | undefined {
  return useSyncExternalStore(collection.subscribe, () => collection.get(key));
}

/** The number of records that the server has yet to acknowledge. */
export function usePendingCount(): number {
  const userData = useUserData();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToRecords(userData, listener),
    [userData],
  );
  return useSyncExternalStore(subscribe, () => countPendingRecords(userData));
}
