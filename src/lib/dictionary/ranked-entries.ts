import { getFrequency, type Pack } from "./pack";

/** Some entries of one pack, by ascending rank and so by descending frequency. */
export interface RankList {
  pack: Pack;
  ranks: number[];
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
 * Lists take turns among entries of equal frequency.
 */
export function takeMostFrequent(lists: readonly RankList[], limit: number): RankList[] {
  const cursors = lists
    .filter((list) => list.ranks.length > 0)
    .map(({ pack, ranks }) => ({ pack, ranks, takenCount: 0, priority: Infinity }));
  const totalCount = Math.min(limit, countRanks(lists));

  for (let count = 0; count < totalCount; count++) {
    const best = cursors.reduce((left, right) => (right.priority > left.priority ? right : left));
    best.takenCount++;
    const nextRank = best.ranks[best.takenCount];
    best.priority =
      nextRank === undefined
        ? -Infinity
        : getFrequency(best.pack, nextRank) - best.takenCount / limit;
  }
  return cursors.map(({ pack, ranks, takenCount }) => ({
    pack,
    ranks: ranks.slice(0, takenCount),
  }));
}

export function countRanks(lists: readonly RankList[]): number {
  return lists.reduce((count, list) => count + list.ranks.length, 0);
}

export function sortRanks(ranks: number[]): number[] {
  // A typed array sorts natively, with no call into the interpreter for each comparison.
  return Array.from(new Uint32Array(ranks).sort());
}
