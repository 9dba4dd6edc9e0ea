import Papa from "papaparse";

import type { Entry } from "@/src/lib/dictionary/entry-types";
import type { Pack } from "@/src/lib/dictionary/pack";
import type { Favourite } from "@/src/lib/user-data/records";

import { findFavouriteEntries, findHeadwordEntries } from "./favourite-entries";

// Anki skips a line that starts with "#", and takes the first two columns as front and back.
const HEADER = ["#Word", "Meaning", "UK", "US", "Sentence"];
// Papa Parse's default pattern misses a cell that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;
/** The apostrophe with which a spreadsheet or our export keeps "-ase" from being a formula. */
export const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

interface ExportedRow {
  headword: string;
  meaning: string;
}

/** Returns CSV with a byte order mark, without which Excel does not read it as UTF-8. */
export async function buildFavouritesCsv(
  packs: readonly Pack[],
  favourites: readonly Favourite[],
): Promise<string> {
  const entries = await findFavouriteEntries(packs, favourites);
  const rows = favourites.map((favourite, index) => buildRow(favourite, entries[index] ?? null));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_START });
}

/** Returns the rows of `text` if `buildFavouritesCsv` wrote it, and null otherwise. */
export function parseFavouritesCsv(text: string): ExportedRow[] | null {
  const csv = text.trimStart();
  if (!csv.startsWith(HEADER.join())) return null;
  const { data } = Papa.parse<string[]>(csv, { delimiter: "," });
  return data
    .slice(1)
    .map(([cell = "", meaning = ""]) => ({
      headword: cell.trim().replace(FORMULA_ESCAPE, ""),
      meaning,
    }))
    .filter(({ headword }) => headword !== "");
}

/** Returns the entries from which `rows` were exported, as far as `packs` hold them. */
export async function findExportedEntries(
  packs: readonly Pack[],
  rows: readonly ExportedRow[],
): Promise<Entry[]> {
  const hasMeaning = (entry: Entry, { meaning }: ExportedRow) => formatMeaning(entry) === meaning;
  return (await findHeadwordEntries(packs, rows, hasMeaning)).filter((entry) => entry !== null);
}

function buildRow({ headword, sentence }: Favourite, entry: Entry | null): string[] {
  const phonetics = [entry?.ipaUk, entry?.ipaUs].map((ipa) => (ipa ? `/${ipa}/` : ""));
  return [headword, entry ? formatMeaning(entry) : "", ...phonetics, sentence ?? ""];
}

function formatMeaning({ senses }: Entry): string {
  return senses.map(({ pos, glossZh }) => `${pos} ${glossZh}`.trim()).join("；");
}
