import Papa from "papaparse";

import type { Entry } from "@/src/lib/dictionary/entry-types";
import type { Pack } from "@/src/lib/dictionary/pack";
import type { Favourite } from "@/src/lib/user-data/records";

import { findFavouriteEntries } from "./favourite-entries";

// Anki skips a line that starts with "#", and takes the first two columns as front and back.
const HEADER = ["#Word", "Meaning", "UK", "US", "Sentence"];
// Papa Parse's default pattern misses a cell that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Returns CSV with a byte order mark, without which Excel does not read it as UTF-8. */
export async function buildFavouritesCsv(
  packs: readonly Pack[],
  favourites: readonly Favourite[],
): Promise<string> {
  const entries = await findFavouriteEntries(packs, favourites);
  const rows = favourites.map((favourite, index) => buildRow(favourite, entries[index] ?? null));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { escapeFormulae: FORMULA_START });
}

function buildRow({ headword, sentence }: Favourite, entry: Entry | null): string[] {
  const meanings = entry?.senses.map(({ pos, glossZh }) => `${pos} ${glossZh}`.trim()) ?? [];
  const phonetics = [entry?.ipaUk, entry?.ipaUs].map((ipa) => (ipa ? `/${ipa}/` : ""));
  return [headword, meanings.join("；"), ...phonetics, sentence ?? ""];
}
