/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Every stored value carries this number. Raising it requires a tested migration. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * The longest stored value in UTF-16 code units. At three UTF-8 bytes a unit it stays under 500 KB,
 * well within the 2 MB that Android can read back.
 */
export const MAX_VALUE_LENGTH = 160_000;

/** Stored data exists but cannot be read. It must never be treated as empty or overwritten. */
export class StorageReadError extends Error {
  override name = "StorageReadError";

  constructor(key: string, cause: unknown) {
    super(`Cannot read storage key "${key}"`, { cause });
  }
}

export function serializeEnvelope(content: object): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, ...content });
}

export function parseEnvelope<Content>(text: string): Content {
  const envelope = JSON.parse(text) as Content & { formatVersion: number };
  if (envelope.formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `formatVersion is ${envelope.formatVersion}, expected ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return envelope;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
