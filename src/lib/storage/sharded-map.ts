import {
  type KeyValueStorage,
  listKeys,
  MAX_VALUE_LENGTH,
  parseEnvelope,
  serializeEnvelope,
  StorageReadError,
} from "./key-value-storage";

export interface ShardedMapOptions<Item> {
  storage: KeyValueStorage;
  /** Shard `n` is stored under `${keyPrefix}${n}`. */
  keyPrefix: string;
  /** Items in a full shard. This many items of the largest size must fit in MAX_VALUE_LENGTH. */
  shardCapacity: number;
  getKey: (item: Item) => string;
}

interface ItemLocation {
  shardIndex: number;
  itemIndex: number;
}

/**
 * An in-memory map whose items persist in shards, so that a write costs one shard however large
 * the map is. Items never move and are never removed. Callers must not overlap `write` calls.
 */
export class ShardedMap<Item> {
  private readonly locations = new Map<string, ItemLocation>();
  /** Sparse after an interrupted write of several shards. */
  private readonly shards: (Item[] | undefined)[] = [];
  /** The shards that a failed write may have changed in storage. On iOS `multiSet` is not atomic. */
  private dirtyShardIndexes: number[] = [];

  private constructor(private readonly options: ShardedMapOptions<Item>) {}

  static async load<Item>(options: ShardedMapOptions<Item>): Promise<ShardedMap<Item>> {
    const { storage, keyPrefix } = options;
    const map = new ShardedMap(options);
    try {
      const keys = await listKeys(storage, keyPrefix);
      for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        const { items } = parseEnvelope<{ items: Item[] }>(text ?? "");
        map.setShard(Number(key.slice(keyPrefix.length)), items);
      }
    } catch (error) {
      throw new StorageReadError(`${keyPrefix}*`, error);
    }
    return map;
  }

  get(key: string): Item | undefined {
    const location = this.locations.get(key);
    return location && this.shards[location.shardIndex]?.[location.itemIndex];
  }

  /** Returns all items in insertion order. */
  list(): Item[] {
    // Without a JIT, `concat` copies whole shards many times faster than `flat` copies items.
    return new Array<Item>().concat(...this.shards.filter((items) => items !== undefined));
  }

  /** Inserts or replaces `items`. Memory changes only after storage has accepted them. */
  async write(items: readonly Item[]): Promise<void> {
    const changedShards = this.buildChangedShards(items);
    const pairs = [...changedShards].map(([index, shard]) => this.serializeShard(index, shard));
    this.dirtyShardIndexes = [...changedShards.keys()];
    await this.options.storage.multiSet(pairs);
    this.dirtyShardIndexes = [];
    changedShards.forEach((shard, index) => this.setShard(index, shard));
  }

  private buildChangedShards(items: readonly Item[]): Map<number, Item[]> {
    const { getKey, shardCapacity } = this.options;
    const changedShards = new Map<number, Item[]>();
    const getShard = (index: number) => changedShards.get(index) ?? this.shards[index] ?? [];
    const copyShardOnce = (index: number) => {
      if (!changedShards.has(index)) changedShards.set(index, [...getShard(index)]);
      return getShard(index);
    };

    this.dirtyShardIndexes.forEach(copyShardOnce);
    let lastIndex = Math.max(this.shards.length - 1, 0);
    for (const [key, item] of new Map(items.map((item) => [getKey(item), item]))) {
      const location = this.locations.get(key);
      if (location) {
        copyShardOnce(location.shardIndex)[location.itemIndex] = item;
      } else {
        if (getShard(lastIndex).length >= shardCapacity) lastIndex += 1;
        copyShardOnce(lastIndex).push(item);
      }
    }
    return changedShards;
  }

  private serializeShard(index: number, items: Item[]): [string, string] {
    const key = `${this.options.keyPrefix}${index}`;
    const text = serializeEnvelope({ items });
    if (text.length > MAX_VALUE_LENGTH) {
      throw new RangeError(`Shard "${key}" has length ${text.length}, over ${MAX_VALUE_LENGTH}`);
    }
    return [key, text];
  }

  private setShard(shardIndex: number, items: Item[]): void {
    const firstNewIndex = this.shards[shardIndex]?.length ?? 0;
    this.shards[shardIndex] = items;
    items.slice(firstNewIndex).forEach((item, offset) => {
      const location = { shardIndex, itemIndex: firstNewIndex + offset };
      this.locations.set(this.options.getKey(item), location);
    });
  }
}
