import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient } from "@/src/lib/api/api-client";
import type { SecureStore } from "@/src/lib/platform/secure-store";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import { ServerClock } from "@/src/lib/sync/server-clock";
import { loadUserData, SIGNED_OUT_NAMESPACE, type UserData } from "@/src/lib/user-data/user-data";

import { type Account, loadDeviceId, readAccount } from "./credentials";

export interface SessionOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  createUuid: () => string;
  getDeviceTime: () => number;
}

export interface SessionState {
  account: Account | null;
  userData: UserData;
}

/** Who uses the app, and their data. */
export class Session {
  private constructor(readonly store: StoreApi<SessionState>) {}

  static async load(options: SessionOptions): Promise<Session> {
    const { storage, secureStore } = options;
    const deviceId = await loadDeviceId(storage, secureStore, options.createUuid);
    const { getNow } = await ServerClock.load(storage, options.getDeviceTime);
    const account = await readAccount(secureStore);
    const namespace = account ? `users/${account.userId}` : SIGNED_OUT_NAMESPACE;
    const userData = await loadUserData(storage, namespace, { deviceId, getNow });
    return new Session(createStore(() => ({ account, userData })));
  }

  get userData(): UserData {
    return this.store.getState().userData;
  }
}
