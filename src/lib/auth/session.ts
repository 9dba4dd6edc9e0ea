import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import type { ApiError } from "@/src/lib/api/api-error";
import { logError, runInBackground } from "@/src/lib/log/log";
import type { SecureStore } from "@/src/lib/platform/secure-store";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import { TaskQueue } from "@/src/lib/storage/task-queue";
import { ServerClock } from "@/src/lib/sync/server-clock";
import { SyncScheduler } from "@/src/lib/sync/sync-scheduler";
import { Synchronizer } from "@/src/lib/sync/synchronizer";
import { moveSignedOutData } from "@/src/lib/user-data/move-signed-out-data";
import {
  eraseUserData,
  loadUserData,
  SIGNED_OUT_NAMESPACE,
  type UserData,
} from "@/src/lib/user-data/user-data";

import { attachBearerToken, isAccountDeletedError, revokeToken } from "./bearer-token";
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
      onTokenRefused: (error) => runInBackground("handle 401", this.handleRefusedToken(error)),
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
    const { api, storage } = this.options;
    const { data } = await api.post<ApiSchemas["VerifyResponse"]>("/auth/verify", request);
    const account = { userId: data.user.id, email: data.user.email, token: data.token };
    await this.queue.run(async () => {
      const userData = await this.loadAccountData(account);
      await this.replaceStoredAccount(account);
      // The code is spent, so a failed move does not fail the sign-in. The next sync retries it.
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
    const { api, secureStore } = this.options;
    const state = this.store.getState();
    await this.queue.run(async () => {
      this.store.setState(({ account }) => ({
        account: account && { ...account, isDeletionRequested: true },
      }));
      await saveAccount(secureStore, this.store.getState().account);
    });
    await api.delete("/account").catch((error: unknown) => {
      if (!isAccountDeletedError(error)) throw error;
    });
    await this.finishDeletion(state);
  }

  private async finishDeletion({ userData, syncScheduler }: SessionState): Promise<void> {
    // Outside the queue, because a running attempt may be waiting in it.
    await syncScheduler?.stop();
    await this.queue.run(async () => {
      if (userData !== this.userData) return;
      // The token is removed last: after a crash, its 401 leads here again.
      await eraseUserData(this.options.storage, userData);
      await this.switchToSignedOutUser();
    });
  }

  /** Stops syncing until the next sign-in, unless the 401 confirms this device's deletion. */
  private async handleRefusedToken(error: ApiError): Promise<void> {
    const state = this.store.getState();
    const { account, userData } = state;
    if (!account?.token || !error.wasSentWithToken(account.token)) return;
    const isDeleted = isAccountDeletedError(error);
    if (isDeleted && account.isDeletionRequested) return this.finishDeletion(state);
    await this.queue.run(async () => {
      if (this.store.getState().account?.token !== account.token) return;
      const expiredAccount = { ...account, token: null, isDeleted };
      this.replaceState({ account: expiredAccount, userData, syncScheduler: null });
      await saveAccount(this.options.secureStore, expiredAccount);
    });
  }

  private async switchToSignedOutUser(): Promise<void> {
    const userData = await this.loadAccountData(null);
    await this.replaceStoredAccount(null);
    this.replaceState({ account: null, userData, syncScheduler: null });
  }

  private async replaceStoredAccount(account: Account | null): Promise<void> {
    const { storage, secureStore } = this.options;
    const previous = this.store.getState().account;
    if (previous?.isDeleted && previous.userId !== account?.userId) {
      await eraseUserData(storage, this.userData);
    }
    await saveAccount(secureStore, account);
  }

  private replaceState(state: SessionState): void {
    void this.store.getState().syncScheduler?.stop();
    this.store.setState(state);
  }

  private async loadAccountData(account: Account | null): Promise<UserData> {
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
