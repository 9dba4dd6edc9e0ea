import { SUMMARY_COLUMNS, summarizeRow, type SummaryRow } from "./entry-summary";
import type { EntrySummary } from "./entry-types";
import { FORM_KIND } from "./form-kind";
import type { Pack } from "./pack";

const LAST_CODE_POINT = "\u{10ffff}";

// An alias is skipped if its headword completes the query too, so that the entry counts once.
// DISTINCT would do that at twice the cost.
const COMPLETIONS = `
  search_keys AS form
  WHERE search_key > ?1 AND search_key < ?2 AND rank < ?3 AND (
    kind = ${FORM_KIND.headword} OR kind = ${FORM_KIND.alias} AND (
      SELECT replace(replace(lower(headword), ' ', ''), '-', '') NOT BETWEEN ?1 AND ?2
      FROM entries WHERE rank = form.rank
    )
  )`;
const SELECT_COMPLETIONS = `
  SELECT ${SUMMARY_COLUMNS}, (SELECT count(*) FROM ${COMPLETIONS}) AS totalCount
  FROM (SELECT rank FROM ${COMPLETIONS} ORDER BY rank LIMIT ?4)
  CROSS JOIN entries USING (rank)
  ORDER BY rank`;

interface Completions {
  summaries: EntrySummary[];
  totalCount: number;
}

/** Reads the `limit` most frequent entries whose search keys extend `searchKey`. */
export async function readCompletions(
  pack: Pack,
  searchKey: string,
  limit: number,
): Promise<Completions> {
  const rows = await pack.database.selectRows<SummaryRow & { totalCount: number }>(
    SELECT_COMPLETIONS,
    [searchKey, searchKey + LAST_CODE_POINT, pack.firstSuspectedRank, limit],
  );
  return {
    summaries: rows.map((row) => summarizeRow(pack, row)),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
