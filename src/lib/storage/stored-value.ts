import type { ZodType } from "zod";

import {
  type KeyValueStorage,
  listKeys,
  MAX_VALUE_LENGTH,
  parseEnvelope,
  serializeEnvelope,
  StorageReadError,
} from "./key-value-storage";

/** Describes one JSON value on the device. */
export interface StoredValue<Value> {
  key: string;
  schema: ZodType<Value>;
  /** The value before the first write. */
  initialValue: Value;
}

/** A value over MAX_VALUE_LENGTH is stored in chunks, and its own key lists them. */
type Envelope = { value: unknown } | { chunkKeys: string[] };

export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  { key, schema, initialValue }: StoredValue<Value>,
): Promise<Value> {
  try {
    const text = await storage.getItem(key);
    if (text === null) return initialValue;
    const envelope = parseEnvelope<Envelope>(text);
    if ("value" in envelope) return schema.parse(envelope.value);
    const chunks = await storage.multiGet(envelope.chunkKeys);
    return schema.parse(JSON.parse(chunks.map(([, chunk]) => chunk).join("")));
  } catch (error) {
    throw new StorageReadError(key, error);
  }
}

/** Replaces the value. An interrupted write leaves the previous value readable. */
export async function writeStoredValue<Value>(
  storage: KeyValueStorage,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  const chunkPrefix = `${key}#`;
  const previousChunkKeys = await listKeys(storage, chunkPrefix);
  const text = serializeEnvelope({ value });
  if (text.length <= MAX_VALUE_LENGTH) {
    await storage.setItem(key, text);
  } else {
    const usedIndexes = previousChunkKeys.map((used) => Number(used.slice(chunkPrefix.length)));
    const firstIndex = Math.max(-1, ...usedIndexes) + 1;
    const chunks = splitIntoChunks(JSON.stringify(value)).map((chunk, index): [string, string] => [
      `${chunkPrefix}${firstIndex + index}`,
      chunk,
    ]);
    await storage.multiSet(chunks);
    await storage.setItem(key, serializeEnvelope({ chunkKeys: chunks.map(([name]) => name) }));
  }
  if (previousChunkKeys.length > 0) await storage.multiRemove(previousChunkKeys);
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_VALUE_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
