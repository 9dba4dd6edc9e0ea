import { createStore, type StoreApi } from "zustand/vanilla";

import { logError } from "@/src/lib/log/log";
import { TaskQueue } from "@/src/lib/storage/task-queue";
import { subscribeToRecords, type UserData } from "@/src/lib/user-data/user-data";

import { computeBackoffMs } from "./backoff";
import type { Synchronizer } from "./synchronizer";

/** Edits within this time of the first share one request. */
export const EDIT_DELAY_MS = 400;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the latest attempt failed, or null. */
  error: unknown;
  lastSyncedAt: number | null;
}

interface SyncSchedulerOptions {
  userData: UserData;
  synchronizer: Synchronizer;
  /** Must succeed once before any sync. Its failure is reported and retried like any other. */
  prepareRecords: () => Promise<void>;
}

/** Runs one sync at a time: on request, shortly after an edit, and with backoff after a failure. */
export class SyncScheduler {
  readonly store: StoreApi<SyncStatus>;
  private readonly queue = new TaskQueue();
  private readonly abortController = new AbortController();
  private readonly unsubscribe: () => void;
  private queuedAttempt: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isPrepared = false;

  constructor(private readonly options: SyncSchedulerOptions) {
    const { lastSyncedAt } = options.synchronizer;
    this.store = createStore<SyncStatus>(() => ({ isSyncing: false, error: null, lastSyncedAt }));
    this.unsubscribe = subscribeToRecords(options.userData, (records) => {
      if (records.some((record) => record.isPending)) this.scheduleAttempt(EDIT_DELAY_MS);
    });
  }

  /** Resolves after an attempt that starts after this call. It never rejects: see `store`. */
  requestSync = (): Promise<void> =>
    (this.queuedAttempt ??= this.queue.run(() => this.runAttempt()));

  /** Like `requestSync`, but rejects if the attempt fails. */
  syncOrThrow = async (): Promise<void> => {
    await this.requestSync();
    const { error } = this.store.getState();
    if (error instanceof Error) throw error;
  };

  /** Discards the response in flight. Resolves when the last attempt has stopped writing. */
  stop(): Promise<void> {
    this.abortController.abort();
    this.unsubscribe();
    this.cancelTimer();
    return this.queue.run(() => Promise.resolve());
  }

  private async runAttempt(): Promise<void> {
    const { synchronizer, prepareRecords } = this.options;
    const { signal } = this.abortController;
    this.queuedAttempt = undefined;
    this.cancelTimer();
    this.store.setState({ isSyncing: true });
    try {
      if (!this.isPrepared) await prepareRecords();
      this.isPrepared = true;
      await synchronizer.syncRecords(signal);
      this.failureCount = 0;
      const { lastSyncedAt } = synchronizer;
      this.store.setState({ isSyncing: false, error: null, lastSyncedAt });
    } catch (error) {
      this.store.setState({ isSyncing: false, error });
      if (signal.aborted) return;
      logError("sync", error);
      this.scheduleAttempt(computeBackoffMs(++this.failureCount));
    }
  }

  /** An attempt that is already scheduled stands, so that edits do not cut a backoff short. */
  private scheduleAttempt(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.requestSync(), delayMs);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
