import type { Resource } from '../../../server/src/domain/records';
import type { WriteContext } from './database';
import { updateDerivedData } from './derivedData';
import { getDocumentKeyPrefix, PENDING_ERASURES } from './partitions';
import { replaceRecord } from './recordEdits';
import { getRecordPartition } from './recordLocations';
import { setTombstone } from './tombstones';
import type { QueueEntry } from './writeQueue';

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
