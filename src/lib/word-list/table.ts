import Papa from "papaparse";

/** In order of preference, for a text that several of them split equally well. */
export const DELIMITERS = ["\t", ",", ";", "|", "，", "；", "、"] as const;
const SAMPLE_LENGTH = 4_000;
const MAX_TITLE_ROW_COUNT = 3;

const WORD_LABEL =
  /^(?:(?:english )?(?:head)?words?|(?:english )?terms?|english|en|vocabulary|front|(?:英[文语])?(?:单词|词汇|术语)|英[文语](?:名称?)?|生词|词条)$/;
const OTHER_LABEL =
  /^(?:meanings?|definitions?|translations?|gloss|chinese|zh|back|pos|phonetics?|examples?|notes?|no\.?|id)$|释义|词义|含义|意思|解释|翻译|中文|音标|词性|例句|备注|[序编]号/;

export interface Table {
  delimiter: string;
  /** Without blank rows. */
  rows: string[][];
}

/** Splits `text`, whose lines end in "\n", with the delimiter that most of its first rows use. */
export function parseTable(text: string): Table {
  // Papa Parse's own guess needs rows of equal length, which a title or a typed list lacks.
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const splitRowCounts = DELIMITERS.map(
    (delimiter) => parseRows(sample, delimiter).filter((row) => row.length > 1).length,
  );
  const delimiter = DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))] ?? ",";
  const rows = removeTitleRows(parseRows(text, delimiter));
  return { delimiter, rows: rows.filter((row) => countFilledCells(row) > 0) };
}

function parseRows(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: "\n" } as const;
  const { data, errors } = Papa.parse<string[]>(text, config);
  // An unmatched quote would swallow the rows after it. Fast mode reads quotes as plain text.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { ...config, fastMode: true }).data;
}

/** Drops the few single cells that a blank row sets apart from a table of several columns. */
function removeTitleRows(rows: string[][]): string[][] {
  const widths = rows.map(countFilledCells);
  const start = widths.findIndex((width) => width > 1);
  const isAfterBlankRow = start <= MAX_TITLE_ROW_COUNT + 1 && widths[start - 1] === 0;
  const isTable = (widths[start + 1] ?? 0) > 1 && !widths.includes(1, start);
  return isAfterBlankRow && isTable ? rows.slice(start) : rows;
}

export function countFilledCells(row: readonly string[]): number {
  return row.filter((cell) => cell.trim() !== "").length;
}

/** Finds the row that labels the columns, and the column that holds the words. */
export function findHeader(rows: string[][]): { rowIndex: number; columnIndex: number } | null {
  for (const [rowIndex, row] of rows.slice(0, MAX_TITLE_ROW_COUNT + 1).entries()) {
    const labels = row.map((cell) => cell.replace("#", "").trim().toLowerCase());
    const columnIndex = labels.findIndex((label) => WORD_LABEL.test(label));
    if (columnIndex >= 0 && labels.some((label) => OTHER_LABEL.test(label))) {
      return { rowIndex, columnIndex };
    }
  }
  return null;
}
