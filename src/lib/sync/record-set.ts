import type { StoredRecord } from "@/src/lib/user-data/record-collection";
import type { CollectionName, RecordTypes } from "@/src/lib/user-data/records";

/** A record as the API carries it. */
export type ApiRecord<Data> = Data & { updatedAt: string };
export type RecordSet = { [Name in CollectionName]: ApiRecord<RecordTypes[Name]>[] };

export function createRecordSet(): RecordSet {
  return { plans: [], cards: [], studyDays: [], favourites: [], dailyDone: [], preferences: [] };
}

export function toApiRecord<Data>(record: StoredRecord<Data>): ApiRecord<Data> {
  return { ...record, isPending: undefined, updatedAt: new Date(record.updatedAt).toJSON() };
}

export function toStoredRecord<Data>(record: ApiRecord<Data>): StoredRecord<Data> {
  return { ...record, isPending: false, updatedAt: Date.parse(record.updatedAt) };
}
