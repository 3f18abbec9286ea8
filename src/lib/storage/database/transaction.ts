import { z } from 'zod';

import type { KeyValueStorage } from '../../../platform/services';
import { removeDuplicates, splitIntoBatches } from '../../collections';
import { parseJson } from '../../parseJson';
import { StoreError } from '../errors';
import type { RepairKind, StoreChange } from '../types';
import type { LoadedPartition, PartitionCache } from './partitionCache';
import { encodeValue, readValues, removeKeys } from './storedValues';

const FORMAT_VERSION = 1;
// Parsing blocks rendering, which can run between two batches.
const PREFETCH_BATCH_SIZE = 100;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(z.unknown()),
});

/** A list that is stored under one key, and is read and written as a whole. */
export interface Partition<T> {
  key: string;
  itemSchema: z.ZodType<T>;
  /** What subscribers are told when the list changes. */
  change?: StoreChange;
  /** Defaults to `pull`. With `none`, an invalid item is only skipped. */
  repairKind?: RepairKind | 'none';
}

/** Skips invalid items, so that one of them never discards the others. */
function parseItems(
  text: string | null,
  itemSchema: z.ZodType,
): { items: unknown[]; isIntact: boolean } {
  const storedItems = text === null ? [] : parseJson(text, envelopeSchema)?.items;
  const items = (storedItems ?? []).flatMap((item) => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
  return { items, isIntact: items.length === storedItems?.length };
}

/** Reads each partition once, and holds writes in memory until `commit` stores all or none. */
export class Transaction {
  /** The partitions that were read with an invalid value or item, and that a repair recovers. */
  readonly corruptPartitions: Partition<unknown>[] = [];
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly cache: PartitionCache;
  private readonly loaded = new Map<string, LoadedPartition>();
  private readonly written = new Map<string, Partition<unknown>>();

  constructor(storage: KeyValueStorage, keyPrefix: string, cache: PartitionCache) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.cache = cache;
  }

  /** Loads `partitions` in batches, instead of one storage call per `read`. */
  async prefetch(partitions: readonly Partition<unknown>[]): Promise<void> {
    for (const { key, itemSchema } of partitions) {
      const cached = this.loaded.has(key) ? undefined : this.cache.get(key);
      if (cached?.itemSchema === itemSchema) this.loaded.set(key, cached);
    }
    const missing = removeDuplicates(
      partitions.filter(({ key }) => !this.loaded.has(key)),
      ({ key }) => key,
    );
    for (const batch of splitIntoBatches(missing, PREFETCH_BATCH_SIZE)) await this.load(batch);
  }

  async read<T>(partition: Partition<T>): Promise<readonly T[]> {
    if (!this.loaded.has(partition.key)) await this.prefetch([partition]);
    return this.getLoaded(partition.key).items as readonly T[];
  }

  /** The items of all `partitions`, concatenated. */
  async readAll<T>(partitions: readonly Partition<T>[]): Promise<T[]> {
    await this.prefetch(partitions);
    return partitions.flatMap(({ key }) => this.getLoaded(key).items as readonly T[]);
  }

  /** The committed keys of the account. */
  async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async update<T>(
    partition: Partition<T>,
    getItems: (items: readonly T[]) => readonly T[],
  ): Promise<void> {
    const items = getItems(await this.read(partition));
    this.loaded.set(partition.key, { ...this.getLoaded(partition.key), items });
    this.written.set(partition.key, partition);
  }

  /** Stores the partitions whose content differs, and returns their changes. */
  async commit(): Promise<StoreChange[]> {
    const entries: Record<string, string> = {};
    const obsoleteKeys: string[] = [];
    const changes: StoreChange[] = [];
    const committed = new Map<string, LoadedPartition>();
    for (const { key, change } of this.written.values()) {
      const { stored, itemSchema, items } = this.getLoaded(key);
      const text = JSON.stringify({ version: FORMAT_VERSION, items });
      if (text === stored.text || (items.length === 0 && stored.text === null)) continue;
      const storageKey = this.keyPrefix + key;
      const valueEntries = encodeValue(storageKey, text);
      const chunkKeys = Object.keys(valueEntries).filter((entryKey) => entryKey !== storageKey);
      Object.assign(entries, valueEntries);
      committed.set(key, { stored: { text, chunkKeys }, itemSchema, items });
      obsoleteKeys.push(...stored.chunkKeys.slice(chunkKeys.length));
      if (items.length === 0) obsoleteKeys.push(storageKey);
      if (change) changes.push(change);
    }
    await this.writeEntries(entries);
    committed.forEach((partition, key) => this.cache.addWrite(key, partition));
    // A removal cannot join the atomic write. If it fails, the keys are only unused.
    await removeKeys(this.storage, obsoleteKeys).catch(() => undefined);
    return removeDuplicates(changes, (change) => JSON.stringify(change));
  }

  private async load(partitions: Partition<unknown>[]): Promise<void> {
    const keys = partitions.map(({ key }) => this.keyPrefix + key);
    const { generation } = this.cache;
    const values = await readValues(this.storage, keys);
    for (const partition of partitions) {
      const { key, itemSchema, repairKind } = partition;
      const stored = values.get(this.keyPrefix + key) ?? { text: null, chunkKeys: [] };
      const { items, isIntact } = parseItems(stored.text, itemSchema);
      const loaded = { stored, itemSchema, items };
      this.loaded.set(key, loaded);
      // A corrupt partition is not cached, so a write that replaces it always requests the repair.
      if (isIntact || repairKind === 'none') this.cache.addRead(key, loaded, generation);
      else this.corruptPartitions.push(partition);
    }
  }

  private async writeEntries(entries: Record<string, string>): Promise<void> {
    const entryCount = Object.keys(entries).length;
    if (entryCount === 0) return;
    try {
      await this.storage.setMany(entries);
    } catch (error) {
      throw new StoreError('writeFailed', `Storage refused a write of ${entryCount} keys`, error);
    }
  }

  private getLoaded(key: string): LoadedPartition {
    const partition = this.loaded.get(key);
    if (!partition) throw new Error(`Partition ${key} is not loaded`);
    return partition;
  }
}
