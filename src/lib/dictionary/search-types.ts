import type { EntrySummary } from "./entry-types";
import type { PackMetadata } from "./pack";

export interface SearchOptions {
  /** Field ids in the user's order. Fields that it lacks come last. */
  fieldOrder: readonly string[];
  /** An empty selection means all fields. */
  selectedFieldIds: readonly string[];
}

/**
 * "alias" is another name or spelling of the entry ("Bohr"), and "lemma" the base form of the query.
 * "keyOnly" shares the query's search key but is probably not meant: TEH for "teh", Apis for "APIs",
 * "band with" for "bandwith".
 */
export type MatchKind = "exact" | "alias" | "lemma" | "keyOnly" | "prefix" | "wildcard";

export interface ResultRow extends EntrySummary {
  matchKind: MatchKind;
  fieldId: string;
  frequency: number;
  /** Marks the core terms of a dictionary, since only they have examples. */
  hasExample: boolean;
}

export interface ResultGroup {
  dictionary: PackMetadata;
  rows: ResultRow[];
  /**
   * The dictionary's matches in all; only a lower bound above `MAX_COUNTED_MATCHES`.
   * Above `rows.length`, `listDictionaryMatches` has more.
   */
  totalCount: number;
}

/** `text` is the word to show. It differs from `headword` for an inflected form or an alias. */
export interface Suggestion extends EntrySummary {
  text: string;
}

/** How a gloss matches a Chinese query. A "near" gloss only shares characters with it. */
export type GlossMatchKind = "whole" | "prefix" | "substring" | "near";

/** `pos` and `shortGloss` are those of the matching sense. */
export interface ReverseCandidate extends EntrySummary {
  dictionary: PackMetadata;
  matchKind: GlossMatchKind;
  /** The fields of all the dictionaries in which this headword matches. */
  fieldIds: string[];
}

export interface HeadwordMatches {
  /** "exact" if the query is a headword, alias or inflection; "plain" calls for suggestions. */
  queryType: "exact" | "plain";
  groups: ResultGroup[];
  /** Headwords equal to the query that are probably misspelt in their source. */
  suspectedMisspellings: EntrySummary[];
  /** The entries of the terms within an unmatched phrase or hyphenated word. */
  parts: EntrySummary[];
}

export interface WildcardMatches {
  queryType: "wildcard";
  groups: ResultGroup[];
  isCapped: boolean;
}

export interface ReverseMatches {
  queryType: "reverse";
  candidates: ReverseCandidate[];
}

interface SearchNotices {
  /** Fields outside `selectedFieldIds` that have a match, in the user's order. */
  otherFieldIds: string[];
  /** Dictionaries whose packs could not be read and need a new download. */
  failedDictionaryIds: string[];
}

export type HeadwordResult = HeadwordMatches & SearchNotices;
type WildcardResult = WildcardMatches & SearchNotices;
type ReverseResult = ReverseMatches & SearchNotices;

export type SearchResult =
  | { queryType: "empty" }
  | { queryType: "tooLong" }
  | { queryType: "rejectedWildcard" }
  | HeadwordResult
  | WildcardResult
  | ReverseResult;

export interface SuggestionResult {
  suggestions: Suggestion[];
  failedDictionaryIds: string[];
}
