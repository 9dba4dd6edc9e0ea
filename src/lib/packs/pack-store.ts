import { createStore } from "zustand";

import type { Pack } from "@/src/lib/dictionary/pack";

import type { DownloadFailure } from "./download-pack";

export interface InstalledPack {
  pack: Pack;
  checksum: string;
  sizeBytes: number;
}

export interface PackDownload {
  /** "downloading" includes waiting in the queue. */
  status: "downloading" | "paused" | "failed";
  receivedBytes: number;
  /** Set when `status` is "failed". */
  failure?: DownloadFailure;
}

/** Both maps are keyed by dictionary id. A dictionary is in both while it is being updated. */
export interface PackState {
  installed: ReadonlyMap<string, InstalledPack>;
  /** Increases with every change of `installed`. */
  installedRevision: number;
  downloads: ReadonlyMap<string, PackDownload>;
}

/** The observable state of the packs. Only PackManager changes it. */
export class PackStore {
  readonly state = createStore<PackState>(() => ({
    installed: new Map(),
    installedRevision: 0,
    downloads: new Map(),
  }));

  getInstalledPack(dictionaryId: string): InstalledPack | undefined {
    return this.state.getState().installed.get(dictionaryId);
  }

  getDownload(dictionaryId: string): PackDownload | undefined {
    return this.state.getState().downloads.get(dictionaryId);
  }

  setInstalledPack(dictionaryId: string, value: InstalledPack | null): void {
    this.state.setState(({ installed, installedRevision }) => ({
      installed: replaceEntry(installed, dictionaryId, value),
      installedRevision: installedRevision + 1,
    }));
  }

  setDownload(dictionaryId: string, value: PackDownload | null): void {
    this.state.setState(({ downloads }) => ({
      downloads: replaceEntry(downloads, dictionaryId, value),
    }));
  }

  setStatus(dictionaryId: string, status: PackDownload["status"], failure?: DownloadFailure): void {
    const receivedBytes = this.getDownload(dictionaryId)?.receivedBytes ?? 0;
    this.setDownload(dictionaryId, { status, receivedBytes, failure });
  }

  setProgress(dictionaryId: string, receivedBytes: number): void {
    const download = this.getDownload(dictionaryId);
    if (download) this.setDownload(dictionaryId, { ...download, receivedBytes });
  }
}

function replaceEntry<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | null,
): Map<string, Value> {
  const copy = new Map(map);
  if (value === null) copy.delete(key);
  else copy.set(key, value);
  return copy;
}
