import type { StoredValue } from './storedValues';

const MAX_PARTITION_COUNT = 1_000;
const MAX_TOTAL_TEXT_LENGTH = 2_000_000;

export interface LoadedPartition {
  stored: StoredValue;
  /** The schema that produced `items`. */
  itemSchema: unknown;
  items: readonly unknown[];
}

function getTextLength({ stored }: LoadedPartition): number {
  return stored.text?.length ?? 0;
}

/** The most recently used partitions, parsed. Callers share the items and must not mutate them. */
export class PartitionCache {
  /** Changes with each write, so that a read that overlaps one can tell that it may be stale. */
  generation = 0;
  /** Least recently used first. */
  private readonly partitions = new Map<string, LoadedPartition>();
  private totalTextLength = 0;

  get(key: string): LoadedPartition | undefined {
    const partition = this.partitions.get(key);
    if (partition) this.insert(key, partition);
    return partition;
  }

  /** `readGeneration` is the value of `generation` from before the storage was read. */
  addRead(key: string, partition: LoadedPartition, readGeneration: number): void {
    if (readGeneration === this.generation) this.insert(key, partition);
  }

  addWrite(key: string, partition: LoadedPartition): void {
    this.generation += 1;
    this.insert(key, partition);
  }

  clear(): void {
    this.generation += 1;
    this.partitions.clear();
    this.totalTextLength = 0;
  }

  private insert(key: string, partition: LoadedPartition): void {
    this.remove(key);
    this.partitions.set(key, partition);
    this.totalTextLength += getTextLength(partition);
    for (const oldestKey of this.partitions.keys()) {
      if (!this.isOverLimit()) break;
      this.remove(oldestKey);
    }
  }

  private remove(key: string): void {
    const partition = this.partitions.get(key);
    if (partition) this.totalTextLength -= getTextLength(partition);
    this.partitions.delete(key);
  }

  private isOverLimit(): boolean {
    return (
      this.partitions.size > MAX_PARTITION_COUNT || this.totalTextLength > MAX_TOTAL_TEXT_LENGTH
    );
  }
}
