import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import { logError, runInBackground } from "@/src/lib/log/log";
import type { SecureStore } from "@/src/lib/platform/secure-store";
import { type KeyValueStorage, listKeys } from "@/src/lib/storage/key-value-storage";
import { TaskQueue } from "@/src/lib/storage/task-queue";
import { ServerClock } from "@/src/lib/sync/server-clock";
import { SyncScheduler } from "@/src/lib/sync/sync-scheduler";
import { Synchronizer } from "@/src/lib/sync/synchronizer";
import { moveSignedOutData } from "@/src/lib/user-data/move-signed-out-data";
import { loadUserData, SIGNED_OUT_NAMESPACE, type UserData } from "@/src/lib/user-data/user-data";

import { attachBearerToken, revokeToken } from "./bearer-token";
import { type Account, loadDeviceId, readAccount, saveAccount } from "./credentials";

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
  /** Null without a token. */
  syncScheduler: SyncScheduler | null;
}

/** Who uses the app, their data, and its sync. */
export class Session {
  /** Signing in, signing out and moving data between namespaces never overlap. */
  private readonly queue = new TaskQueue();

  private constructor(
    readonly store: StoreApi<SessionState>,
    private readonly options: SessionOptions,
    private readonly clock: ServerClock,
  ) {
    attachBearerToken(options.api, {
      getToken: () => store.getState().account?.token ?? null,
      onTokenRefused: () => runInBackground("drop token", this.dropToken()),
    });
  }

  static async load(options: SessionOptions): Promise<Session> {
    const { storage, secureStore } = options;
    const deviceId = await loadDeviceId(storage, secureStore, options.createUuid);
    const [account, clock] = await Promise.all([
      readAccount(secureStore),
      ServerClock.load(storage, options.getDeviceTime),
    ]);
    const device = { deviceId, getNow: clock.getNow };
    const userData = await loadUserData(storage, getNamespace(account), device);
    const store = createStore<SessionState>(() => ({ account, userData, syncScheduler: null }));
    const session = new Session(store, options, clock);
    if (account?.token) store.setState({ syncScheduler: await session.loadScheduler(userData) });
    return session;
  }

  get userData(): UserData {
    return this.store.getState().userData;
  }

  async signIn(request: ApiSchemas["VerifyRequest"]): Promise<void> {
    const { api, storage, secureStore } = this.options;
    const { data } = await api.post<ApiSchemas["VerifyResponse"]>("/auth/verify", request);
    const account = { userId: data.user.id, email: data.user.email, token: data.token };
    await this.queue.run(async () => {
      const userData = await this.loadDataOf(account);
      await saveAccount(secureStore, account);
      // The code is spent, so a failed move does not fail the sign-in. Each sync tries it again.
      await moveSignedOutData(storage, userData).catch((error) => logError("move data", error));
      this.replaceState({ account, userData, syncScheduler: await this.loadScheduler(userData) });
    });
  }

  /** Hides the account's data. It stays on the device, with any unsent changes. */
  signOut(): Promise<void> {
    return this.queue.run(async () => {
      const token = this.store.getState().account?.token;
      await this.switchToSignedOutUser();
      if (token) runInBackground("revoke token", revokeToken(this.options.api, token));
    });
  }

  /** Erases the account on the server, and then its data on this device. */
  async deleteAccount(): Promise<void> {
    const { api, storage } = this.options;
    const { userData, syncScheduler } = this.store.getState();
    await this.queue.run(async () => {
      await api.delete("/account");
      await this.switchToSignedOutUser();
    });
    await syncScheduler?.stop();
    const keys = await listKeys(storage, `${userData.namespace}/`);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Stops syncing until the next sign-in. The account's data stays in use. */
  private dropToken(): Promise<void> {
    return this.queue.run(async () => {
      const { account, userData } = this.store.getState();
      if (!account?.token) return;
      const expiredAccount = { ...account, token: null };
      this.replaceState({ account: expiredAccount, userData, syncScheduler: null });
      await saveAccount(this.options.secureStore, expiredAccount);
    });
  }

  private async switchToSignedOutUser(): Promise<void> {
    const userData = await this.loadDataOf(null);
    await saveAccount(this.options.secureStore, null);
    this.replaceState({ account: null, userData, syncScheduler: null });
  }

  private replaceState(state: SessionState): void {
    void this.store.getState().syncScheduler?.stop();
    this.store.setState(state);
  }

  private async loadDataOf(account: Account | null): Promise<UserData> {
    const namespace = getNamespace(account);
    // Two objects over one namespace would overwrite each other's shards.
    if (namespace === this.userData.namespace) return this.userData;
    return loadUserData(this.options.storage, namespace, this.userData);
  }

  private async loadScheduler(userData: UserData): Promise<SyncScheduler> {
    const { api, storage } = this.options;
    const synchronizer = await Synchronizer.load({ api, storage, clock: this.clock, userData });
    const finishInterruptedMove = () =>
      this.queue.run(async () => {
        if (userData === this.userData) await moveSignedOutData(storage, userData);
      });
    return new SyncScheduler({ userData, synchronizer, prepareRecords: finishInterruptedMove });
  }
}

function getNamespace(account: Account | null): string {
  return account ? `users/${account.userId}` : SIGNED_OUT_NAMESPACE;
}
