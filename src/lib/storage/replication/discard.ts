import type { WriteContext } from '../database/database';
import type { QueueEntry } from '../database/writeQueue';
import { getDocumentKeyPrefix, PENDING_ERASURES } from '../records/partitions';
import { storeVersion } from '../records/storeVersion';
import { isParentResource } from '../records/tombstones';

async function restoreServerVersion(
  { transaction, queue }: WriteContext,
  entry: QueueEntry,
): Promise<void> {
  const { serverVersion, needsResend } = entry;
  if (serverVersion && needsResend) {
    queue.setEntry({ ...entry, ...serverVersion, state: { status: 'pending' } });
  } else {
    queue.removeEntry(entry);
  }
  await storeVersion(transaction, entry, serverVersion, entry.record);
}

/** A profile or medication that has no version to restore is removed with its unsent children. */
export function doesDiscardRemoveChildren({ resource, serverVersion }: QueueEntry): boolean {
  return isParentResource(resource) && serverVersion === null;
}

/** Drops a queued write and restores the server's version, or no record if it has none. */
export async function discardEntry(context: WriteContext, entry: QueueEntry): Promise<void> {
  await restoreServerVersion(context, entry);
  if (!doesDiscardRemoveChildren(entry)) return;
  // Not a deletion: after a lost response the server can have the record, and children of it.
  for (const child of context.queue.listChildEntries(entry.id)) {
    // A resend would wait forever for the discarded parent.
    await restoreServerVersion(
      context,
      child.needsResend ? { ...child, serverVersion: null } : child,
    );
  }
  if (entry.resource === 'profiles') {
    const prefix = getDocumentKeyPrefix(entry.id);
    await context.transaction.update(PENDING_ERASURES, (prefixes) => [...prefixes, prefix]);
  }
}
