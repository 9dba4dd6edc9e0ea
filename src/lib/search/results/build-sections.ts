import type { ApiSchemas } from "@/src/lib/api/api-client";
import { groupBy, uniqueBy } from "@/src/lib/dictionary/collections";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import type {
  HeadwordResult,
  ResultGroup,
  ResultRow,
  ReverseCandidate,
  Suggestion,
} from "@/src/lib/dictionary/search-types";
import { MAX_SUGGESTIONS } from "@/src/lib/dictionary/suggestion-ranking";

import { type EntryMatch, isDirectMatch, selectBestMatches } from "./best-matches";
import type { LocalResults } from "./local-results";
import type { DictionarySection, ResultSection, SectionRow } from "./sections";

/** Leaves the server room within MAX_SUGGESTIONS, so that no row is removed for its reply. */
const MAX_LOCAL_SUGGESTIONS_ONLINE = 7;
const GROUP_PREVIEW_ROW_COUNT = 3;
/** With more groups than this, each previews as few rows as possible. */
const MAX_DETAILED_GROUP_COUNT = 6;

/** What arrives after the local results. */
export interface DeferredResults {
  localSuggestions: readonly Suggestion[];
  /** Null offline. */
  remoteSuggestions: readonly Suggestion[] | null;
  /** Direct matches in the dictionaries that are not installed. */
  remoteMatches: readonly EntryMatch[];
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

  const matchSections = buildMatchSections(local, result.groups, deferred.remoteMatches);
  if (result.queryType !== "plain" || deferred.remoteMatches.length > 0) return matchSections;

  const { localSections, remoteSection } = buildCorrectionSections(result, deferred);
  return local.isProbablyMisspelled
    ? [...localSections, ...matchSections, remoteSection]
    : [...matchSections, ...localSections, remoteSection];
}

function buildMatchSections(
  { query, leadingMatches }: LocalResults,
  groups: readonly ResultGroup[],
  remoteMatches: readonly EntryMatch[],
): ResultSection[] {
  const sections = [
    ...groups.map((group) => buildGroupSection(group, groups.length > MAX_DETAILED_GROUP_COUNT)),
    ...buildRemoteSections(remoteMatches),
  ];
  if (sections.length <= 1) return sections;
  const rows = selectBestMatches(query, [...leadingMatches, ...remoteMatches]).map((match) => ({
    ...summarizeMatch(match),
    fieldId: match.entry.fieldId,
  }));
  return [{ kind: "bestMatches", rows }, ...sections];
}

function buildGroupSection(
  { dictionary: { dictionaryId, fieldId }, rows, totalCount }: ResultGroup,
  isCondensed: boolean,
): DictionarySection {
  const minRowCount = isCondensed ? 1 : GROUP_PREVIEW_ROW_COUNT;
  const previewCount = Math.max(minRowCount, rows.filter(isDirectMatch).length);
  // "Show all" is as tall as the single row that it would hide.
  const rowCount = totalCount === previewCount + 1 ? totalCount : previewCount;
  return {
    kind: "dictionary",
    dictionaryId,
    fieldId,
    rows: rows.slice(0, rowCount).map(annotateRow),
    totalCount,
    isInstalled: true,
  };
}

function buildRemoteSections(matches: readonly EntryMatch[]): DictionarySection[] {
  const matchesByDictionaryId = groupBy(matches, ({ entry }) => entry.dictionaryId);
  return Array.from(matchesByDictionaryId, ([dictionaryId, dictionaryMatches]) => ({
    kind: "dictionary",
    dictionaryId,
    fieldId: dictionaryMatches[0].entry.fieldId,
    rows: dictionaryMatches.map(summarizeMatch),
    totalCount: dictionaryMatches.length,
    isInstalled: false,
  }));
}

function summarizeMatch({ entry, matchKind }: EntryMatch): SectionRow {
  return annotateRow({ ...summarizeEntry(entry), matchKind });
}

export function annotateRow(row: ResultRow): SectionRow {
  return row.matchKind === "lemma" ? { ...row, note: "lemma" } : row;
}

/** The server's suggestions have a section of their own, which goes last and so moves no row. */
function buildCorrectionSections(
  { parts, suspectedMisspellings }: HeadwordResult,
  { localSuggestions, remoteSuggestions }: DeferredResults,
): { localSections: ResultSection[]; remoteSection: ResultSection } {
  // Forms of one word open the same entry, so only the likeliest is listed.
  const localLimit = remoteSuggestions ? MAX_LOCAL_SUGGESTIONS_ONLINE : MAX_SUGGESTIONS;
  const localRows = uniqueBy(localSuggestions, (row) => row.headword).slice(0, localLimit);
  const allRows = uniqueBy([...localRows, ...(remoteSuggestions ?? [])], (row) => row.headword);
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
    note: row.matchKind === "synonym" ? row.matchKind : undefined,
  }));
  return [
    { kind: "candidates", rows: rows.filter(({ matchKind }) => matchKind !== "near") },
    { kind: "nearCandidates", rows: rows.filter(({ matchKind }) => matchKind === "near") },
  ];
}
