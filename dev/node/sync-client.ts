import type { ApiClient } from "@/src/lib/api/api-client";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import { ServerClock } from "@/src/lib/sync/server-clock";
import { Synchronizer } from "@/src/lib/sync/synchronizer";
import { loadUserData, type UserData } from "@/src/lib/user-data/user-data";

export interface SyncClient {
  userData: UserData;
  synchronizer: Synchronizer;
}

/** Launches the app's sync code without its scheduler, so that the caller decides when it runs. */
export async function loadSyncClient(
  api: ApiClient,
  storage: KeyValueStorage,
  { deviceId = crypto.randomUUID(), getDeviceTime = Date.now } = {},
): Promise<SyncClient> {
  const clock = await ServerClock.load(storage, getDeviceTime);
  const userData = await loadUserData(storage, "users/account", { deviceId, getNow: clock.getNow });
  return { userData, synchronizer: await Synchronizer.load({ api, storage, clock, userData }) };
}
