import { parseFavouritesCsv } from "@/src/lib/favourites/favourites-csv";

import { extractTerm } from "./extract-term";
import { MAX_ROW_COUNT, MAX_SIZE_BYTES, WordListError } from "./limits";
import { listRowTerms } from "./row-terms";
import { countFilledCells, DELIMITERS, findHeader, parseTable, type Table } from "./table";

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// Anki's "#separator:tab", Excel's "sep=;" and Markdown's headings and code fences
const DIRECTIVE_LINES = /^(?:#[a-z ]+:|sep=|#+ |```).*$/gm;
const TITLE_PATTERN =
  /^(?:(?:head)?words?|english|vocabulary)$|\b(?:word|vocabulary) ?list|[词汇语][表本]/i;
// The space before "port" in "router 路由器 port 端口"
const SPACE_AFTER_GLOSS = /(?<=\p{Script=Han}) (?=[a-z])/giu;

/** Returns the English terms of a pasted list, a TXT or a CSV, in order. Throws WordListError. */
export function parseWordList(text: string): string[] {
  if (new TextEncoder().encode(text).length > MAX_SIZE_BYTES) throw new WordListError("tooLarge");
  // English text in UTF-16 is also valid UTF-8, with a NUL beside every letter.
  if (text.includes("\0")) throw new WordListError("notUtf8");

  const exportedHeadwords = parseFavouritesCsv(text)?.map(({ headword }) => headword);
  const terms = exportedHeadwords ?? listTerms(parseTable(normalizeLines(text)));
  checkRowCount(terms);
  if (terms.length === 0) throw new WordListError("noWords");
  return terms;
}

function normalizeLines(text: string): string {
  const lines = text.replace(LINE_BREAKS, "\n").replace(DIRECTIVE_LINES, "");
  // Text that is copied from a chat or a PDF may have lost its line breaks.
  return lines.trim().includes("\n") ? lines : lines.replace(SPACE_AFTER_GLOSS, "\n");
}

function listTerms({ delimiter, rows }: Table): string[] {
  const header = findHeader(rows);
  if (header) {
    const cells = rows.slice(header.rowIndex + 1).map((row) => row[header.columnIndex] ?? "");
    checkRowCount(cells);
    return cells.map(extractTerm).filter((term) => term !== "");
  }

  const bodyRows = isTitle(rows[0] ?? []) ? rows.slice(1) : rows;
  checkRowCount(bodyRows);
  // A typed list mixes its separators. Any `delimiter` that remains in a cell was quoted.
  const otherDelimiters = DELIMITERS.filter((other) => other !== delimiter).join("");
  const separator = new RegExp(`[${otherDelimiters}]`);
  return bodyRows.flatMap((row) => listRowTerms(row.flatMap((cell) => cell.split(separator))));
}

function isTitle(row: readonly string[]): boolean {
  return countFilledCells(row) === 1 && TITLE_PATTERN.test(row.join("").trim());
}

function checkRowCount(rows: readonly unknown[]): void {
  if (rows.length > MAX_ROW_COUNT) throw new WordListError("tooManyRows");
}
