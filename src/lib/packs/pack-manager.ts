import type { ApiClient } from "@/src/lib/api/api-client";
import { isApiError } from "@/src/lib/api/api-error";
import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { openPack, type Pack } from "@/src/lib/dictionary/pack";
import { logError, runInBackground } from "@/src/lib/log/log";
import type { PackStorage } from "@/src/lib/platform/pack-storage";
import { TaskQueue } from "@/src/lib/storage/task-queue";

import { type DownloadFailure, downloadPack, PackDownloadError } from "./download-pack";
import {
  deletePackFiles,
  getCompleteFileName,
  getPartialFileName,
  listPackFiles,
  type PackFile,
} from "./pack-files";
import { PackStore } from "./pack-store";

/** Downloads, opens and removes packs, one at a time. */
export class PackManager {
  readonly store = new PackStore();
  private readonly downloadQueue = new TaskQueue();
  /** Installs and removals have their own queue, so that a removal never waits for a download. */
  private readonly installQueue = new TaskQueue();
  private readonly abortControllers = new Map<string, AbortController>();

  private constructor(
    private readonly storage: PackStorage,
    private readonly api: ApiClient,
  ) {}

  /** Opens the installed packs. A download that the previous run left unfinished is failed. */
  static async load(storage: PackStorage, api: ApiClient): Promise<PackManager> {
    const manager = new PackManager(storage, api);
    await Promise.all((await listPackFiles(storage)).map((file) => manager.restoreFile(file)));
    return manager;
  }

  /** Starts, resumes or updates `dictionaries`. It never rejects: failures go to the store. */
  async downloadPacks(dictionaries: readonly Dictionary[]): Promise<void> {
    const idleDictionaries = dictionaries.filter(({ id }) => !this.abortControllers.has(id));
    await Promise.all(idleDictionaries.map((dictionary) => this.enqueueDownload(dictionary)));
  }

  pauseDownloads(dictionaryIds: readonly string[]): void {
    dictionaryIds.forEach((id) => this.stopDownload(id, "paused"));
  }

  /** Deletes the installed packs and the partial downloads of `dictionaryIds`. */
  removePacks(dictionaryIds: readonly string[]): Promise<void> {
    this.pauseDownloads(dictionaryIds);
    return this.installQueue.run(async () => {
      for (const id of dictionaryIds) {
        await this.closePack(id);
        await deletePackFiles(this.storage, id);
        this.store.setDownload(id, null);
      }
    });
  }

  private async restoreFile(file: PackFile): Promise<void> {
    const { dictionaryId, checksum, sizeBytes } = file;
    if (!file.isComplete) {
      this.store.setStatus(dictionaryId, "failed", "interrupted");
      return this.store.setProgress(dictionaryId, sizeBytes);
    }
    try {
      const pack = await this.openPackFile(file.name);
      this.store.setInstalledPack(dictionaryId, { pack, checksum, sizeBytes });
    } catch (error) {
      logError(`open pack ${dictionaryId}`, error);
      this.store.setStatus(dictionaryId, "failed", "corrupt");
    }
  }

  private enqueueDownload(dictionary: Dictionary): Promise<void> {
    const controller = new AbortController();
    this.abortControllers.set(dictionary.id, controller);
    this.store.setStatus(dictionary.id, "downloading");
    // The empty file lets a later launch offer to resume a pack that was still queued.
    const fileName = getPartialFileName(dictionary);
    runInBackground("create pack file", this.storage.appendBytes(fileName, new Uint8Array()));
    return this.downloadQueue.run(() => this.runDownload(dictionary, controller.signal));
  }

  private async runDownload(dictionary: Dictionary, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const onProgress = (byteCount: number) => this.store.setProgress(dictionary.id, byteCount);
    try {
      await downloadPack(dictionary, { api: this.api, storage: this.storage, signal, onProgress });
      await this.installQueue.run(() => this.installPack(dictionary, signal));
    } catch (error) {
      if (!signal.aborted) this.failDownload(dictionary.id, error);
    }
  }

  /**
   * Replaces the installed version with the verified download. If the app ends halfway, the
   * complete partial file remains, and resuming installs it without a request.
   */
  private async installPack(dictionary: Dictionary, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const { id, checksum, packSizeBytes } = dictionary;
    const fileName = getCompleteFileName(dictionary);
    if (this.store.getInstalledPack(id)) await this.verifyUpdate(dictionary);
    await this.closePack(id);
    await deletePackFiles(this.storage, id, (file) => file.isComplete);
    await this.storage.renameFile(getPartialFileName(dictionary), fileName);
    const pack = await this.openPackFile(fileName);
    this.store.setInstalledPack(id, { pack, checksum, sizeBytes: packSizeBytes });
    this.store.setDownload(id, null);
    this.abortControllers.delete(id);
  }

  /** Deletes an update that has the right checksum but does not open, and then rejects. */
  private async verifyUpdate(dictionary: Dictionary): Promise<void> {
    const fileName = getPartialFileName(dictionary);
    try {
      const { database } = await this.openPackFile(fileName);
      await database.close();
    } catch (error) {
      logError(`open update ${dictionary.id}`, error);
      await this.storage.deleteFile(fileName);
      this.store.setProgress(dictionary.id, 0);
      throw new PackDownloadError("corrupt", dictionary);
    }
  }

  private failDownload(dictionaryId: string, error: unknown): void {
    logError(`download pack ${dictionaryId}`, error);
    const failure = classifyFailure(error);
    // After a timeout, each queued pack would otherwise wait for a timeout of its own.
    const ids = isApiError(error, "timeout") ? [...this.abortControllers.keys()] : [dictionaryId];
    ids.forEach((id) => this.stopDownload(id, "failed", failure));
  }

  private stopDownload(id: string, status: "paused" | "failed", failure?: DownloadFailure): void {
    const controller = this.abortControllers.get(id);
    if (!controller) return;
    controller.abort();
    this.abortControllers.delete(id);
    this.store.setStatus(id, status, failure);
  }

  private async openPackFile(fileName: string): Promise<Pack> {
    const database = await this.storage.openDatabase(fileName);
    try {
      return await openPack(database);
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  private async closePack(dictionaryId: string): Promise<void> {
    const installed = this.store.getInstalledPack(dictionaryId);
    if (!installed) return;
    this.store.setInstalledPack(dictionaryId, null);
    await installed.pack.database.close();
  }
}

function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof PackDownloadError) return error.failure;
  const hasErrorStatus = isApiError(error, "server") || isApiError(error, "rejected");
  return hasErrorStatus ? "serverError" : "interrupted";
}
