import { z } from "zod";

import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import {
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from "@/src/lib/storage/stored-value";
import { COLLECTION_NAMES, type CollectionName } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { CollectionSync } from "./collection-sync";
import { createRecordSet } from "./record-set";
import type { ServerClock } from "./server-clock";

/** The most records that one request may push. */
export const PAGE_SIZE = 1_000;

export interface SynchronizerOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  clock: ServerClock;
  userData: UserData;
}

const checkpointSchema = z.object({
  /** The server's cursor, which is only ever echoed. */
  since: z.string().nullable(),
  /** Epoch milliseconds at which the device last had every record of the server. */
  lastSyncedAt: z.number().nullable(),
});

type Checkpoint = z.infer<typeof checkpointSchema>;

function defineStoredCheckpoint({ namespace }: UserData): StoredValue<Checkpoint> {
  const initialValue = { since: null, lastSyncedAt: null };
  return { key: `${namespace}/sync-checkpoint`, schema: checkpointSchema, initialValue };
}

/** Exchanges one account's records with the server. It may be interrupted at any step. */
export class Synchronizer {
  private readonly collections: CollectionSync<CollectionName>[];

  private constructor(
    private readonly options: SynchronizerOptions,
    private checkpoint: Checkpoint,
  ) {
    this.collections = COLLECTION_NAMES.map((name) => new CollectionSync(options.userData, name));
  }

  static async load(options: SynchronizerOptions): Promise<Synchronizer> {
    const { storage, userData } = options;
    const checkpoint = await readStoredValue(storage, defineStoredCheckpoint(userData));
    return new Synchronizer(options, checkpoint);
  }

  get lastSyncedAt(): number | null {
    return this.checkpoint.lastSyncedAt;
  }

  /** Pushes and pulls until nothing is left. Calls must not overlap. */
  async syncRecords(signal?: AbortSignal): Promise<void> {
    // Until a response has verified the clock, edits dated in the future cannot be recognized.
    let hasMore = await this.exchangePage(this.options.clock.isVerified() ? PAGE_SIZE : 0, signal);
    while (hasMore || this.collections.some((collection) => collection.hasUnsentRecords())) {
      hasMore = await this.exchangePage(PAGE_SIZE, signal);
    }
  }

  /** Pushes at most `pushLimit` records, and returns whether the server has another page. */
  private async exchangePage(pushLimit: number, signal?: AbortSignal): Promise<boolean> {
    const { api, clock } = this.options;
    const request = await this.buildRequest(pushLimit);
    const { data: response } = await api.post<ApiSchemas["SyncResponse"]>("/sync", request, {
      signal,
    });
    await clock.setServerTime(Date.parse(response.serverTime));
    for (const collection of this.collections) await collection.applyResponse(response);
    // The cursor is saved after the records, so that a crash in between only repeats the page.
    await this.saveCheckpoint({
      since: response.nextSince,
      lastSyncedAt: response.hasMore ? this.lastSyncedAt : clock.getNow(),
    });
    return response.hasMore;
  }

  private async buildRequest(pushLimit: number): Promise<ApiSchemas["SyncRequest"]> {
    const { clock } = this.options;
    const changes = createRecordSet();
    let recordCount = 0;
    for (const collection of this.collections) {
      if (clock.isVerified()) await collection.clampFutureEdits(clock.getNow());
      recordCount += collection.addChanges(changes, pushLimit - recordCount);
    }
    return { since: this.checkpoint.since, changes };
  }

  private async saveCheckpoint(checkpoint: Checkpoint): Promise<void> {
    const { storage, userData } = this.options;
    await writeStoredValue(storage, defineStoredCheckpoint(userData), checkpoint);
    this.checkpoint = checkpoint;
  }
}
