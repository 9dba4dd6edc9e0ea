import { isAbbreviation } from "@/src/lib/text/abbreviations";
import { buildSearchKey } from "@/src/lib/text/normalization";

import { groupBy } from "./collections";
import type { SenseGloss } from "./entry-rows";
import { buildSummary } from "./entry-summary";
import { isInflectionNote, listGlossTerms } from "./gloss";
import type { PackMetadata } from "./pack";
import type { GlossMatchKind, ReverseCandidate } from "./search-types";

export const MIN_CONTAINED_TERM_LENGTH = 2;

const MAX_REVERSE_CANDIDATES = 50;
const MIN_NEAR_SIMILARITY = 0.4;
// Lists "machine learning" before ML, but DNA before its much rarer full form.
const ABBREVIATION_FREQUENCY_PENALTY = 8;
const MATCH_KIND_ORDER = { whole: 0, prefix: 1, substring: 2, near: 3 };
// Most glosses have only these characters, and so need no folding.
const PLAIN_GLOSS = /^[\u4e00-\u9fff；，（）]*$/;

/** The parts of an entry that reverse lookup reads. */
export interface GlossedEntry {
  dictionary: PackMetadata;
  headword: string;
  lemma: string | null;
  frequency: number;
  senses: SenseGloss[];
}

export interface GlossMatch {
  entry: GlossedEntry;
  pos: string;
  glossZh: string;
  matchKind: GlossMatchKind;
  /** From 0 to 1; below 1 only for a near match. */
  similarity: number;
}

/** Returns a match for each sense of `entry` whose gloss contains one of `searchKeys`. */
export function matchGlosses(entry: GlossedEntry, searchKeys: readonly string[]): GlossMatch[] {
  return entry.senses
    .filter(({ glossZh }) => searchKeys.some((key) => foldGloss(glossZh).includes(key)))
    .map(({ pos, glossZh }) => {
      const matchKind = classifyMatch(glossZh, searchKeys);
      return { entry, pos, glossZh, matchKind, similarity: 1 };
    });
}

/** Returns a match for each sense of `entry` with a term that resembles `searchKey` or occurs in it. */
export function matchNearGlosses(entry: GlossedEntry, searchKey: string): GlossMatch[] {
  return entry.senses
    .map(({ pos, glossZh }): GlossMatch => {
      const similarities = listGlossTerms(glossZh).map((term) =>
        computeSimilarity(term, searchKey),
      );
      return { entry, pos, glossZh, matchKind: "near", similarity: Math.max(...similarities) };
    })
    .filter((match) => match.similarity >= MIN_NEAR_SIMILARITY);
}

/** Returns every sense of `entry` as a near match of the highest similarity. */
export function matchAllGlosses(entry: GlossedEntry): GlossMatch[] {
  return entry.senses.map(({ pos, glossZh }) => ({
    entry,
    pos,
    glossZh,
    matchKind: "near",
    similarity: 1,
  }));
}

/** Returns one candidate for each headword, by kind of match and then by frequency. */
export function rankGlossMatches(matches: readonly GlossMatch[]): ReverseCandidate[] {
  const sortedMatches = [...matches].sort(compareMatches);
  const matchesByHeadword = groupBy(sortedMatches, ({ entry }) => entry.headword);
  return (
    Array.from(matchesByHeadword.values())
      .filter(
        ([best]) => !isInflectionOnly(best, matchesByHeadword.get(best.entry.lemma ?? "")?.[0]),
      )
      // Among equals, the translation that more dictionaries give is the more usual one.
      .sort((left, right) => compareMatches(left[0], right[0]) || right.length - left.length)
      .slice(0, MAX_REVERSE_CANDIDATES)
      .map(buildCandidate)
  );
}

function foldGloss(text: string): string {
  return PLAIN_GLOSS.test(text) ? text : buildSearchKey(text);
}

function classifyMatch(glossZh: string, searchKeys: readonly string[]): GlossMatchKind {
  const terms = listGlossTerms(glossZh).map(foldGloss);
  if (searchKeys.some((key) => terms.includes(key))) {
    return "whole";
  }
  const isPrefix = searchKeys.some((key) => terms.some((term) => term.startsWith(key)));
  return isPrefix ? "prefix" : "substring";
}

/** The Dice coefficient of the characters, moved halfway to 1 if `searchKey` contains all of `term`. */
function computeSimilarity(term: string, searchKey: string): number {
  const sharedCharacters = [...new Set(term)].filter((character) => searchKey.includes(character));
  const coefficient = (2 * sharedCharacters.length) / (term.length + searchKey.length);
  const isContained = term.length >= MIN_CONTAINED_TERM_LENGTH && searchKey.includes(term);
  return isContained ? (coefficient + 1) / 2 : coefficient;
}

function compareMatches(left: GlossMatch, right: GlossMatch): number {
  return (
    MATCH_KIND_ORDER[left.matchKind] - MATCH_KIND_ORDER[right.matchKind] ||
    right.similarity - left.similarity ||
    getRankingFrequency(right.entry) - getRankingFrequency(left.entry)
  );
}

function getRankingFrequency({ headword, frequency }: GlossedEntry): number {
  return isAbbreviation(headword) ? frequency - ABBREVIATION_FREQUENCY_PENALTY : frequency;
}

/** A gerund such as "routing" names a concept, so it stays beside its lemma. */
function isInflectionOnly(match: GlossMatch, lemmaMatch: GlossMatch | undefined): boolean {
  if (!lemmaMatch || lemmaMatch.entry.lemma === match.entry.headword) {
    return false;
  }
  const isGerund =
    match.entry.headword.endsWith("ing") && match.pos === "n." && !isInflectionNote(match.glossZh);
  return !isGerund && MATCH_KIND_ORDER[lemmaMatch.matchKind] <= MATCH_KIND_ORDER[match.matchKind];
}

function buildCandidate(matches: [GlossMatch, ...GlossMatch[]]): ReverseCandidate {
  const { entry, pos, glossZh, matchKind } = matches[0];
  return {
    ...buildSummary(entry.dictionary.dictionaryId, entry.headword, { pos, glossZh }),
    dictionary: entry.dictionary,
    matchKind,
    fieldIds: [...new Set(matches.map((match) => match.entry.dictionary.fieldId))],
  };
}
