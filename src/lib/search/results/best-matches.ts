import { GENERAL_FIELD_ID } from "@/src/lib/catalogue/catalogue";
import { groupBy, uniqueBy } from "@/src/lib/dictionary/collections";
import type { EntrySummary } from "@/src/lib/dictionary/entry-types";
import { listGlossTerms } from "@/src/lib/dictionary/gloss";
import { isDirectMatch, MAX_RARE_WORD_FREQUENCY } from "@/src/lib/dictionary/result-rows";
import type { ResultRow } from "@/src/lib/dictionary/search-types";

const MAX_BEST_MATCHES = 3;
const MAX_TECHNICAL_MEANINGS = 5;
/** From this frequency on, a word is an everyday word before it is any field's term. */
const MIN_GENERAL_WORD_FREQUENCY = 50;
/** From this frequency on, a word is known outside its field. */
const MIN_COMMON_FREQUENCY = 35;
/** Ten times as frequent, on the logarithmic scale of `Entry.frequency`. */
const COMPLETION_FREQUENCY_MARGIN = 10;

export interface FieldMeaning {
  fieldId: string;
  terms: string[];
}

/** Returns the distinct headwords that `query` most probably means, across all dictionaries. */
export function selectBestMatches(query: string, rows: readonly ResultRow[]): ResultRow[] {
  const candidates = Array.from(groupBy(rows, (row) => row.headword).values())
    .map(selectPrimaryMeaning)
    .sort((left, right) => right.frequency - left.frequency);
  const directMatches = candidates.filter(isDirectMatch);
  const likelyMatches = selectLikelyMatches(query, directMatches);
  // A rare word such as "algor" is more often the start of a common one.
  const minFrequency = Math.max(
    0,
    ...likelyMatches.map((row) => row.frequency + COMPLETION_FREQUENCY_MARGIN),
  );
  const otherMatches = [
    ...candidates.filter((row) => row.frequency >= MIN_COMMON_FREQUENCY),
    ...directMatches,
    ...candidates,
  ].filter((row) => row.frequency >= minFrequency);
  return [...new Set([...likelyMatches, ...otherMatches])].slice(0, MAX_BEST_MATCHES);
}

/** Returns the distinct meanings of `headword` in the fields that have it as a core term. */
export function listFieldMeanings(headword: string, rows: readonly ResultRow[]): FieldMeaning[] {
  const headwordRows = rows.filter((row) => row.headword === headword);
  const termRows = selectDistinctTerms(
    headwordRows.filter((row) => row.fieldId !== GENERAL_FIELD_ID && row.hasExample),
  );
  // For a rarer word, general English only rephrases the technical meaning.
  const generalRows = headwordRows.filter(
    (row) => row.fieldId === GENERAL_FIELD_ID && row.frequency >= MIN_COMMON_FREQUENCY,
  );
  const frequentGeneralRows = generalRows.filter(
    (row) => row.frequency >= MIN_GENERAL_WORD_FREQUENCY,
  );
  const distinctRows = uniqueBy(
    [...frequentGeneralRows, ...termRows, ...generalRows],
    getLeadingTerm,
  );
  return Array.from(
    groupBy(distinctRows, (row) => row.fieldId),
    ([fieldId, fieldRows]) => ({
      fieldId,
      terms: fieldRows.map(getLeadingTerm),
    }),
  );
}

export function getLeadingTerm({ shortGloss }: EntrySummary): string {
  return listGlossTerms(shortGloss)[0] ?? "";
}

/** Keeps the order of `rows`. No field gets a second term before every field has one. */
function selectDistinctTerms(rows: readonly ResultRow[]): ResultRow[] {
  const rowsByPriority = [...uniqueBy(rows, (row) => row.fieldId), ...rows];
  const selectedRows = uniqueBy(rowsByPriority, getLeadingTerm).slice(0, MAX_TECHNICAL_MEANINGS);
  return rows.filter((row) => selectedRows.includes(row));
}

/** Orders the matches that are not obscure: as typed, common words, other cases, the rest. */
function selectLikelyMatches(query: string, directMatches: readonly ResultRow[]): ResultRow[] {
  const knownMatches = directMatches.filter(
    (row) => row.matchKind !== "keyOnly" && row.frequency > MAX_RARE_WORD_FREQUENCY,
  );
  return [
    ...directMatches.filter((row) => row.headword === query),
    ...knownMatches.filter((row) => row.frequency >= MIN_COMMON_FREQUENCY),
    ...knownMatches.filter((row) => row.matchKind === "exact"),
    ...knownMatches,
  ];
}

/** Chooses among the dictionaries that have one headword. */
function selectPrimaryMeaning(rows: [ResultRow, ...ResultRow[]]): ResultRow {
  const generalRow = rows.find((row) => row.fieldId === GENERAL_FIELD_ID);
  if (generalRow && generalRow.frequency >= MIN_GENERAL_WORD_FREQUENCY) return generalRow;
  return rows.find((row) => row.hasExample) ?? generalRow ?? rows[0];
}
