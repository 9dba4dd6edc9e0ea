import type { Pack } from "./pack";

/** The packs that one operation reads. A corrupt pack is recorded and never fails the others. */
export class PackSet {
  readonly failedDictionaryIds = new Set<string>();

  constructor(readonly packs: readonly Pack[]) {}

  /** Runs `readPack` on all packs concurrently and concatenates the results in pack order. */
  async collectResults<Item>(readPack: (pack: Pack) => Promise<Item[]>): Promise<Item[]> {
    const results = await Promise.all(
      this.packs.map((pack) =>
        readPack(pack).catch(() => {
          this.failedDictionaryIds.add(pack.metadata.dictionaryId);
          return [];
        }),
      ),
    );
    return results.flat();
  }
}
