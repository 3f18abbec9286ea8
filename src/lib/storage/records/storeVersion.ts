import type { RecordByResource, Resource } from '../../../../server/src/domain/records';
import type { Transaction } from '../database/transaction';
import type { RecordVersion } from '../database/writeQueue';
import { updateDerivedData } from '../derived/derivedData';
import { replaceRecord } from './recordEdits';
import { getRecordPartition } from './recordLocations';
import { setTombstone } from './tombstones';

/** Stores `version` of `id` in place of `oldCopy`, without queueing it. `null` leaves nothing. */
export async function storeVersion<R extends Resource>(
  transaction: Transaction,
  { resource, id }: { resource: R; id: string },
  version: RecordVersion<R> | null,
  oldCopy: RecordByResource[R] | null,
): Promise<void> {
  const record = version?.record ?? null;
  if (version) await setTombstone(transaction, resource, id, record ? null : version.editedAt);
  const partitions = oldCopy ? [getRecordPartition(resource, oldCopy)] : [];
  const edits = await replaceRecord(transaction, resource, id, record, partitions);
  await updateDerivedData(transaction, resource, edits);
}
