import type { RecordCollection, StoredRecord } from "@/src/lib/user-data/record-collection";
import type { CollectionName, RecordTypes } from "@/src/lib/user-data/records";
import type { Collections } from "@/src/lib/user-data/user-data";

import { shouldAcceptRemote } from "./merge-rule";
import { type RecordSet, toApiRecord, toStoredRecord } from "./record-set";
import { CLOCK_TOLERANCE_MS } from "./server-clock";

/** One collection's part in each sync request and response. */
export class CollectionSync<Name extends CollectionName> {
  private readonly collection: RecordCollection<RecordTypes[Name]>;
  // Records are immutable, so object identity tells one version from another.
  private sentVersions = new Set<StoredRecord<RecordTypes[Name]>>();
  /** Versions that the server found invalid. They stay pending, and are sent once a launch. */
  private readonly rejectedVersions = new WeakSet<object>();

  constructor(
    collections: Collections,
    private readonly name: Name,
  ) {
    this.collection = collections[name];
  }

  hasUnsentRecords(): boolean {
    return this.collection
      .listPendingRecords()
      .some((record) => !this.rejectedVersions.has(record));
  }

  /**
   * Dates edits from the future at `now`. The server would clamp them too, but again at each retry
   * of a request whose response was lost, so that they would overtake other devices' later edits.
   */
  clampFutureEdits(now: number): Promise<void> {
    return this.collection.write(() =>
      this.listUnsentRecords()
        .filter((record) => record.updatedAt > now + CLOCK_TOLERANCE_MS)
        .map((record) => ({ ...record, updatedAt: now })),
    );
  }

  /** Adds at most `limit` pending records to `changes`, and returns their count. */
  addChanges(changes: RecordSet, limit: number): number {
    this.sentVersions = new Set(this.listUnsentRecords().slice(0, limit));
    this.sentVersions.forEach((record) => changes[this.name].push(toApiRecord(record)));
    return this.sentVersions.size;
  }

  /** Stores the response to the request that `addChanges` last filled. */
  async applyResponse(response: { winners: RecordSet; changes: RecordSet }): Promise<void> {
    const { collection, name, sentVersions } = this;
    const acknowledgedKeys = new Set(response.winners[name].map(collection.getKey));
    const remoteRecords = [...response.changes[name], ...response.winners[name]];

    await collection.write(() =>
      remoteRecords.map(toStoredRecord<RecordTypes[Name]>).filter((remote) => {
        const key = collection.getKey(remote);
        const local = collection.get(key);
        const isAcknowledged =
          local !== undefined && sentVersions.has(local) && acknowledgedKeys.has(key);
        return shouldAcceptRemote(local, remote, isAcknowledged);
      }),
    );
    for (const record of sentVersions) {
      if (!acknowledgedKeys.has(collection.getKey(record))) this.rejectedVersions.add(record);
    }
  }

  private listUnsentRecords(): StoredRecord<RecordTypes[Name]>[] {
    return this.collection
      .listPendingRecords()
      .filter((record) => !this.rejectedVersions.has(record));
  }
}
