import { listHanCharacters } from "@/src/lib/text/chinese";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { trimPunctuation } from "@/src/lib/text/tokenizer";

import { decodeGlosses, type EntryRow } from "./entry-rows";
import {
  type CharacterOccurrences,
  listFullCandidates,
  listPartialCandidates,
  readOccurrences,
  simplifyQuery,
} from "./gloss-index";
import {
  type GlossedEntry,
  type GlossMatch,
  matchGlosses,
  matchNearGlosses,
  rankGlossMatches,
} from "./gloss-ranking";
import { getFrequency } from "./pack";
import type { PackSet } from "./pack-set";
import { countRanks, type RankList, readListedRows, takeMostFrequent } from "./ranked-entries";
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
  const rawKey = buildSearchKey(trimPunctuation(query));
  const simplifiedKey = await simplifyQuery(packSet, rawKey);
  const searchKeys = [...new Set([rawKey, simplifiedKey])];
  const occurrences = await packSet.collectResults((pack) =>
    Promise.all(searchKeys.map((key) => readOccurrences(pack, key))),
  );

  const fullMatches = await findFullMatches(packSet, occurrences, searchKeys);
  const matches =
    fullMatches.length > 0
      ? fullMatches
      : await findNearMatches(packSet, occurrences, simplifiedKey);
  return { queryType: "reverse", candidates: rankGlossMatches(matches) };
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

/** Checks the entries that share the most characters with `searchKey`, down to half of them. */
async function findNearMatches(
  packSet: PackSet,
  occurrences: readonly CharacterOccurrences[],
  searchKey: string,
): Promise<GlossMatch[]> {
  const distinctCount = new Set(listHanCharacters(searchKey)).size;
  const tiers: CandidateTier[] = [];
  for (let count = distinctCount; count >= Math.max(1, distinctCount / 2); count--) {
    tiers.push(() => occurrences.map((item) => listPartialCandidates(item, count)));
  }
  const entries = await readCandidates(packSet, tiers);
  return entries.flatMap((entry) => matchNearGlosses(entry, searchKey));
}

function readCandidates(packSet: PackSet, tiers: CandidateTier[]): Promise<GlossedEntry[]> {
  const candidates: RankList[] = [];
  for (const listTier of tiers) {
    const remainingCount = MAX_CHECKED_ENTRIES - countRanks(candidates);
    if (remainingCount > 0) {
      candidates.push(...takeMostFrequent(listTier(), remainingCount).lists);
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
