import { containsCjk } from "@/src/lib/text/chinese";

import { extractTerm } from "./extract-term";

// The two sides of a comma inside a chemical name: 1,3-butadiene, N,N-dimethylformamide.
const TRAILING_LOCANT = /(?:^|[\s,(-])(?:\d{1,2}|[NOS])['′]?$/;
const LEADING_LOCANT = /^(?:\d{1,2}|[NOS])['′]?(?:-|$)/;
const SENTENCE_PATTERN = /\s\S+\s.*[.!?]$/;

interface Cell {
  term: string;
  hasChinese: boolean;
}

/**
 * Returns the terms in a row of unlabelled columns. The row is either a record, in which a gloss
 * has a column of its own ("router,路由器,IT"), or an enumeration ("router 路由器, port, packet").
 */
export function listRowTerms(row: readonly string[]): string[] {
  const cells = rejoinChemicalNames(row)
    .map((text): Cell => ({ term: extractTerm(text), hasChinese: containsCjk(text) }))
    .filter(({ term, hasChinese }) => term !== "" || hasChinese);
  const firstIndex = cells.findIndex(({ term }) => term !== "");
  const first = cells[firstIndex];
  if (!first) return [];

  const laterCells = cells.slice(firstIndex + 1);
  const hasGlossColumn = laterCells[0]?.hasChinese || cells.some(({ term }) => term === "");
  const isRecord = hasGlossColumn && !first.hasChinese;
  const laterTerms = (isRecord ? laterCells.filter(isBetweenGlosses) : laterCells)
    .map(({ term }) => term)
    .filter((term) => term !== "" && !SENTENCE_PATTERN.test(term));
  return [first.term, ...laterTerms];
}

/** Tells a further word in a row of pairs: the "port" of "router,路由器,port,端口". */
function isBetweenGlosses(cell: Cell, index: number, cells: Cell[]): boolean {
  return (
    !cell.hasChinese &&
    [cells[index - 1], cells[index + 1]].every((neighbor) => neighbor?.hasChinese)
  );
}

function rejoinChemicalNames(row: readonly string[]): string[] {
  const groups: string[][] = [];
  for (const [index, cell] of row.entries()) {
    const continuesName = LEADING_LOCANT.test(cell) && TRAILING_LOCANT.test(row[index - 1] ?? "");
    if (continuesName) groups.at(-1)?.push(cell);
    else groups.push([cell]);
  }
  return groups.map((group) => group.join(","));
}
