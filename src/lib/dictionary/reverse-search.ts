import { listHanCharacters } from "@/src/lib/text/chinese";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { cleanQuery } from "@/src/lib/text/query-cleanup";
import { listWords, trimPunctuation } from "@/src/lib/text/tokenizer";

import { decodeGlosses, type EntryRow } from "./entry-rows";
import { readFormMatches } from "./form-index";
import {
  type CharacterOccurrences,
  listContainedCandidates,
  listFullCandidates,
  listPartialCandidates,
  readOccurrences,
  simplifyQuery,
} from "./gloss-index";
import {
  type GlossedEntry,
  type GlossMatch,
  matchAllGlosses,
  matchGlosses,
  matchNearGlosses,
  MIN_CONTAINED_TERM_LENGTH,
  rankGlossMatches,
} from "./gloss-ranking";
import { getFrequency } from "./pack";
import type { PackSet } from "./pack-set";
import {
  countRanks,
  type RankList,
  readListedRows,
  selectMostFrequentRanks,
} from "./ranked-entries";
import type { ReverseMatches } from "./search-types";

// How many entries' glosses one query reads. The index chooses the most promising ones.
const MAX_CHECKED_ENTRIES = 300;

const GLOSS_COLUMNS = "rank, headword, lemma, senses";
type GlossRow = Pick<EntryRow, "rank" | "headword" | "lemma" | "senses">;

/** Lists candidates of one quality. A tier is computed only if better ones leave room. */
type CandidateTier = () => RankList[];

const TERM_FILTERS_BY_MATCH_KIND = {
  whole: (termLength: number, queryLength: number) => termLength === queryLength,
  prefix: (termLength: number, queryLength: number) => termLength > queryLength,
  substring: (termLength: number, queryLength: number) => termLength < queryLength,
};

/** Finds the headwords whose glosses contain the Chinese `query`, or else resemble it. */
export async function searchGlosses(packSet: PackSet, query: string): Promise<ReverseMatches> {
  const rawKey = buildSearchKey(trimPunctuation(cleanQuery(query)));
  const simplifiedKey = await simplifyQuery(packSet, rawKey);
  const searchKeys = [...new Set([rawKey, simplifiedKey])];
  const occurrences = await packSet.collectResults((pack) =>
    Promise.all(searchKeys.map((key) => readOccurrences(pack, key))),
  );

  const fullMatches = await findFullMatches(packSet, occurrences, searchKeys);
  if (fullMatches.length > 0) {
    return { queryType: "reverse", candidates: rankGlossMatches(fullMatches) };
  }
  const nearMatches = await Promise.all([
    findEnglishMatches(packSet, query),
    findNearMatches(packSet, occurrences, simplifiedKey),
  ]);
  return { queryType: "reverse", candidates: rankGlossMatches(nearMatches.flat()) };
}

async function findFullMatches(
  packSet: PackSet,
  occurrences: readonly CharacterOccurrences[],
  searchKeys: readonly string[],
): Promise<GlossMatch[]> {
  const tiers = Object.values(TERM_FILTERS_BY_MATCH_KIND).map(
    (acceptsTerm) => () => occurrences.map((item) => listFullCandidates(item, acceptsTerm)),
  );
  const entries = await readCandidates(packSet, tiers);
  return entries.flatMap((entry) => matchGlosses(entry, searchKeys));
}

/** Looks up the English words of a mixed query such as "TCP协议". */
async function findEnglishMatches(packSet: PackSet, query: string): Promise<GlossMatch[]> {
  const searchKey = buildSearchKey(
    listWords(query)
      .map(({ text }) => text)
      .join(" "),
  );
  // One letter is part of the Chinese term: "X光机".
  if (searchKey.length <= 1) {
    return [];
  }
  return packSet.collectResults(async (pack) => {
    const matches = await readFormMatches(pack, [searchKey]);
    return matches.flatMap(({ entry }) => matchAllGlosses({ ...entry, dictionary: pack.metadata }));
  });
}

/**
 * Checks the entries that share the most characters with `searchKey`: down to half of them, and
 * below that if the shared characters may form a whole term.
 */
async function findNearMatches(
  packSet: PackSet,
  occurrences: readonly CharacterOccurrences[],
  searchKey: string,
): Promise<GlossMatch[]> {
  const distinctCount = new Set(listHanCharacters(searchKey)).size;
  const tiers: CandidateTier[] = [];
  for (let count = distinctCount; count >= 1; count--) {
    if (count >= MIN_CONTAINED_TERM_LENGTH) {
      tiers.push(() => occurrences.map((item) => listContainedCandidates(item, count)));
    }
    if (count >= distinctCount / 2) {
      tiers.push(() => occurrences.map((item) => listPartialCandidates(item, count)));
    }
  }
  const entries = await readCandidates(packSet, tiers);
  return entries.flatMap((entry) => matchNearGlosses(entry, searchKey));
}

function readCandidates(packSet: PackSet, tiers: CandidateTier[]): Promise<GlossedEntry[]> {
  const candidates: RankList[] = [];
  for (const listTier of tiers) {
    const remainingCount = MAX_CHECKED_ENTRIES - countRanks(candidates);
    if (remainingCount > 0) {
      candidates.push(...selectMostFrequentRanks(listTier(), remainingCount).lists);
    }
  }
  return packSet.collectResults(async (pack) => {
    const rows = await readListedRows<GlossRow>(pack, candidates, GLOSS_COLUMNS);
    return rows.map(({ rank, headword, lemma, senses }) => ({
      dictionary: pack.metadata,
      headword,
      lemma,
      frequency: getFrequency(pack, rank),
      senses: decodeGlosses(senses),
    }));
  });
}
