import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";

/** AsyncStorage in memory, with switches that make it fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readError: Error | null = null;
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    if (this.readError) throw this.readError;
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.readError) throw this.readError;
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    if (this.writeError) throw this.writeError;
    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    if (this.writeError) throw this.writeError;
    keys.forEach((key) => this.values.delete(key));
  }
}
