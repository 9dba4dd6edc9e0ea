import { createHash } from "node:crypto";

import type { PackDatabase, PackStorage, StoredFile } from "@/src/lib/platform/pack-storage";

import { openSqlJsDatabase } from "./sql-js-database";

export class MemoryPackStorage implements PackStorage {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = Infinity;

  async listFiles(): Promise<StoredFile[]> {
    return Array.from(this.files, ([name, bytes]) => ({ name, sizeBytes: bytes.length }));
  }

  async appendBytes(name: string, bytes: Uint8Array): Promise<void> {
    this.files.set(name, Buffer.concat([this.files.get(name) ?? new Uint8Array(), bytes]));
  }

  async computeSha256(name: string): Promise<ArrayBuffer> {
    return new Uint8Array(createHash("sha256").update(this.readFile(name)).digest()).buffer;
  }

  async renameFile(name: string, newName: string): Promise<void> {
    if (this.files.has(newName)) throw new Error(`File "${newName}" exists`);
    this.files.set(newName, this.readFile(name));
    this.files.delete(name);
  }

  async deleteFile(name: string): Promise<void> {
    this.files.delete(name);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async openDatabase(name: string): Promise<PackDatabase> {
    return openSqlJsDatabase(this.readFile(name));
  }

  private readFile(name: string): Uint8Array {
    const bytes = this.files.get(name);
    if (!bytes) throw new Error(`File "${name}" does not exist`);
    return bytes;
  }
}
