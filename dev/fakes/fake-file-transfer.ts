import type { FileTransfer, PickedFile } from "@/src/lib/platform/file-transfer";

export function buildPickedFile(bytes: Uint8Array): PickedFile {
  return { sizeBytes: bytes.length, readBytes: async () => bytes, deleteCopy: () => {} };
}

export class FakeFileTransfer implements FileTransfer {
  /** The file that the user picks. Null cancels the picker. */
  selection: PickedFile | null = null;
  readonly sharedFiles: { name: string; text: string }[] = [];

  async pickTextFile(): Promise<PickedFile | null> {
    return this.selection;
  }

  async shareCsvFile(name: string, text: string): Promise<void> {
    this.sharedFiles.push({ name, text });
  }
}
