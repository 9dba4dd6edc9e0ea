import { ShardedMap, type ShardedMapOptions } from "@/src/lib/storage/sharded-map";
import { TaskQueue } from "@/src/lib/storage/task-queue";

export type StoredRecord<Data> = Data & {
  /** Epoch milliseconds of the last edit. The later edit wins a merge. */
  updatedAt: number;
  /** Whether the server has yet to acknowledge this version. */
  isPending: boolean;
};

/** The `updatedAt` of a record that must lose to any version that the account already has. */
export const OLDEST_UPDATED_AT = 0;

export type ChangeListener<Data> = (changedRecords: readonly StoredRecord<Data>[]) => void;

export interface RecordCollectionOptions<Data> extends ShardedMapOptions<Data> {
  /** Returns epoch milliseconds, corrected to the server's clock where that is known. */
  getNow: () => number;
}

/** The user's records of one kind: read from memory, written through to the device. */
export class RecordCollection<Data> {
  private readonly writeQueue = new TaskQueue();
  private readonly listeners = new Set<ChangeListener<Data>>();
  /** Built at first use: a signed-out user's records are all pending, and are never listed. */
  private pendingRecords: Map<string, StoredRecord<Data>> | null = null;
  private snapshot: readonly StoredRecord<Data>[] | null = null;

  private constructor(
    private readonly records: ShardedMap<StoredRecord<Data>>,
    readonly getKey: (data: Data) => string,
    private readonly getNow: () => number,
  ) {}

  static async load<Data>(options: RecordCollectionOptions<Data>): Promise<RecordCollection<Data>> {
    const records = await ShardedMap.load<StoredRecord<Data>>(options);
    return new RecordCollection(records, options.getKey, options.getNow);
  }

  get(key: string): StoredRecord<Data> | undefined {
    return this.records.get(key);
  }

  /** Returns all records, tombstones included. The array is the same until the next change. */
  list = (): readonly StoredRecord<Data>[] => (this.snapshot ??= this.records.list());

  /** Returns the records that the server has yet to acknowledge, without scanning the others. */
  listPendingRecords(): StoredRecord<Data>[] {
    return [...this.getPendingRecords().values()];
  }

  get pendingCount(): number {
    return this.getPendingRecords().size;
  }

  subscribe = (listener: ChangeListener<Data>): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Saves the user's edits as pending records. `computeEdits` runs after all earlier writes have
   * finished, so it reads current records.
   */
  edit(computeEdits: () => readonly Data[]): Promise<void> {
    return this.write(() => computeEdits().map((data) => this.stampEdit(data)));
  }

  /** Like `edit`, but the caller sets `updatedAt` and `isPending`. */
  write(computeRecords: () => readonly StoredRecord<Data>[]): Promise<void> {
    return this.writeQueue.run(async () => {
      const changedRecords = computeRecords();
      if (changedRecords.length === 0) return;
      await this.records.write(changedRecords);
      this.snapshot = null;
      this.updatePendingRecords(changedRecords);
      this.listeners.forEach((listener) => listener(changedRecords));
    });
  }

  private getPendingRecords(): Map<string, StoredRecord<Data>> {
    this.pendingRecords ??= new Map(
      this.list()
        .filter((record) => record.isPending)
        .map((record) => [this.getKey(record), record]),
    );
    return this.pendingRecords;
  }

  private updatePendingRecords(changedRecords: readonly StoredRecord<Data>[]): void {
    for (const record of changedRecords) {
      if (record.isPending) this.pendingRecords?.set(this.getKey(record), record);
      else this.pendingRecords?.delete(this.getKey(record));
    }
  }

  /** An edit always outranks the version that it replaces, even when the clock has gone back. */
  private stampEdit(data: Data): StoredRecord<Data> {
    const previousUpdatedAt = this.get(this.getKey(data))?.updatedAt ?? 0;
    return { ...data, updatedAt: Math.max(this.getNow(), previousUpdatedAt + 1), isPending: true };
  }
}
