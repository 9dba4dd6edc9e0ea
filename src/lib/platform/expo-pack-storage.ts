import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { openExpoPackDatabase } from "./expo-pack-database";
import type { PackStorage } from "./pack-storage";

export function createExpoPackStorage(): PackStorage {
  // The system may purge the cache directory, so packs are documents.
  // plugins/with-backup-rules.ts excludes this directory from backups by its name.
  const directory = new Directory(Paths.document, "packs");

  return {
    async listFiles() {
      const files = directory.exists ? directory.list() : [];
      return files.map((file) => ({ name: file.name, sizeBytes: file.size ?? 0 }));
    },
    async appendBytes(name, bytes) {
      const file = new File(directory, name);
      if (!file.exists) file.create({ intermediates: true });
      if (bytes.length > 0) file.write(bytes, { append: true });
    },
    async computeSha256(name) {
      return digest(CryptoDigestAlgorithm.SHA256, await new File(directory, name).bytes());
    },
    async renameFile(name, newName) {
      new File(directory, name).rename(newName);
    },
    async deleteFile(name) {
      new File(directory, name).delete();
    },
    async getFreeBytes() {
      return Paths.availableDiskSpace;
    },
    async openDatabase(name) {
      // expo-sqlite has no read-only mode and would create an empty database.
      if (!new File(directory, name).exists) throw new Error(`Pack file "${name}" does not exist`);
      return openExpoPackDatabase(directory.uri, name);
    },
  };
}
