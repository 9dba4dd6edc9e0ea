import { FORM_KIND } from "./form-kind";
import type { Pack } from "./pack";
import { decodeResultRow, SUMMARY_COLUMNS, type SummaryRow } from "./result-rows";
import type { ResultGroup } from "./search-types";

/** Counting all the completions of a short prefix would double the time of its search. */
export const MAX_COUNTED_MATCHES = 99;

const LAST_CODE_POINT = "\u{10ffff}";
// An entry can match by its headword and by aliases. Reading spare forms and then dropping the
// duplicates costs half as much as DISTINCT over the whole range.
const FORMS_READ_PER_ENTRY = 3;

const MATCHING_FORMS = `
  search_keys WHERE search_key > ?1 AND search_key < ?2 AND kind <> ${FORM_KIND.inflection}`;
const COUNT_ENTRIES = `
  SELECT count(*) FROM (
    SELECT DISTINCT rank FROM ${MATCHING_FORMS} AND rank < ?3 LIMIT ${MAX_COUNTED_MATCHES + 1}
  )`;
const SELECT_COMPLETIONS = `
  SELECT ${SUMMARY_COLUMNS}, (${COUNT_ENTRIES}) AS totalCount FROM entries
  WHERE rank < ?3 AND rank IN (
    SELECT rank FROM ${MATCHING_FORMS} ORDER BY rank LIMIT ?4 * ${FORMS_READ_PER_ENTRY}
  )
  ORDER BY rank LIMIT ?4`;

/** Reads the `limit` most frequent entries whose search keys extend `searchKey`. */
export async function readCompletions(
  pack: Pack,
  searchKey: string,
  limit: number,
): Promise<Omit<ResultGroup, "dictionary">> {
  const rows = await pack.database.selectRows<SummaryRow & { totalCount: number }>(
    SELECT_COMPLETIONS,
    [searchKey, searchKey + LAST_CODE_POINT, pack.firstSuspectedRank, limit],
  );
  return {
    rows: rows.map((row) => decodeResultRow(pack, row, "prefix")),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
