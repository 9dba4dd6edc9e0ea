import { createStore, del, entries, get, set, update } from "idb-keyval";

import { openSqlJsDatabase } from "@/dev/fakes/sql-js-database";
import type { PackStorage } from "@/src/lib/platform/pack-storage";

/** Keeps each pack file in IndexedDB as its list of chunks, so that it survives a reload. */
export function createBrowserPackStorage(): PackStorage {
  const store = createStore("packs", "files");

  async function readChunks(name: string): Promise<Blob[]> {
    const chunks = await get<Blob[]>(name, store);
    if (!chunks) throw new Error(`File "${name}" does not exist`);
    return chunks;
  }

  async function readBytes(name: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await new Blob(await readChunks(name)).arrayBuffer());
  }

  return {
    async listFiles() {
      const files = await entries<string, Blob[]>(store);
      return files.map(([name, chunks]) => ({ name, sizeBytes: new Blob(chunks).size }));
    },
    appendBytes(name, bytes) {
      return update<Blob[]>(name, (chunks = []) => [...chunks, new Blob([bytes])], store);
    },
    async computeSha256(name) {
      return crypto.subtle.digest("SHA-256", await readBytes(name));
    },
    async renameFile(name, newName) {
      await set(newName, [new Blob(await readChunks(name))], store);
      await del(name, store);
    },
    deleteFile(name) {
      return del(name, store);
    },
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async openDatabase(name) {
      return openSqlJsDatabase(await readBytes(name));
    },
  };
}
