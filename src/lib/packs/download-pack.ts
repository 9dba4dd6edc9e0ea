import type { ApiClient } from "@/src/lib/api/api-client";
import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { PACK_FORMAT_VERSION } from "@/src/lib/dictionary/pack";
import type { PackStorage } from "@/src/lib/platform/pack-storage";

import { deletePackFiles, getPartialFileName } from "./pack-files";

/** Each chunk has the request timeout to itself, which 20 KB/s is enough to meet. */
const CHUNK_SIZE_BYTES = 256 * 1024;

const STATUS_WHOLE_FILE = 200;
const STATUS_PARTIAL_CONTENT = 206;
const STATUS_RANGE_NOT_SATISFIABLE = 416;
const EXPECTED_STATUSES = [STATUS_WHOLE_FILE, STATUS_PARTIAL_CONTENT, STATUS_RANGE_NOT_SATISFIABLE];

export type DownloadFailure =
  "interrupted" | "serverError" | "diskFull" | "corrupt" | "unsupportedFormat";

export class PackDownloadError extends Error {
  override name = "PackDownloadError";

  constructor(
    readonly failure: DownloadFailure,
    dictionary: Dictionary,
  ) {
    super(`Download of ${dictionary.id} version ${dictionary.packVersion} failed: ${failure}`);
  }
}

interface DownloadOptions {
  api: ApiClient;
  storage: PackStorage;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Creates the partial file of `dictionary`, deletes those of other versions, returns its size. */
async function preparePartialFile(storage: PackStorage, dictionary: Dictionary): Promise<number> {
  const fileName = getPartialFileName(dictionary);
  await deletePackFiles(
    storage,
    dictionary.id,
    (file) => !file.isComplete && file.name !== fileName,
  );
  await storage.appendBytes(fileName, new Uint8Array());
  return (await storage.listFiles()).find((file) => file.name === fileName)?.sizeBytes ?? 0;
}

/** Completes the partial file of `dictionary` and verifies it. A wrong checksum deletes it. */
export async function downloadPack(
  dictionary: Dictionary,
  options: DownloadOptions,
): Promise<void> {
  if (dictionary.formatVersion !== PACK_FORMAT_VERSION) {
    throw new PackDownloadError("unsupportedFormat", dictionary);
  }
  await downloadMissingBytes(dictionary, options);

  const fileName = getPartialFileName(dictionary);
  if (encodeHex(await options.storage.computeSha256(fileName)) !== dictionary.checksum) {
    await options.storage.deleteFile(fileName);
    options.onProgress(0);
    throw new PackDownloadError("corrupt", dictionary);
  }
}

async function downloadMissingBytes(
  dictionary: Dictionary,
  { api, storage, signal, onProgress }: DownloadOptions,
): Promise<void> {
  const fileName = getPartialFileName(dictionary);
  let receivedBytes = await preparePartialFile(storage, dictionary);

  while (receivedBytes < dictionary.packSizeBytes) {
    if ((await storage.getFreeBytes()) < dictionary.packSizeBytes - receivedBytes) {
      throw new PackDownloadError("diskFull", dictionary);
    }
    const { status, data } = await api.get<ArrayBuffer>(`/packs/${dictionary.id}`, {
      params: { version: dictionary.packVersion },
      headers: {
        Range: `bytes=${receivedBytes}-${receivedBytes + CHUNK_SIZE_BYTES - 1}`,
        "If-Range": `"${dictionary.checksum}"`,
      },
      responseType: "arraybuffer",
      validateStatus: (code) => EXPECTED_STATUSES.includes(code),
      signal,
    });
    if (status === STATUS_RANGE_NOT_SATISFIABLE || data.byteLength === 0) return;
    if (status === STATUS_WHOLE_FILE) {
      await storage.deleteFile(fileName);
      return storage.appendBytes(fileName, new Uint8Array(data));
    }
    await storage.appendBytes(fileName, new Uint8Array(data));
    receivedBytes += data.byteLength;
    onProgress(receivedBytes);
  }
}

function encodeHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
