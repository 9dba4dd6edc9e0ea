import type { ApiSchemas } from "@/src/lib/api/api-client";
import { createRecordSet, type RecordSet } from "@/src/lib/sync/record-set";
import { COLLECTION_NAMES, type CollectionName, KEY_GETTERS } from "@/src/lib/user-data/records";

interface Row {
  updatedAt: string;
  syncedAt: number;
  /** Adds the record to its collection in `recordSet`. */
  addToRecordSet: (recordSet: RecordSet) => void;
}

/** One account's records. Unlike the real server, it neither validates, clamps nor pages. */
export class FakeCloudRecords {
  private readonly rows = new Map<string, Row>();
  private lastSyncedAt = 0;

  syncRecords({ since, changes }: ApiSchemas["SyncRequest"]): ApiSchemas["SyncResponse"] {
    const earlierChanges = this.listRecords(Number(since));
    const winners = createRecordSet();
    COLLECTION_NAMES.forEach((name) => this.storeRecords(name, changes, winners));
    return {
      winners,
      changes: earlierChanges,
      nextSince: String(this.lastSyncedAt),
      hasMore: false,
      serverTime: new Date().toISOString(),
    };
  }

  listRecords(since = 0): RecordSet {
    const recordSet = createRecordSet();
    for (const row of this.rows.values()) {
      if (row.syncedAt > since) row.addToRecordSet(recordSet);
    }
    return recordSet;
  }

  private storeRecords<Name extends CollectionName>(
    name: Name,
    changes: RecordSet,
    winners: RecordSet,
  ): void {
    for (const record of changes[name]) {
      const key = `${name}/${KEY_GETTERS[name](record)}`;
      let row = this.rows.get(key);
      if (!row || record.updatedAt > row.updatedAt) {
        const addToRecordSet = (recordSet: RecordSet) => recordSet[name].push(record);
        row = { updatedAt: record.updatedAt, syncedAt: ++this.lastSyncedAt, addToRecordSet };
        this.rows.set(key, row);
      }
      row.addToRecordSet(winners);
    }
  }
}
