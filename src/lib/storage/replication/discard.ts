import type { Resource } from '../../../../server/src/domain/records';
import type { WriteContext } from '../database/database';
import type { QueueEntry } from '../database/writeQueue';
import { updateDerivedData } from '../derived/derivedData';
import { getDocumentKeyPrefix, PENDING_ERASURES } from '../records/partitions';
import { replaceRecord } from '../records/recordEdits';
import { getRecordPartition } from '../records/recordLocations';
import { setTombstone } from '../records/tombstones';

async function restoreServerVersion<R extends Resource>(
  { transaction, queue }: WriteContext,
  entry: QueueEntry<R>,
): Promise<void> {
  const { resource, id, record, serverRecord } = entry;
  queue.removeEntry(entry);
  if (serverRecord) await setTombstone(transaction, resource, id, null);
  const partitions = record ? [getRecordPartition(resource, record)] : [];
  const edits = await replaceRecord(transaction, resource, id, serverRecord, partitions);
  await updateDerivedData(transaction, resource, edits);
}

/** Drops a queued write and restores the server's version, or no record if it has none. */
export async function discardEntry(context: WriteContext, entry: QueueEntry): Promise<void> {
  await restoreServerVersion(context, entry);
  if (entry.serverRecord) return;
  // Not a deletion: after a lost response the server can have the record, and children of it.
  for (const child of context.queue.listChildEntries(entry.id)) {
    await restoreServerVersion(context, child);
  }
  if (entry.resource === 'profiles') {
    const prefix = getDocumentKeyPrefix(entry.id);
    await context.transaction.update(PENDING_ERASURES, (prefixes) => [...prefixes, prefix]);
  }
}
