import type { PackDatabase } from "@/src/lib/platform/pack-storage";

import { sortByFieldOrder } from "./field-order";

export const PACK_FORMAT_VERSION = 1;

export interface Source {
  id: string;
  titleZh: string;
  titleEn: string;
  licence: string;
  attribution: string;
  url: string | null;
  isModelWritten: boolean;
}

export interface PackMetadata {
  formatVersion: number;
  contentVersion: number;
  dictionaryId: string;
  fieldId: string;
  titleZh: string;
  titleEn: string;
  sortIndex: number;
  entryCount: number;
  sources: Source[];
}

/** One dictionary's SQLite file. Its entries are numbered by rank: the most frequent is 0. */
export interface Pack {
  metadata: PackMetadata;
  database: PackDatabase;
  /** Lets a search rank matches across packs without reading their entries. */
  frequenciesByRank: Uint8Array;
  /** The entries from this rank on are suspected misspellings. */
  firstSuspectedRank: number;
}

interface StoredMetadata extends PackMetadata {
  firstSuspectedRank: number;
  frequencyRuns: [frequency: number, entryCount: number][];
}

export class UnsupportedPackFormatError extends Error {
  constructor(readonly formatVersion: number) {
    super(`Pack formatVersion is ${formatVersion}; expected ${PACK_FORMAT_VERSION}`);
    this.name = "UnsupportedPackFormatError";
  }
}

/** Rejects if `database` is not a pack of this format. The caller closes `database`. */
export async function openPack(database: PackDatabase): Promise<Pack> {
  const [row] = await database.selectRows<{ json: string }>("SELECT json FROM metadata", []);
  if (!row) {
    throw new Error("Pack has no metadata row");
  }
  // The pack's checksum and format version vouch for the shape of its metadata.
  const { firstSuspectedRank, frequencyRuns, ...metadata } = JSON.parse(row.json) as StoredMetadata;
  if (metadata.formatVersion !== PACK_FORMAT_VERSION) {
    throw new UnsupportedPackFormatError(metadata.formatVersion);
  }

  const frequenciesByRank = new Uint8Array(metadata.entryCount);
  let runStart = 0;
  for (const [frequency, entryCount] of frequencyRuns) {
    frequenciesByRank.fill(frequency, runStart, runStart + entryCount);
    runStart += entryCount;
  }
  return { metadata, database, frequenciesByRank, firstSuspectedRank };
}

export function getFrequency(pack: Pack, rank: number): number {
  return pack.frequenciesByRank[rank] ?? 0;
}

/** Orders packs by `fieldOrder`, then as the catalogue does. */
export function sortPacks(packs: readonly Pack[], fieldOrder: readonly string[]): Pack[] {
  const catalogueOrder = [...packs].sort(
    (left, right) => left.metadata.sortIndex - right.metadata.sortIndex,
  );
  return sortByFieldOrder(catalogueOrder, fieldOrder, ({ metadata }) => metadata.fieldId);
}
