import { z } from "zod";

import { uniqueBy } from "@/src/lib/dictionary/collections";
import type { StoredValue } from "@/src/lib/storage/stored-value";

import type { Translation } from "../translation";

export interface TranslationRecord extends Translation {
  id: string;
  /** An ISO 8601 time in UTC. */
  createdAt: string;
}

export const MAX_RECORD_COUNT = 50;

/** The translations of the user with `namespace`, newest first. */
export function defineStoredHistory(namespace: string): StoredValue<TranslationRecord[]> {
  return {
    key: `${namespace}/translation-history`,
    // Records are not validated: they are the server's typed replies, with up to 20,000 tokens.
    schema: z.array(z.custom<TranslationRecord>()),
    initialValue: [],
  };
}

/** Inserts `record` in date order. Only the newest translation of each text is kept. */
export function insertRecord(
  records: TranslationRecord[],
  record: TranslationRecord,
): TranslationRecord[] {
  const sorted = [record, ...records].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return uniqueBy(sorted, ({ sourceEn }) => sourceEn).slice(0, MAX_RECORD_COUNT);
}
