import { ApiError } from '../../api/errors';
import type { RejectedRecord } from '../storage/types';
import type { SyncLoop } from '../sync/syncLoop';
import type { Session } from './session';

/** `syncNow` never rejects, but each successful sync stores a new `lastSyncedAt` object. */
async function completeSync(sync: SyncLoop): Promise<void> {
  const { lastSyncedAt } = sync.getStatus();
  await sync.syncNow();
  if (sync.getStatus().lastSyncedAt === lastSyncedAt) throw new ApiError('unreachable');
}

/**
 * Removes at most what `confirmed` stated. Removing children needs a connection: after a lost
 * response the server can have their parent, and only a pull shows that.
 */
export async function discardRejectedRecord(
  { store, sync }: Session,
  confirmed: RejectedRecord,
): Promise<void> {
  const { resource, record } = confirmed;
  if (confirmed.discardRemovesChildren) await completeSync(sync);
  const latest = sync.getStatus().rejectedRecords.find((item) => item.record.id === record.id);
  if (latest?.discardRemovesChildren && !confirmed.discardRemovesChildren) return;
  await store.discardRejected(resource, record.id);
}
