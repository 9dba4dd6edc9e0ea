// The reader's side of the `gloss_characters` and `traditional_characters` tables.

import { listHanCharacters } from "@/src/lib/text/chinese";

import { groupBy } from "./collections";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";
import { decodeRanks } from "./rank-encoding";
import { type RankList, sortRanks } from "./ranked-entries";

const SELECT_SIMPLIFIED = `
  SELECT traditional, simplified FROM json_each(?1)
  CROSS JOIN traditional_characters ON traditional = value`;

const SELECT_POSTINGS = `
  SELECT character, term_length AS termLength, ranks FROM json_each(?1)
  CROSS JOIN gloss_characters ON character = value`;

// Longer terms are stored under this length.
const MAX_TERM_LENGTH = 5;

/** The entries with a term of `termLength` that starts with `character`; 0 if it starts none. */
interface Posting<Ranks = number[]> {
  character: string;
  termLength: number;
  ranks: Ranks;
}

/** Where the Han characters of one query occur in the glosses of one pack. */
export interface CharacterOccurrences {
  pack: Pack;
  characters: string[];
  postings: Posting[];
  /** How many of the distinct `characters` each entry's glosses contain. */
  countsByRank: Uint8Array;
}

/** Converts the Traditional characters of `query` whose Simplified forms occur in some gloss. */
export async function simplifyQuery(packSet: PackSet, query: string): Promise<string> {
  const parameters = [JSON.stringify(listHanCharacters(query))];
  const rows = await packSet.collectResults(({ database }) =>
    database.selectRows<{ traditional: string; simplified: string }>(SELECT_SIMPLIFIED, parameters),
  );
  const simplifications = new Map(rows.map((row) => [row.traditional, row.simplified]));
  return Array.from(query, (character) => simplifications.get(character) ?? character).join("");
}

export async function readOccurrences(pack: Pack, query: string): Promise<CharacterOccurrences> {
  const characters = listHanCharacters(query);
  const rows = await pack.database.selectRows<Posting<Uint8Array>>(SELECT_POSTINGS, [
    JSON.stringify([...new Set(characters)]),
  ]);
  const postings = rows.map((row) => ({ ...row, ranks: decodeRanks(row.ranks) }));
  return { pack, characters, postings, countsByRank: countCharacters(pack, postings) };
}

/**
 * Lists the entries that have all the characters, under a posting of the first character that
 * `acceptsTerm`. The index stores no positions, so the caller must check the glosses.
 */
export function listFullCandidates(
  { pack, characters, postings, countsByRank }: CharacterOccurrences,
  acceptsTerm: (termLength: number, queryLength: number) => boolean,
): RankList {
  const distinctCount = new Set(characters).size;
  const queryLength = Math.min(characters.length, MAX_TERM_LENGTH);
  const ranks = postings
    .filter(({ character }) => character === characters[0])
    .filter(({ termLength }) => acceptsTerm(termLength, queryLength))
    .flatMap((posting) => posting.ranks.filter((rank) => countsByRank[rank] === distinctCount));
  return { pack, ranks: sortRanks(ranks) };
}

/** Lists the entries that may have a term of `termLength` characters that occurs in the query. */
export function listContainedCandidates(
  { pack, postings, countsByRank }: CharacterOccurrences,
  termLength: number,
): RankList {
  const ranks = postings
    .filter((posting) => posting.termLength === termLength)
    .flatMap((posting) => posting.ranks.filter((rank) => (countsByRank[rank] ?? 0) >= termLength));
  return { pack, ranks: sortRanks([...new Set(ranks)]) };
}

/** Lists the entries that have exactly `characterCount` of the distinct characters. */
export function listPartialCandidates(
  { pack, countsByRank }: CharacterOccurrences,
  characterCount: number,
): RankList {
  const ranks: number[] = [];
  let rank = countsByRank.indexOf(characterCount);
  while (rank !== -1) {
    ranks.push(rank);
    rank = countsByRank.indexOf(characterCount, rank + 1);
  }
  return { pack, ranks };
}

function countCharacters(pack: Pack, postings: readonly Posting[]): Uint8Array {
  const countsByRank = new Uint8Array(pack.metadata.entryCount);
  for (const characterPostings of groupBy(postings, ({ character }) => character).values()) {
    const isCounted = new Uint8Array(pack.metadata.entryCount);
    for (const { ranks } of characterPostings) {
      for (const rank of ranks) {
        if (!isCounted[rank]) {
          isCounted[rank] = 1;
          countsByRank[rank] = (countsByRank[rank] ?? 0) + 1;
        }
      }
    }
  }
  return countsByRank;
}
