import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { uniqueBy } from "@/src/lib/dictionary/collections";
import {
  openPack,
  type Pack,
  sortPacks,
  UnsupportedPackFormatError,
} from "@/src/lib/dictionary/pack";

import { openLibsqlDatabase } from "./libsql-database";

export const DEVELOPMENT_PACK_DIRECTORY = ".data/development/packs";

/** Opens the newest pack of each dictionary under `directory`, in catalogue order. */
export async function openNewestPacks(directory: string): Promise<Pack[]> {
  const openedPacks = await Promise.all(listPackPaths(directory).map(openReadablePack));
  const packs = openedPacks.filter((pack) => pack !== null);
  if (packs.length === 0) {
    throw new Error(`No current packs in ${directory}. Run "npm run dev" once to build them.`);
  }
  packs.sort((left, right) => right.metadata.contentVersion - left.metadata.contentVersion);
  const newestPacks = uniqueBy(packs, ({ metadata }) => metadata.dictionaryId);
  const olderPacks = packs.filter((pack) => !newestPacks.includes(pack));
  await Promise.all(olderPacks.map(({ database }) => database.close()));
  return sortPacks(newestPacks, []);
}

async function openReadablePack(packPath: string): Promise<Pack | null> {
  const database = openLibsqlDatabase(packPath);
  try {
    return await openPack(database);
  } catch (error) {
    await database.close();
    // The server keeps superseded packs for a while, and they may have an earlier format.
    if (!(error instanceof UnsupportedPackFormatError)) {
      console.error(`Skipping ${packPath}: ${String(error)}`);
    }
    return null;
  }
}

function listPackPaths(directory: string): string[] {
  const names = existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: "utf8" })
    : [];
  return names.filter((name) => name.endsWith(".sqlite")).map((name) => path.join(directory, name));
}
