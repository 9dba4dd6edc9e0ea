import { getFrequency, type Pack } from "./pack";

/** Some entries of one pack, by ascending rank and so by descending frequency. */
export interface RankList<Ranks = number[]> {
  pack: Pack;
  ranks: Ranks;
}

/** Reads `columns` of those entries of `pack` that `lists` name, by ascending rank. */
export async function readListedRows<Row>(
  pack: Pack,
  lists: readonly RankList[],
  columns: string,
): Promise<Row[]> {
  const ranks = lists.filter((list) => list.pack === pack).flatMap((list) => list.ranks);
  if (ranks.length === 0) {
    return [];
  }
  return pack.database.selectRows<Row>(
    `SELECT ${columns} FROM entries WHERE rank IN (SELECT value FROM json_each(?1)) ORDER BY rank`,
    [JSON.stringify(ranks)],
  );
}

/**
 * Cuts `lists` to `limit` entries in all: the first of each list, then the most frequent ones.
 * Lists take turns among entries of equal frequency, and are read no further than needed.
 */
export function selectMostFrequentRanks(
  lists: readonly RankList<Iterable<number, undefined>>[],
  limit: number,
): { lists: RankList[]; isCapped: boolean } {
  const cursors = lists
    .map(({ pack, ranks }) => {
      const iterator = ranks[Symbol.iterator]();
      const taken: RankList = { pack, ranks: [] };
      return { iterator, taken, nextRank: iterator.next().value, priority: Infinity };
    })
    .filter(({ nextRank }) => nextRank !== undefined);

  for (let count = 0; count < limit && cursors.length > 0; count++) {
    const best = cursors.reduce((left, right) => (right.priority > left.priority ? right : left));
    if (best.nextRank === undefined) {
      break;
    }
    const takenCount = best.taken.ranks.push(best.nextRank);
    best.nextRank = best.iterator.next().value;
    // The fraction is at most one step of frequency, so it only breaks ties.
    best.priority =
      best.nextRank === undefined
        ? -Infinity
        : getFrequency(best.taken.pack, best.nextRank) - takenCount / limit;
  }
  return {
    lists: cursors.map(({ taken }) => taken),
    isCapped: cursors.some(({ nextRank }) => nextRank !== undefined),
  };
}

export function countRanks(lists: readonly RankList[]): number {
  return lists.reduce((count, list) => count + list.ranks.length, 0);
}

export function sortRanks(ranks: number[]): number[] {
  // A typed array sorts natively, with no call into the interpreter for each comparison.
  return Array.from(new Uint32Array(ranks).sort());
}
