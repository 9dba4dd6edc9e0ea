import type { PickedFile } from "@/src/lib/platform/file-transfer";

import { MAX_SIZE_BYTES, WordListError } from "./limits";

/** Rejects an oversized `file` before reading it, and one that is not UTF-8. */
export async function readTextFile(file: PickedFile): Promise<string> {
  try {
    if (file.sizeBytes > MAX_SIZE_BYTES) throw new WordListError("tooLarge");
    return decodeUtf8(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new WordListError("notUtf8");
  }
}
