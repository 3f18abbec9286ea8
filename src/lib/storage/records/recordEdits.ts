import type { RecordByResource, Resource } from '../../../../server/src/domain/records';
import type { Partition, Transaction } from '../database/transaction';
import { getRecordPartition } from './recordLocations';

/** `before` is `null` for an insertion and `after` for a removal. */
export interface RecordEdit<T> {
  before: T | null;
  after: T | null;
}

/** Both arguments must come from a record schema, which fixes the order of their keys. */
export function areRecordsEqual(left: object | null, right: object | null): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export async function findRecord<T extends { id: string }>(
  transaction: Transaction,
  id: string,
  partitions: Partition<T>[],
): Promise<T | null> {
  for (const partition of partitions) {
    const record = (await transaction.read(partition)).find((item) => item.id === id);
    if (record) return record;
  }
  return null;
}

/**
 * Makes `record` the only copy of `id`, or leaves no copy if `record` is `null`. `oldPartitions`
 * are where earlier copies can be. The caller passes the result to `updateDerivedData`.
 */
export async function replaceRecord<R extends Resource>(
  transaction: Transaction,
  resource: R,
  id: string,
  record: RecordByResource[R] | null,
  oldPartitions: Partition<RecordByResource[R]>[],
): Promise<RecordEdit<RecordByResource[R]>[]> {
  const edits: RecordEdit<RecordByResource[R]>[] = [];
  const target = record && getRecordPartition(resource, record);
  const otherPartitions = oldPartitions.filter(({ key }) => key !== target?.key);
  for (const partition of target ? [target, ...otherPartitions] : otherPartitions) {
    const before = (await transaction.read(partition)).find((item) => item.id === id) ?? null;
    const after = partition === target ? record : null;
    if (areRecordsEqual(before, after)) continue;
    await transaction.update(partition, (items) => {
      const otherItems = items.filter((item) => item.id !== id);
      return after ? [...otherItems, after] : otherItems;
    });
    edits.push({ before, after });
  }
  return edits;
}
