import { buildSummary, SUMMARY_COLUMNS, type SummaryRow } from "./entry-summary";
import type { EntrySummary } from "./entry-types";
import { buildPrefixBound, FORM_KIND } from "./headword-index";
import type { Pack } from "./pack";

const SELECT_COMPLETIONS = `
  WITH completions AS MATERIALIZED (
    SELECT DISTINCT rank FROM search_keys
    WHERE search_key > ?1 AND search_key < ?2 AND kind <> ${FORM_KIND.inflection} AND rank < ?3
  )
  SELECT ${SUMMARY_COLUMNS}, (SELECT count(*) FROM completions) AS totalCount
  FROM entries
  WHERE rank IN (SELECT rank FROM completions ORDER BY rank LIMIT ?4)
  ORDER BY rank`;

export interface Completions {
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
    [searchKey, buildPrefixBound(searchKey), pack.firstSuspectedRank, limit],
  );
  return {
    summaries: rows.map((row) => buildSummary(pack.metadata.dictionaryId, row)),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
