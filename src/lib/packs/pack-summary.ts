import type { Dictionary } from "@/src/lib/catalogue/catalogue";

import type { DownloadFailure } from "./download-pack";
import type { PackState } from "./pack-store";

/** A group of packs has the first of these statuses that any of its packs has. */
const STATUSES_BY_PRIORITY = [
  "downloading",
  "failed",
  "paused",
  "outdated",
  "missing",
  "installed",
] as const;

type PackStatus = (typeof STATUSES_BY_PRIORITY)[number];

/** The state of one dictionary's pack, or of all packs of a field. */
export interface PackSummary {
  status: PackStatus;
  failure: DownloadFailure | undefined;
  /** Includes outdated packs, which remain searchable. */
  installedCount: number;
  downloadingCount: number;
  /** The size of the packs that `selectNextDownloads` returns. */
  nextDownloadBytes: number;
  /** Both include finished packs, so that progress does not fall back after each one. */
  savedBytes: number;
  requestedBytes: number;
}

/** A pack on the device that the catalogue no longer lists. */
export interface WithdrawnPack {
  id: string;
  titleZh: string;
  titleEn: string;
  sizeBytes: number;
}

export function summarizePacks(dictionaries: readonly Dictionary[], state: PackState): PackSummary {
  const downloads = dictionaries.flatMap(({ id }) => state.downloads.get(id) ?? []);
  const finishedBytes = sumPackSizes(filterByStatus(dictionaries, state, "installed"));
  return {
    status: getGroupStatus(dictionaries, state),
    failure: downloads.find(({ status }) => status === "failed")?.failure,
    installedCount: dictionaries.filter(({ id }) => state.installed.has(id)).length,
    downloadingCount: filterByStatus(dictionaries, state, "downloading").length,
    nextDownloadBytes: sumPackSizes(selectNextDownloads(dictionaries, state)),
    savedBytes: downloads.reduce((sum, { receivedBytes }) => sum + receivedBytes, finishedBytes),
    requestedBytes: finishedBytes + sumPackSizes(filterStartedPacks(dictionaries, state)),
  };
}

export function getSavedFraction({ savedBytes, requestedBytes }: PackSummary): number {
  if (requestedBytes === 0) return 0;
  // The partial file of an earlier version can be larger than the published pack.
  return Math.min(savedBytes / requestedBytes, 1);
}

/** Resuming and updating leave out the packs that the user never requested. */
export function selectNextDownloads(
  dictionaries: readonly Dictionary[],
  state: PackState,
): Dictionary[] {
  const status = getGroupStatus(dictionaries, state);
  return status === "outdated" || status === "missing"
    ? filterByStatus(dictionaries, state, status)
    : filterStartedPacks(dictionaries, state);
}

export function listWithdrawnPacks(
  published: readonly Dictionary[],
  { installed, downloads }: PackState,
): WithdrawnPack[] {
  const ids = new Set([...installed.keys(), ...downloads.keys()]);
  published.forEach(({ id }) => ids.delete(id));
  return Array.from(ids, (id) => {
    // An incomplete or corrupt file has no readable metadata.
    const { titleZh = id, titleEn = id } = installed.get(id)?.pack.metadata ?? {};
    const sizeBytes = (installed.get(id)?.sizeBytes ?? 0) + (downloads.get(id)?.receivedBytes ?? 0);
    return { id, titleZh, titleEn, sizeBytes };
  });
}

export function sumPackSizes(dictionaries: readonly Dictionary[]): number {
  return dictionaries.reduce((sum, { packSizeBytes }) => sum + packSizeBytes, 0);
}

function getGroupStatus(dictionaries: readonly Dictionary[], state: PackState): PackStatus {
  const statuses = dictionaries.map((dictionary) => getPackStatus(dictionary, state));
  return STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? "missing";
}

function getPackStatus({ id, checksum }: Dictionary, state: PackState): PackStatus {
  const download = state.downloads.get(id);
  if (download) return download.status;
  const installed = state.installed.get(id);
  if (!installed) return "missing";
  return installed.checksum === checksum ? "installed" : "outdated";
}

function filterByStatus(
  dictionaries: readonly Dictionary[],
  state: PackState,
  status: PackStatus,
): Dictionary[] {
  return dictionaries.filter((dictionary) => getPackStatus(dictionary, state) === status);
}

function filterStartedPacks(dictionaries: readonly Dictionary[], state: PackState): Dictionary[] {
  return dictionaries.filter(({ id }) => state.downloads.has(id));
}
