import type { ApiSchemas } from "@/src/lib/api/api-client";
import { groupBy, uniqueBy } from "@/src/lib/dictionary/collections";
import { isDirectMatch } from "@/src/lib/dictionary/result-rows";
import { MAX_GROUP_ROWS } from "@/src/lib/dictionary/search-packs";
import type {
  HeadwordResult,
  ResultGroup,
  ResultRow,
  ReverseCandidate,
  Suggestion,
} from "@/src/lib/dictionary/search-types";
import { MAX_SUGGESTIONS } from "@/src/lib/dictionary/suggestion-ranking";

import { getLeadingTerm, listFieldMeanings, selectBestMatches } from "./best-matches";
import type { LocalResults } from "./local-results";
import {
  collectHeadwords,
  type DictionarySection,
  type ResultSection,
  type SectionRow,
} from "./sections";

/** Leaves the server room within MAX_SUGGESTIONS, so that no row is removed for its reply. */
const MAX_LOCAL_SUGGESTIONS_ONLINE = 7;
const GROUP_PREVIEW_ROW_COUNT = 3;

/** What arrives after the local results. */
export interface DeferredResults {
  localSuggestions: readonly Suggestion[];
  /** Null offline. */
  remoteSuggestions: readonly Suggestion[] | null;
  /** Direct matches in the dictionaries that are not installed. */
  remoteMatches: readonly ResultRow[];
  rankedCandidates: readonly ApiSchemas["RankedCandidate"][];
}

/** Lays out the result list, with the likeliest row first and no empty section. */
export function buildSections(local: LocalResults, deferred: DeferredResults): ResultSection[] {
  return listSections(local, deferred).filter(({ rows }) => rows.length > 0);
}

function listSections(local: LocalResults, deferred: DeferredResults): ResultSection[] {
  const { result } = local;
  if (result.queryType === "reverse") {
    return buildReverseSections(result.candidates, deferred.rankedCandidates);
  }
  if (!("groups" in result)) return [];

  const matchSections = buildMatchSections(local.query, result.groups, deferred.remoteMatches);
  const isRemoteWord = deferred.remoteMatches.some((row) => row.matchKind !== "keyOnly");
  if (result.queryType !== "plain" || isRemoteWord) return matchSections;

  // After a guessed match, corrections must be in view. After mere completions, they can wait.
  const hasGuessedMatch = result.groups.some(({ rows }) => rows.some(isDirectMatch));
  const leadingCount = hasGuessedMatch ? 1 : matchSections.length;
  const leadingSections = local.isProbablyMisspelled ? [] : matchSections.slice(0, leadingCount);
  const trailingSections = matchSections.slice(leadingSections.length);
  const { localSections, remoteSection } = buildCorrectionSections(
    result,
    deferred,
    leadingSections,
  );
  return [...leadingSections, ...localSections, ...trailingSections, remoteSection];
}

function buildMatchSections(
  query: string,
  groups: readonly ResultGroup[],
  remoteMatches: readonly ResultRow[],
): ResultSection[] {
  const sections = [...groups.map(buildGroupSection), ...buildRemoteSections(remoteMatches)];
  const rows = buildBestRows(query, [...groups.flatMap((group) => group.rows), ...remoteMatches]);
  const firstRows = sections[0]?.rows ?? [];
  const isRedundant =
    sections.length <= 1 || rows.every((row, index) => isDuplicateRow(row, firstRows[index]));
  return isRedundant ? sections : [{ kind: "bestMatches", rows }, ...sections];
}

function isDuplicateRow(bestRow: SectionRow, listedRow: SectionRow | undefined): boolean {
  return (
    !bestRow.meanings &&
    bestRow.headword === listedRow?.headword &&
    getLeadingTerm(bestRow) === getLeadingTerm(listedRow)
  );
}

/** A leading direct match with several meanings lists them by field. */
function buildBestRows(query: string, rows: readonly ResultRow[]): SectionRow[] {
  return selectBestMatches(query, rows).map((row, index) => {
    const meanings = index === 0 && isDirectMatch(row) ? listFieldMeanings(row.headword, rows) : [];
    return meanings.flatMap(({ terms }) => terms).length > 1
      ? { ...annotateRow(row), meanings }
      : { ...annotateRow(row), taggedFieldId: row.fieldId };
  });
}

function buildGroupSection({ dictionary, rows, totalCount }: ResultGroup): DictionarySection {
  // "Show all" is not worth a tap for one or two rows.
  const rowCount = totalCount <= MAX_GROUP_ROWS ? totalCount : GROUP_PREVIEW_ROW_COUNT;
  return {
    kind: "dictionary",
    dictionaryId: dictionary.dictionaryId,
    fieldId: dictionary.fieldId,
    rows: rows.slice(0, rowCount).map(annotateRow),
    totalCount,
    isInstalled: true,
  };
}

function buildRemoteSections(matches: readonly ResultRow[]): DictionarySection[] {
  const rowsByDictionaryId = groupBy(matches, (row) => row.dictionaryId);
  return Array.from(rowsByDictionaryId, ([dictionaryId, rows]) => ({
    kind: "dictionary",
    dictionaryId,
    fieldId: rows[0].fieldId,
    rows: rows.map(annotateRow),
    totalCount: rows.length,
    isInstalled: false,
  }));
}

export function annotateRow(row: ResultRow): SectionRow {
  return row.matchKind === "lemma" ? { ...row, note: "lemma" } : row;
}

/** The server's suggestions have a section of their own, which goes last and so moves no row. */
function buildCorrectionSections(
  { parts, suspectedMisspellings }: HeadwordResult,
  { localSuggestions, remoteSuggestions }: DeferredResults,
  precedingSections: readonly ResultSection[],
): { localSections: ResultSection[]; remoteSection: ResultSection } {
  const listedHeadwords = collectHeadwords(precedingSections);
  // Forms of one word open the same entry, so only the likeliest is listed.
  const selectNewRows = (rows: readonly Suggestion[]) =>
    uniqueBy(rows, (row) => row.headword).filter((row) => !listedHeadwords.has(row.headword));
  const localLimit = remoteSuggestions ? MAX_LOCAL_SUGGESTIONS_ONLINE : MAX_SUGGESTIONS;
  const localRows = selectNewRows(localSuggestions).slice(0, localLimit);
  const allRows = selectNewRows([...localRows, ...(remoteSuggestions ?? [])]);
  return {
    localSections: [
      { kind: "suggestions", rows: localRows },
      { kind: "suspectedMisspellings", rows: suspectedMisspellings },
      { kind: "parts", rows: parts },
    ],
    remoteSection: {
      kind: localRows.length > 0 ? "moreSuggestions" : "suggestions",
      rows: allRows.slice(localRows.length, MAX_SUGGESTIONS),
    },
  };
}

function buildReverseSections(
  localCandidates: readonly ReverseCandidate[],
  rankedCandidates: DeferredResults["rankedCandidates"],
): ResultSection[] {
  const localRows = localCandidates.map((row) => ({ ...row, fieldId: row.dictionary.fieldId }));
  const rows = uniqueBy([...rankedCandidates, ...localRows], (row) => row.headword).map((row) => ({
    ...row,
    taggedFieldId: row.fieldId,
    note: row.matchKind === "synonym" ? row.matchKind : undefined,
  }));
  return [
    { kind: "candidates", rows: rows.filter(({ matchKind }) => matchKind !== "near") },
    { kind: "nearCandidates", rows: rows.filter(({ matchKind }) => matchKind === "near") },
  ];
}
