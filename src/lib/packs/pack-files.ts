import type { PackStorage, StoredFile } from "@/src/lib/platform/pack-storage";

/**
 * A file's name says all that the app needs to know about it, so no separate record can disagree
 * with the directory: `<dictionary id>.<SHA-256>.part` while downloading, `….sqlite` once verified.
 */
export interface PackFile extends StoredFile {
  dictionaryId: string;
  checksum: string;
  isComplete: boolean;
}

interface PackIdentity {
  id: string;
  checksum: string;
}

export function getPartialFileName({ id, checksum }: PackIdentity): string {
  return `${id}.${checksum}.part`;
}

export function getCompleteFileName({ id, checksum }: PackIdentity): string {
  return `${id}.${checksum}.sqlite`;
}

export async function listPackFiles(storage: PackStorage): Promise<PackFile[]> {
  return (await storage.listFiles()).flatMap((file) => {
    const [, dictionaryId, checksum, extension] =
      /^(.+)\.(\w+)\.(part|sqlite)$/.exec(file.name) ?? [];
    if (dictionaryId === undefined || checksum === undefined) return [];
    return { ...file, dictionaryId, checksum, isComplete: extension === "sqlite" };
  });
}

export async function deletePackFiles(
  storage: PackStorage,
  dictionaryId: string,
  shouldDelete: (file: PackFile) => boolean = () => true,
): Promise<void> {
  for (const file of await listPackFiles(storage)) {
    if (file.dictionaryId === dictionaryId && shouldDelete(file)) {
      await storage.deleteFile(file.name);
    }
  }
}
